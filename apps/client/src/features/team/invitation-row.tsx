import type { SentInvitation } from "@iom/core/contract/team";
import { describeAccess } from "@iom/core/locales/describe-access";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useCompany, useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { ActionMenu } from "../../ui/action-menu";
import { BanIcon, MailIcon, PencilIcon } from "../../ui/icons";
import { LedgerRow } from "../../ui/ledger-row";
import { showWriteOutcome } from "../../ui/show-write-outcome";
import { Row } from "../../ui/stack";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";

interface InvitationRowProps {
  invitation: SentInvitation;
  onEdit: () => void;
}

export function InvitationRow({ invitation, onEdit }: InvitationRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, email, role, isExpired } = invitation;
  const date = useFormatter().formatDateOf(invitation.expiresAt, useCompany().timeZone);
  const canManage = useCanCall("resendInvitation");
  const disabledReason = useDisabledReason("resendInvitation");

  async function resendInvitation(): Promise<void> {
    const outcome = await writes.resendInvitation({ id });
    showWriteOutcome(outcome, { text: t("team.invitationSent", { email }) });
  }

  async function cancelInvitation(): Promise<void> {
    const outcome = await writes.cancelInvitation({ id });
    showWriteOutcome(outcome, { text: t("team.invitationCancelled") });
  }

  const actions = [
    { label: t("team.resend"), icon: MailIcon, onPress: resendInvitation, disabledReason },
    { label: t("team.changeRights"), icon: PencilIcon, onPress: onEdit, disabledReason },
    {
      label: t("team.cancelInvitation"),
      icon: BanIcon,
      isDestructive: true,
      onPress: cancelInvitation,
      disabledReason,
    },
  ];
  return (
    <LedgerRow
      label={email}
      details={[
        t(`team.roles.${role}`),
        describeAccess(invitation, t),
        !isExpired && t("team.validUntil", { date }),
      ]}
    >
      <Row gap="sm">
        {isExpired && <Status tone="warning" label={t("team.expired")} />}
        {canManage && <ActionMenu actions={actions} title={email} />}
      </Row>
    </LedgerRow>
  );
}

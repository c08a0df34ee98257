import type { ReceivedInvitation } from "@iom/core/contract/team";
import { describeAccess } from "@iom/core/locales/describe-access";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { LIVE_QUERY, refreshQueries } from "../../data/query-cache";
import { signOut } from "../../data/session";
import { useUncachedQuery } from "../../data/use-query";
import { Button } from "../../ui/button";
import { Fact } from "../../ui/fact";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { EntryLayout } from "../auth/entry-layout";
import { CompanySetupScreen } from "../company/company-setup-screen";
import { useDeclineAction } from "./use-membership-actions";

function InvitationOffer({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const declineAction = useDeclineAction(invitation);

  async function acceptInvitation(): Promise<void> {
    try {
      await api.acceptInvitation({ companyId: invitation.companyId, language });
    } finally {
      // Opens the app, or drops an invitation that is no longer valid.
      await refreshQueries();
    }
  }

  return (
    <Stack gap="md">
      <Section title={invitation.companyName}>
        <Fact label={t("team.invitedBy")}>{invitation.invitedBy}</Fact>
        <Fact label={t("team.role")}>{t(`team.roles.${invitation.role}`)}</Fact>
        <Fact label={t("team.rightsTitle")}>{describeAccess(invitation, t)}</Fact>
      </Section>
      <Button variant="primary" label={t("team.accept")} onPress={acceptInvitation} />
      <Button {...declineAction} />
    </Stack>
  );
}

interface InvitationListProps {
  email: string;
  invitations: readonly ReceivedInvitation[];
}

function InvitationList({ email, invitations }: InvitationListProps): ReactNode {
  const { t } = useTranslation();
  if (invitations.length === 0) {
    return (
      <Stack gap="md">
        <Text variant="title">{t("team.noCompanyTitle")}</Text>
        <Text>{t("team.noCompanyHint", { email })}</Text>
        <Text color="textMuted">{t("team.noCompanyCreation")}</Text>
      </Stack>
    );
  }
  return (
    <>
      <Stack gap="xs">
        <Text variant="title">{t("team.invitedTitle")}</Text>
        <Text color="textMuted">{t("team.signedInAs", { email })}</Text>
      </Stack>
      {invitations.map((invitation) => (
        <InvitationOffer key={invitation.companyId} invitation={invitation} />
      ))}
    </>
  );
}

/** For someone with no company: their invitations, else company setup, else whom to ask. */
export function JoinScreen({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const query = useUncachedQuery("getJoinOptions", {}, LIVE_QUERY);
  const options = query.data;
  if (options?.canCreateCompany && options.invitations.length === 0) return <CompanySetupScreen />;

  return (
    <EntryLayout>
      {options ? (
        <InvitationList email={email} invitations={options.invitations} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      <Button variant="quiet" label={t("auth.signOut")} onPress={signOut} />
    </EntryLayout>
  );
}

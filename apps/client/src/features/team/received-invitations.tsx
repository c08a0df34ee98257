import type { ReceivedInvitation } from "@iom/core/contract/team";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useDeclineAction, useLeaveAction } from "./use-membership-actions";

function InvitationBanner({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { t } = useTranslation();
  const company = useCompany().name;
  const leaveAction = useLeaveAction();
  const declineAction = useDeclineAction(invitation);
  const names = { inviter: invitation.invitedBy, company: invitation.companyName };
  return (
    <Banner tone="info" title={t("team.invitedTo", names)}>
      <Stack gap="sm">
        <Text>{t(leaveAction ? "team.leaveToAccept" : "team.handOverToAccept", { company })}</Text>
        <Row gap="sm" align="flex-start" wrap>
          {leaveAction && <Button {...leaveAction} />}
          <Button {...declineAction} />
        </Row>
      </Stack>
    </Banner>
  );
}

/** Invitations from other companies, to someone who is already a member of one. */
export function ReceivedInvitations(): ReactNode {
  const { data } = useQuery("getJoinOptions", {});
  return data?.invitations.map((invitation) => (
    <InvitationBanner key={invitation.companyId} invitation={invitation} />
  ));
}

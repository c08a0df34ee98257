import type { OutputOf } from "@iom/core/contract/api";
import type { JoinedMember } from "@iom/core/contract/team";
import { describeAccess } from "@iom/core/locales/describe-access";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useDisabledReason, useMember } from "../../data/member";
import { LIVE_QUERY } from "../../data/query-cache";
import { useQuery } from "../../data/use-query";
import { useListExport } from "../../ui/download/use-export";
import { EmptyNote } from "../../ui/empty-state";
import { PlusIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { InvitationRow } from "./invitation-row";
import { InviteDialog } from "./invite-dialog";
import { MemberDialog } from "./member-dialog";
import { MemberIdentity } from "./member-identity";
import { useLeaveAction } from "./use-membership-actions";

function useMemberColumns(): Column<JoinedMember>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { company } = useMember();
  return [
    {
      title: t("common.name"),
      flex: 2,
      slot: "title",
      render: (member) => <MemberIdentity member={member} />,
    },
    {
      title: t("team.role"),
      width: 130,
      slot: "status",
      render: ({ role }) => t(`team.roles.${role}`),
    },
    {
      title: t("team.rightsTitle"),
      flex: 2,
      slot: "subtitle",
      render: (member) => describeAccess(member, t),
    },
    {
      title: t("team.joinedOn"),
      width: 110,
      render: ({ joinedAt }) => formatter.formatDateOf(joinedAt, company.timeZone),
    },
  ];
}

function TeamView({ members, invitations }: OutputOf<"getTeam">): ReactNode {
  const { t } = useTranslation();
  const ownId = useMember().id;
  const columns = useMemberColumns();
  const leaveAction = useLeaveAction();
  const listExport = useListExport("getTeam", {});
  const canManage = useCanCall("updateMember");
  const disabledReason = useDisabledReason("updateMember");
  const [isInviting, setIsInviting] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);

  const edited = [...members, ...invitations].find(({ id }) => id === editedId);
  const inviteAction = {
    label: t("team.invite"),
    icon: PlusIcon,
    onPress: () => setIsInviting(true),
    disabledReason,
  };

  return (
    <Screen
      title={t("team.title")}
      primaryAction={canManage && inviteAction}
      actions={[listExport.action, leaveAction]}
    >
      <Section title={t("team.members")}>
        <Table
          items={members}
          columns={columns}
          getTarget={({ id }) => (disabledReason ? undefined : () => setEditedId(id))}
        />
        {!canManage && <EmptyNote>{t("team.readOnly")}</EmptyNote>}
      </Section>
      <Section title={t("team.invitations")}>
        {invitations.length === 0 && <EmptyNote>{t("team.noInvitations")}</EmptyNote>}
        {invitations.map((invitation) => (
          <InvitationRow
            key={invitation.id}
            invitation={invitation}
            onEdit={() => setEditedId(invitation.id)}
          />
        ))}
      </Section>
      {listExport.dialog}
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {edited && (
        <MemberDialog
          member={edited}
          isRemovable={"joinedAt" in edited && edited.id !== ownId}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getTeam", {}, LIVE_QUERY);
  if (!query.data) return <LoadingScreen title={t("team.title")} query={query} />;
  return <TeamView {...query.data} />;
}

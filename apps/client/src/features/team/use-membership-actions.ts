import type { ReceivedInvitation } from "@iom/core/contract/team";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useDisabledReason, useMember } from "../../data/member";
import { refreshQueries } from "../../data/query-cache";
import { refreshSession } from "../../data/session";
import { useObservable } from "../../data/use-observable";
import { useQuery } from "../../data/use-query";
import { outboxEntries } from "../../data/writes";
import type { Action } from "../../ui/action";
import { useConfirm } from "../../ui/confirm";
import { LogOutIcon } from "../../ui/icons";

// These call the server directly, because an outbox belongs to a membership.

/** Null for the last owner, who cannot leave. */
export function useLeaveAction(): Action | null {
  const { t } = useTranslation();
  const { id, company } = useMember();
  const askConfirmation = useConfirm();
  const disabledReason = useDisabledReason("leaveCompany");
  const hasUnsentWrites = useObservable(outboxEntries).length > 0;
  const owners = useQuery("getTeam", {}).data?.members.filter(({ role }) => role === "owner");
  if (owners?.every((owner) => owner.id === id)) return null;

  async function leaveCompany(): Promise<void> {
    const message = t("team.leaveMessage", { company: company.name });
    const isConfirmed = await askConfirmation({
      title: t("team.leaveTitle"),
      message: hasUnsentWrites ? `${message} ${t("team.leaveUnsent")}` : message,
      confirmLabel: t("team.leave"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.leaveCompany({ companyId: company.id });
    await refreshSession();
  }

  return { label: t("team.leave"), icon: LogOutIcon, onPress: leaveCompany, disabledReason };
}

export function useDeclineAction({ companyId, companyName }: ReceivedInvitation): Action {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("team.declineTitle"),
      message: t("team.declineMessage", { company: companyName }),
      confirmLabel: t("team.decline"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.declineInvitation({ companyId });
    await refreshQueries();
  }

  return { label: t("team.decline"), onPress: declineInvitation };
}

import { endpoints, type EndpointName } from "@iom/core/contract/api";
import type { Member } from "@iom/core/contract/auth";
import { listRequiredPermissions, type Endpoint } from "@iom/core/contract/endpoint";
import { toCalendarDate, type CalendarDate } from "@iom/core/dates";
import { hasPermissions } from "@iom/core/permissions";
import { createContext, use, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { subscribeToMinutes } from "./clock";
import { useIsOffline } from "./offline-status";
import { ReadOnlyReasonContext } from "./read-only-context";

export type SignedInMember = Member & { email: string };

export const MemberContext = createContext<SignedInMember | null>(null);

export function useMember(): SignedInMember {
  const member = use(MemberContext);
  if (!member) throw new Error("useMember must be called inside MemberContext");
  return member;
}

export function useCompany(): Member["company"] {
  return useMember().company;
}

/** The date in the company's time zone. It changes at midnight. */
export function useToday(): CalendarDate {
  const { timeZone } = useCompany();
  return useSyncExternalStore(subscribeToMinutes, () => toCalendarDate(new Date(), timeZone));
}

/** Whether the member has the rights that the endpoint needs. */
export function useCanCall(name: EndpointName): boolean {
  const { permissions } = useMember();
  const { access }: Endpoint = endpoints[name];
  return hasPermissions(permissions, listRequiredPermissions(access));
}

/** Why the member cannot call the endpoint now, for a button's `disabledReason`. */
export function useDisabledReason(name: EndpointName): string | undefined {
  const { t } = useTranslation();
  const canCall = useCanCall(name);
  const isOffline = useIsOffline();
  const readOnlyReason = use(ReadOnlyReasonContext);
  const { isOnlineOnly }: Endpoint = endpoints[name];

  if (!canCall) return t("errors.forbidden");
  if (isOnlineOnly && isOffline) return t("outbox.needsConnection");
  return readOnlyReason;
}

// Flattens the responses whose exported rows come from several of their lists.
import type { OutputOf } from "@iom/core/contract/api";
import type { CashCalendar, CashItem } from "@iom/core/contract/cash-calendar";
import type { Round, Stop } from "@iom/core/contract/rounds";
import type { TeamMember } from "@iom/core/contract/team";
import type { CalendarDate } from "@iom/core/dates";
import type { DecimalString } from "@iom/core/money/decimal";

/** An item that is not counted has no week. */
export interface CashRow extends CashItem {
  startsOn?: CalendarDate;
  closingBalance?: DecimalString;
}

export function listCashRows({ weeks, uncountedItems }: CashCalendar): CashRow[] {
  const countedRows = weeks.flatMap(({ startsOn, closingBalance, items }) =>
    items.map((item) => ({ ...item, startsOn, closingBalance })),
  );
  return [...countedRows, ...uncountedItems];
}

type StoreFields = Pick<Stop, "name" | "address" | "cartonCount" | "orders">;

/** A store that waits for a round has none of a stop's fields. */
export interface StopRow extends StoreFields, Partial<Omit<Stop, keyof StoreFields>> {
  round?: Round;
  stopNumber?: number;
}

export function listStopRows(round: Round): StopRow[] {
  return round.stops.map((stop, index) => ({ ...stop, round, stopNumber: index + 1 }));
}

export function listDayRows({ rounds, unplannedStores }: OutputOf<"getRoundDay">): StopRow[] {
  return [...rounds.flatMap(listStopRows), ...unplannedStores];
}

export interface TeamRow extends TeamMember {
  status: "joined" | "invited" | "expired";
  joinedAt?: string;
  expiresAt?: string;
}

export function listTeamRows({ members, invitations }: OutputOf<"getTeam">): TeamRow[] {
  return [
    ...members.map((member): TeamRow => ({ ...member, status: "joined" })),
    ...invitations.map((invitation): TeamRow => ({
      ...invitation,
      status: invitation.isExpired ? "expired" : "invited",
    })),
  ];
}

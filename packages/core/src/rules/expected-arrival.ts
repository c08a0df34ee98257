import { addDays, type CalendarDate } from "../dates";

export const ARRIVAL_SOURCES = ["arrival", "eta", "leadTime"] as const;

export interface ExpectedArrival {
  /** May be past. */
  date: CalendarDate;
  source: (typeof ARRIVAL_SOURCES)[number];
}

interface ArrivalFacts {
  arrivedOn: CalendarDate | null;
  eta: CalendarDate | null;
  orderedOn: CalendarDate | null;
}

/** The container's date, or else the order's date plus its supplier's lead time. */
export function findExpectedArrival(
  facts: ArrivalFacts,
  leadDays: number | null,
): ExpectedArrival | null {
  const { arrivedOn, eta, orderedOn } = facts;
  if (arrivedOn !== null) return { date: arrivedOn, source: "arrival" };
  if (eta !== null) return { date: eta, source: "eta" };
  if (orderedOn === null || leadDays === null) return null;
  return { date: addDays(orderedOn, leadDays), source: "leadTime" };
}

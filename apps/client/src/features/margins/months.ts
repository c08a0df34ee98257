import type { MarginGroup } from "@iom/core/contract/margins";
import { getMonthStart, type CalendarDate } from "@iom/core/dates";
import type { Formatter } from "@iom/core/format";

export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

const NO_SALES = { name: "", net: "0", margin: "0", marginPct: null, uncostedNet: "0", loss: "0" };

/** This month and those before it. */
export function getLastMonths(today: CalendarDate, monthCount: number): DateRange {
  return { from: getMonthStart(today, 1 - monthCount), to: today };
}

/** One group for every month of the range, so that a month without sales shows as a gap. */
export function fillMonths(groups: readonly MarginGroup[], { from, to }: DateRange): MarginGroup[] {
  const months = [];
  for (let id = from; id <= to; id = getMonthStart(id, 1)) {
    months.push(groups.find((group) => group.id === id) ?? { id, ...NO_SALES });
  }
  return months;
}

export function formatMonth(
  formatter: Formatter,
  date: CalendarDate,
  month: "short" | "long",
): string {
  const year = month === "long" ? "numeric" : undefined;
  return formatter.formatInstant(new Date(date), { month, year, timeZone: "UTC" });
}

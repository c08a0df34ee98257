import type { Period } from "@iom/core/contract/accounting";
import { addDays, getMonthStart, type CalendarDate } from "@iom/core/dates";

export const PERIOD_NAMES = ["lastMonth", "month", "lastYear", "year"] as const;

export type PeriodName = (typeof PERIOD_NAMES)[number];

export function getPeriod(name: PeriodName, today: CalendarDate): Period {
  const year = Number(today.slice(0, 4));
  const periods = {
    lastMonth: { from: getMonthStart(today, -1), to: addDays(getMonthStart(today), -1) },
    month: { from: getMonthStart(today), to: today },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
    year: { from: `${year}-01-01`, to: today },
  };
  return periods[name];
}

import type { Pace, RestockFacts } from "./restock";

// Days count from today, which is day 0.

/** Keeps the dates of a stock that hardly sells within the calendar. */
const MAX_DAY_COUNT = 36_500;

export interface Arrival {
  day: number;
  qty: number;
}

/** Out of stock from `startDay` until the arrival of `endDay`. */
export interface Gap {
  startDay: number;
  endDay: number;
}

export interface StockForecast {
  /** How long the available units last. */
  daysLeft: number;
  gaps: Gap[];
  /** When the last of the arrivals is sold. */
  depletionDay: number;
}

function countDaysToSell(qty: number, pace: Pace): number {
  const dayCount = Math.floor((Math.max(qty, 0) * pace.dayCount) / pace.qty);
  return Math.min(dayCount, MAX_DAY_COUNT);
}

/** Null when nothing sells. `arrivals` are in order of day. Sales missed during a gap are lost. */
export function forecastStock(
  { available, waitingQty, pace }: Pick<RestockFacts, "available" | "waitingQty" | "pace">,
  arrivals: readonly Arrival[],
): StockForecast | null {
  if (pace.qty === 0) return null;

  // The current period without a gap, and all the units that it has to sell.
  let periodStartDay = 0;
  let periodQty = available - waitingQty;
  const daysLeft = countDaysToSell(periodQty, pace);
  let depletionDay = daysLeft;

  const gaps: Gap[] = [];
  for (const { day, qty } of arrivals) {
    const coversBacklog = periodQty + qty > 0;
    if (day > depletionDay && coversBacklog) {
      gaps.push({ startDay: depletionDay, endDay: day });
      periodStartDay = day;
      periodQty = Math.min(periodQty, 0);
    }
    periodQty += qty;
    depletionDay = periodStartDay + countDaysToSell(periodQty, pace);
  }
  return { daysLeft, gaps, depletionDay };
}

export function getRunOutDay({ gaps, depletionDay }: StockForecast): number {
  return gaps[0]?.startDay ?? depletionDay;
}

/** Negative when it is already late. A gap that ends before a new order could arrive calls for none. */
export function getOrderByDay({ gaps, depletionDay }: StockForecast, leadDays: number): number {
  const reachableGap = gaps.find((gap) => gap.endDay > leadDays);
  return (reachableGap?.startDay ?? depletionDay) - leadDays;
}

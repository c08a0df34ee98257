export const DAYS_PER_MONTH = 30;

/** How far back the pace of sales is measured. */
export const PACE_WINDOW_DAYS = 90;

export const PACE_SOURCES = ["sales", "shortHistory", "typed"] as const;

export interface SalesHistory {
  /** Units sold within the window, less returns. */
  soldQty: number;
  /** The days of the window on which the product was in stock. */
  stockedDays: number;
}

/** A fraction, so that no rounding moves a date. */
export interface Pace {
  qty: number;
  dayCount: number;
  source: (typeof PACE_SOURCES)[number];
}

export interface RestockFacts {
  available: number;
  incoming: number;
  /** What the stores that tapped the bell are taken to be waiting for. */
  waitingQty: number;
  threshold: number | null;
  unitsPerCarton: number | null;
  pace: Pace;
}

export function roundUpToCartons(qty: number, unitsPerCarton: number | null): number {
  return unitsPerCarton === null ? qty : Math.ceil(qty / unitsPerCarton) * unitsPerCarton;
}

export function computePace(
  { soldQty, stockedDays }: SalesHistory,
  typedMonthlySales: number | null,
): Pace {
  const qty = Math.max(soldQty, 0);
  if (stockedDays >= DAYS_PER_MONTH) return { qty, dayCount: stockedDays, source: "sales" };
  if (typedMonthlySales !== null) {
    return { qty: typedMonthlySales, dayCount: DAYS_PER_MONTH, source: "typed" };
  }
  // A whole month, so that a new product's first sale is not taken for a daily one.
  return { qty, dayCount: DAYS_PER_MONTH, source: "shortHistory" };
}

export function computeDemand(pace: Pace, dayCount: number): number {
  return Math.ceil((pace.qty * dayCount) / pace.dayCount);
}

/** A bell carries no quantity, so each counts for the least that a store can order. */
export function computeWaitingQty(watcherCount: number, unitsPerCarton: number | null): number {
  return watcherCount * (unitsPerCarton ?? 1);
}

/** What to order, in whole cartons, to sell for `coverDays` and still be at the threshold. */
export function computeSuggestedQty(facts: RestockFacts, coverDays: number): number {
  const { available, incoming, waitingQty, threshold, unitsPerCarton, pace } = facts;
  const requiredQty = computeDemand(pace, coverDays) + waitingQty + (threshold ?? 0);
  return roundUpToCartons(Math.max(requiredQty - available - incoming, 0), unitsPerCarton);
}

export const DAYS_PER_MONTH = 30;

/** How far back the pace of sales is measured. */
export const PACE_WINDOW_DAYS = 90;

export interface RestockFacts {
  available: number;
  incoming: number;
  threshold: number | null;
  unitsPerCarton: number | null;
  /** Units sold within the window, less returns. */
  soldQty: number;
  /** Days since the product first came into stock. */
  ageDays: number;
}

export interface RestockNeed {
  monthlySales: number;
  /** How long the available units last. Null when nothing sells. */
  daysLeft: number | null;
  suggestedQty: number;
}

export function roundUpToCartons(qty: number, unitsPerCarton: number | null): number {
  return unitsPerCarton === null ? qty : Math.ceil(qty / unitsPerCarton) * unitsPerCarton;
}

/** What to order, in whole cartons, to sell for `coverDays` and still be at the threshold. */
export function computeRestockNeed(facts: RestockFacts, coverDays: number): RestockNeed {
  const { available, incoming, threshold, unitsPerCarton, ageDays } = facts;
  const soldQty = Math.max(facts.soldQty, 0);
  // At least a month, so that a new product's first sale is not taken for a daily one.
  const paceDays = Math.min(Math.max(ageDays, DAYS_PER_MONTH), PACE_WINDOW_DAYS);

  const demand = Math.ceil((soldQty * coverDays) / paceDays);
  const shortfall = Math.max(demand + (threshold ?? 0) - available - incoming, 0);
  return {
    monthlySales: Math.ceil((soldQty * DAYS_PER_MONTH) / paceDays),
    daysLeft: soldQty === 0 ? null : Math.floor((Math.max(available, 0) * paceDays) / soldQty),
    suggestedQty: roundUpToCartons(shortfall, unitsPerCarton),
  };
}

import { getRequired, groupBy } from "../collections";
import { allocateByKey } from "../money/allocate";
import {
  applyPercent,
  sumDecimals,
  sumIfKnown,
  toDecimal,
  ZERO,
  type Decimal,
} from "../money/decimal";

export const COST_TYPES = ["freight", "forwarder", "customs", "bank_fee", "other"] as const;
export const COST_BASES = ["volume", "value", "weight", "duty"] as const;

export type CostType = (typeof COST_TYPES)[number];
export type CostBasis = (typeof COST_BASES)[number];

/** The units of one import line that travel together. Null is unknown. */
export interface CostedLot {
  id: string;
  containerId: string | null;
  importId: string;
  importLineId: string;
  volumeCm3: Decimal | null;
  weightKg: Decimal | null;
  dutyPct: Decimal | null;
  /** In base currency. */
  goodsValue: Decimal | null;
}

/** Falls on the lots that match each of its three ids that is not null. */
export interface Bill {
  id: string;
  containerId: string | null;
  importId: string | null;
  importLineId: string | null;
  type: CostType;
  basis: CostBasis;
  /** In whole minor units of the base currency, without recoverable VAT. */
  cost: Decimal;
}

export interface BillShare {
  bill: Bill;
  /** Null when the lot lacks the measure that the bill is shared by. */
  amount: Decimal | null;
}

const SCOPE_KEYS = ["containerId", "importId", "importLineId"] as const;

export type BillScope = Pick<Bill, (typeof SCOPE_KEYS)[number]>;

export function appliesToLot(bill: BillScope, lot: BillScope): boolean {
  return SCOPE_KEYS.every((key) => bill[key] === null || bill[key] === lot[key]);
}

export function sumShares(shares: readonly BillShare[], type: CostType): Decimal | null {
  return sumIfKnown(shares.filter(({ bill }) => bill.type === type).map(({ amount }) => amount));
}

/** The lot's duty rate on its goods plus its freight, unrounded. */
export function computeDuty(lot: CostedLot, shares: readonly BillShare[]): Decimal | null {
  const customsValue = sumIfKnown([lot.goodsValue, sumShares(shares, "freight")]);
  return customsValue && lot.dutyPct && applyPercent(customsValue, lot.dutyPct);
}

function getWeight(lot: CostedLot, basis: CostBasis, shares: readonly BillShare[]): Decimal | null {
  switch (basis) {
    case "volume":
      return lot.volumeCm3;
    case "value":
      return lot.goodsValue;
    case "weight":
      return lot.weightKg;
    case "duty":
      return computeDuty(lot, shares);
  }
}

/** Shares `total` among the orders, then each order's share among its lots. */
function allocateToLots(
  total: Decimal,
  weights: ReadonlyMap<CostedLot, Decimal>,
  scale: number,
): Map<CostedLot, Decimal> {
  const orders = [...groupBy(weights, ([lot]) => lot.importId).values()];
  const orderWeights = new Map(
    orders.map((order) => [order, sumDecimals(order.map(([, weight]) => weight))]),
  );
  const orderShares = [...allocateByKey(total, orderWeights, scale)];
  return new Map(
    orderShares.flatMap(([order, share]) => [...allocateByKey(share, new Map(order), scale)]),
  );
}

/**
 * Bills with the same lots and basis are shared as one total. Each bill's part is the step that it
 * adds to the running allocation, so parts add up both to each bill and to each lot's share.
 */
function sharePool(
  pool: readonly [Bill, ...Bill[]],
  sharesByLot: Map<CostedLot, BillShare[]>,
  scale: number,
): void {
  const lots = [...sharesByLot.keys()].filter((lot) => appliesToLot(pool[0], lot));
  const positiveWeights = new Map<CostedLot, Decimal>();
  const unmeasuredLots = new Set<CostedLot>();
  for (const lot of lots) {
    // A single lot bears the whole bill, whatever its measure.
    const weight =
      lots.length === 1
        ? toDecimal(1)
        : getWeight(lot, pool[0].basis, getRequired(sharesByLot, lot));
    if (weight === null) unmeasuredLots.add(lot);
    else if (weight.gt(0)) positiveWeights.set(lot, weight);
  }

  let runningTotal = ZERO;
  let previous = new Map<CostedLot, Decimal>();
  for (const bill of pool) {
    runningTotal = runningTotal.plus(bill.cost);
    const isShareable = positiveWeights.size > 0;
    const current = isShareable ? allocateToLots(runningTotal, positiveWeights, scale) : previous;
    for (const lot of lots) {
      const step = (current.get(lot) ?? ZERO).minus(previous.get(lot) ?? ZERO);
      const isKnown = isShareable && !unmeasuredLots.has(lot);
      getRequired(sharesByLot, lot).push({ bill, amount: isKnown ? step : null });
    }
    previous = current;
  }
}

/** Each lot's share of each bill that falls on it. Ties go to the earlier of `lots`. */
export function shareBills(
  lots: readonly CostedLot[],
  bills: readonly Bill[],
  scale: number,
): Map<CostedLot, BillShare[]> {
  const sharesByLot = new Map<CostedLot, BillShare[]>(lots.map((lot) => [lot, []]));
  // Duty follows goods plus freight, so it is shared last.
  const orderedBills = [
    ...bills.filter((bill) => bill.basis !== "duty"),
    ...bills.filter((bill) => bill.basis === "duty"),
  ];
  const pools = groupBy(orderedBills, (bill) =>
    [bill.containerId, bill.importId, bill.importLineId, bill.basis].join(),
  );
  for (const pool of pools.values()) sharePool(pool, sharesByLot, scale);
  return sharesByLot;
}

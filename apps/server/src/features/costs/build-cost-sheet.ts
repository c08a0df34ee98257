import { getRequired, groupBy, listUnique } from "@iom/core/collections";
import type { CostSheet, CostSheetLine } from "@iom/core/contract/costs";
import { roundParts } from "@iom/core/money/allocate";
import { getMinorUnitDigits, toMoneyString, type Currency } from "@iom/core/money/currency";
import { roundDecimal, sumIfKnown, UNIT_PRICE_SCALE, type Decimal } from "@iom/core/money/decimal";
import { COST_TYPES, sumShares } from "@iom/core/rules/cost-sharing";
import { RATE_SCALE } from "@iom/core/rules/exchange-rates";
import { computeBillCost, computeLandedCosts, type LotCost } from "@iom/core/rules/landed-cost";
import type { LoadedCostFacts, LoadedLot } from "./load-cost-facts";

/** Tells whether a lot or a bill belongs to the container or import of the sheet. */
type SheetFilter = (record: { containerId: string | null; importId: string | null }) => boolean;

interface SheetLot extends LoadedLot, LotCost {
  roundedNetAmount: Decimal;
  roundedGoods: Decimal | null;
}

function sumMoney(values: readonly (Decimal | null)[], currency: Currency): string | null {
  const total = sumIfKnown(values);
  return total && toMoneyString(total, currency);
}

function sumTotals(lots: readonly SheetLot[], currency: Currency): string | null {
  const amounts = lots.flatMap((lot) => [lot.roundedGoods, lot.share]);
  return sumMoney(amounts, currency);
}

/** Rounds all the lots of an order together, so that they add up, and read the same on every sheet. */
function roundOrderLots(
  lots: readonly (LoadedLot & LotCost)[],
  orderCurrency: Currency,
  baseCurrency: Currency,
): SheetLot[] {
  const netAmounts = new Map(lots.map((lot) => [lot, lot.netAmount]));
  const goods = new Map(lots.flatMap((lot) => (lot.goods ? [[lot, lot.goods]] : [])));
  const roundedNetAmounts = roundParts(netAmounts, getMinorUnitDigits(orderCurrency));
  const roundedGoods = roundParts(goods, getMinorUnitDigits(baseCurrency));
  return lots.map((lot) => ({
    ...lot,
    roundedNetAmount: getRequired(roundedNetAmounts, lot),
    roundedGoods: roundedGoods.get(lot) ?? null,
  }));
}

function toSheetLine(lot: SheetLot, currency: Currency): CostSheetLine {
  const qty = lot.qty - lot.lostQty;
  // From the line's unrounded value, never from a rounded unit cost.
  const computeCost = (unitCount: number | null): Decimal | null =>
    lot.total && unitCount && qty > 0 ? lot.total.times(unitCount).div(qty) : null;
  const unsharedBills = lot.shares.filter(({ amount }) => amount === null);

  return {
    ...lot,
    qty,
    missingMeasures: listUnique(unsharedBills.map(({ bill }) => bill.basis)),
    netAmount: lot.roundedNetAmount.toString(),
    goods: sumMoney([lot.roundedGoods], currency),
    parts: lot.shares.map(({ bill, amount }) => ({
      entryId: bill.id,
      type: bill.type,
      amount: sumMoney([amount], currency),
    })),
    share: sumMoney([lot.share], currency),
    total: sumTotals([lot], currency),
    unitCost: computeCost(1)?.toFixed(UNIT_PRICE_SCALE) ?? null,
    cartonCost: sumMoney([computeCost(lot.unitsPerCarton)], currency),
  };
}

export function buildCostSheet(
  facts: LoadedCostFacts,
  isOnSheet: SheetFilter,
  currency: Currency,
): CostSheet {
  const { costsByLot, ratesByOrder } = computeLandedCosts(facts, currency);
  const costedLots = facts.lots.map((lot) => ({ ...lot, ...getRequired(costsByLot, lot.id) }));
  const costedLotsByOrder = groupBy(costedLots, (lot) => lot.importId);
  const lots = facts.orders
    .flatMap((order) =>
      roundOrderLots(getRequired(costedLotsByOrder, order.id), order.currency, currency),
    )
    .filter(isOnSheet);
  const lotsByOrder = groupBy(lots, (lot) => lot.importId);
  const orders = facts.orders.filter((order) => lotsByOrder.has(order.id));

  const goods = lots.map((lot) => lot.roundedGoods);
  const lostLots = lots.filter((lot) => lot.lostQty === lot.qty);
  const shares = lots.flatMap((lot) => lot.shares);
  const sharedBillIds = new Set(shares.map(({ bill }) => bill.id));
  const bills = facts.bills.filter((bill) => isOnSheet(bill) || sharedBillIds.has(bill.id));
  const types = COST_TYPES.filter((type) => shares.some(({ bill }) => bill.type === type));

  return {
    isEstimated: lots.some((lot) => lot.isEstimated),
    isIncomplete: lots.some((lot) => lot.total === null),
    goods: sumMoney(goods, currency),
    total: sumTotals(lots, currency),
    loss: sumTotals(lostLots, currency),
    sharesByType: types.map((type) => ({
      type,
      amount: sumMoney([sumShares(shares, type)], currency),
    })),
    lines: lots.map((lot) => toSheetLine(lot, currency)),
    entries: bills.map((bill) => ({
      ...bill,
      cost: toMoneyString(computeBillCost(bill, currency), currency),
    })),
    orders: orders.map((order) => {
      const { rate, isEstimated } = getRequired(ratesByOrder, order.id);
      const containerShares = getRequired(lotsByOrder, order.id)
        .flatMap((lot) => lot.shares)
        .filter(({ bill }) => bill.containerId !== null)
        .map(({ amount }) => amount);
      return {
        ...order,
        rateDate: order.date,
        rate: rate && roundDecimal(rate, RATE_SCALE).toString(),
        referenceRate: isEstimated ? order.referenceRate : null,
        share: sumMoney(containerShares, currency),
      };
    }),
  };
}

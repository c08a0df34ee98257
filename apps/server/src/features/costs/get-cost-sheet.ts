import { getRequired, groupBy, listUnique } from "@iom/core/collections";
import type { CostSheet, CostSheetLine } from "@iom/core/contract/costs";
import { toMoneyString, type Currency } from "@iom/core/money/currency";
import { roundDecimal, sumIfKnown, UNIT_PRICE_SCALE, type Decimal } from "@iom/core/money/decimal";
import { COST_TYPES, sumShares } from "@iom/core/rules/cost-sharing";
import { RATE_SCALE } from "@iom/core/rules/exchange-rates";
import { computeBillCost, computeLandedCosts, type LotCost } from "@iom/core/rules/landed-cost";
import type { Context } from "../../context";
import { assertExists } from "../../db/records";
import { loadCostFacts, type LoadedCostFacts, type LoadedLot } from "./load-cost-facts";

/** Tells whether a lot or a bill belongs to the container or import of the sheet. */
type SheetFilter = (record: { containerId: string | null; importId: string | null }) => boolean;

function sumMoney(values: readonly (Decimal | null)[], currency: Currency): string | null {
  const total = sumIfKnown(values);
  return total && toMoneyString(total, currency);
}

function toSheetLine(lot: LoadedLot & LotCost, currency: Currency): CostSheetLine {
  const qty = lot.qty - lot.lostQty;
  // From the line's value, never from a rounded unit cost.
  const computeCost = (unitCount: number | null): Decimal | null =>
    lot.total && unitCount && qty > 0 ? lot.total.times(unitCount).div(qty) : null;
  const unsharedBills = lot.shares.filter(({ amount }) => amount === null);

  return {
    ...lot,
    qty,
    missingMeasures: listUnique(unsharedBills.map(({ bill }) => bill.basis)),
    goods: sumMoney([lot.goods], currency),
    share: sumMoney([lot.share], currency),
    total: sumMoney([lot.total], currency),
    unitCost: computeCost(1)?.toFixed(UNIT_PRICE_SCALE) ?? null,
    cartonCost: sumMoney([computeCost(lot.unitsPerCarton)], currency),
  };
}

function buildCostSheet(
  facts: LoadedCostFacts,
  isOnSheet: SheetFilter,
  currency: Currency,
): CostSheet {
  const { costsByLot, ratesByOrder } = computeLandedCosts(facts, currency);
  const lotsByOrder = groupBy(
    facts.lots.filter(isOnSheet).map((lot) => ({ ...lot, ...getRequired(costsByLot, lot.id) })),
    (lot) => lot.importId,
  );
  const orders = facts.orders.filter((order) => lotsByOrder.has(order.id));
  const lots = orders.flatMap((order) => getRequired(lotsByOrder, order.id));

  const shares = lots.flatMap((lot) => lot.shares);
  const sharedBillIds = new Set(shares.map(({ bill }) => bill.id));
  const bills = facts.bills.filter((bill) => isOnSheet(bill) || sharedBillIds.has(bill.id));
  const types = COST_TYPES.filter((type) => shares.some(({ bill }) => bill.type === type));

  return {
    isEstimated: lots.some((lot) => lot.isEstimated),
    isIncomplete: lots.some((lot) => lot.total === null),
    goods: sumMoney(
      lots.map((lot) => lot.goods),
      currency,
    ),
    total: sumMoney(
      lots.map((lot) => lot.total),
      currency,
    ),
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
      const lotShares = getRequired(lotsByOrder, order.id).map((lot) => lot.share);
      return {
        ...order,
        rate: rate && roundDecimal(rate, RATE_SCALE).toString(),
        referenceRate: isEstimated ? order.referenceRate : null,
        share: sumMoney(lotShares, currency),
      };
    }),
  };
}

export async function getContainerCostSheet(ctx: Context, id: string): Promise<CostSheet> {
  await assertExists(ctx, "containers", id);
  const facts = await loadCostFacts(ctx, { containerIds: [id] });
  return buildCostSheet(facts, (record) => record.containerId === id, ctx.company.baseCurrency);
}

export async function getImportCostSheet(ctx: Context, id: string): Promise<CostSheet> {
  await assertExists(ctx, "imports", id);
  const facts = await loadCostFacts(ctx, { importIds: [id] });
  return buildCostSheet(facts, (record) => record.importId === id, ctx.company.baseCurrency);
}

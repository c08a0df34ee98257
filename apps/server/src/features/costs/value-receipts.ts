import { getRequired, groupBy } from "@iom/core/collections";
import { divideRounded, sumIfKnown, type Decimal } from "@iom/core/money/decimal";
import { computeLandedCosts } from "@iom/core/rules/landed-cost";
import { STOCK_VALUE_SCALE } from "@iom/core/rules/stock-valuation";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { revalueStock, type MoveValue } from "../stock/revalue-stock";
import { lockStock } from "../stock/stock-balances";
import { listReceivedImportIds, loadCostFacts, type CostScope } from "./load-cost-facts";

export interface ReceiptLineValue extends MoveValue {
  qty: number;
}

/** The landed value of the good units of every receipt line of the imports, in the order of their lines. */
export async function valueReceiptLines(
  ctx: Context,
  importIds: readonly string[],
): Promise<ReceiptLineValue[]> {
  const facts = await loadCostFacts(ctx, { importIds });
  const valuedImportIds = new Set(importIds);
  const lots = facts.lots.filter((lot) => valuedImportIds.has(lot.importId));
  const lines = await ctx.db
    .selectFrom("receiptLines")
    .innerJoin("receipts", "receipts.id", "receiptId")
    .select(["receiptId", "lotId", "goodQty"])
    .where("lotId", "=", anyOf(lots.map((lot) => lot.id)))
    .where("goodQty", ">", 0)
    .orderBy("receipts.seq")
    .execute();
  if (lines.length === 0) return [];

  const { costsByLot } = computeLandedCosts(facts, ctx.company.baseCurrency);
  const linesByLot = groupBy(lines, (line) => line.lotId);
  return lots.flatMap(({ id: lotId, productId, qty: lotQty, lostQty }) => {
    const lotLines = linesByLot.get(lotId) ?? [];
    const { total } = getRequired(costsByLot, lotId);
    const prorate = (value: Decimal, qty: number): Decimal =>
      divideRounded(value.times(qty), lotQty - lostQty, STOCK_VALUE_SCALE);

    // Differences of running totals, so that a lot received in parts adds up exactly.
    let receivedQty = 0;
    return lotLines.map(({ receiptId, goodQty: qty }) => {
      const value = total && prorate(total, receivedQty + qty).minus(prorate(total, receivedQty));
      receivedQty += qty;
      return { refId: receiptId, productId, qty, value };
    });
  });
}

/** The last step of every write that can change the landed cost of goods already received. */
export async function revalueReceipts(ctx: Context, scope: CostScope): Promise<void> {
  // Whole imports, because one move may hold lots of a container outside `scope`.
  const importIds = await listReceivedImportIds(ctx, scope);
  if (importIds.length === 0) return;
  const lines = await valueReceiptLines(ctx, importIds);
  const linesByMove = groupBy(lines, (line) => `${line.refId}/${line.productId}`);
  const moveValues = [...linesByMove.values()].map((group) => ({
    ...group[0],
    value: sumIfKnown(group.map((line) => line.value)),
  }));
  // One request may revalue several times, as a bank match does.
  await lockStock(ctx);
  await revalueStock(ctx, moveValues);
}

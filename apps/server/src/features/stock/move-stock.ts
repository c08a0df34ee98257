import { getRequired, groupBy, indexById, listUnique, sumIntegers } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { sumIfKnown, type Decimal } from "@iom/core/money/decimal";
import { applyMove, computeAverageValue, type StockBalance } from "@iom/core/rules/stock-valuation";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import type { AdjustmentReason, StockMoveKind } from "../../db/schema.generated";
import { iterateInTimeSlices } from "../../time-slices";
import { notifyWatchers } from "../restock-watches/restock-watches";
import { lockProducts, parseBalance, saveBalances, serializeValuation } from "./stock-balances";

export interface StockLine {
  productId: string;
  /** In units: positive into stock, negative out of it. */
  qty: number;
  /** Required for the kinds that bring their own value. Null is an unknown cost. */
  value?: Decimal | null;
  /** The sale that a credit returns, and whose cost it follows when that is revalued. */
  sourceMoveId?: string | null;
}

export interface StockChange {
  kind: StockMoveKind;
  /** Null when each move refers to its own product, as opening stock does. */
  refId: string | null;
  reason?: AdjustmentReason;
  note?: string | null;
  lines: readonly StockLine[];
}

/** The signed value of each move of one change, by product id. */
export type MoveValues = Map<string, Decimal | null>;

/** The other kinds bring their own value. */
export function isValuedAtAverage(kind: StockMoveKind): boolean {
  return kind === "sale" || kind === "count" || kind === "adjustment";
}

/** One line per product, so that 6 + 6 against 10 on hand fails. */
function mergeLines(lines: readonly StockLine[]): Required<StockLine>[] {
  return [...groupBy(lines, (line) => line.productId)].flatMap(([productId, group]) => {
    const qty = sumIntegers(group.map((line) => line.qty));
    const value = sumIfKnown(group.map((line) => line.value ?? null));
    const { sourceMoveId = null } = group[0];
    return qty === 0 ? [] : { productId, qty, value, sourceMoveId };
  });
}

function assertQuantity(name: string, { onHand }: StockBalance, qty: number): void {
  if (onHand + qty < 0) throw new AppError("insufficient_stock", { name, onHand, requested: -qty });
  if (onHand + qty > LIMITS.quantity) {
    throw new AppError("stock_too_large", { name, maximum: LIMITS.quantity });
  }
}

/**
 * The only way to move existing products. Each change starts from the balances that the previous one
 * left. Returns the values of the moves by `refId`.
 */
export async function applyStockChanges(
  ctx: Context,
  changes: readonly StockChange[],
): Promise<Map<string | null, MoveValues>> {
  const lines = changes.flatMap((change) =>
    mergeLines(change.lines).map((line) => ({ change, line })),
  );
  const productIds = listUnique(lines.map(({ line }) => line.productId));
  const valuesByRef = new Map(
    changes.map(({ refId }): [string | null, MoveValues] => [refId, new Map()]),
  );
  if (productIds.length === 0) return valuesByRef;

  const products = indexById(await lockProducts(ctx, productIds));
  if (products.size < productIds.length) throw new AppError("invalid_reference");

  const balances = new Map<string, StockBalance>();
  const moves = [];
  for await (const { change, line } of iterateInTimeSlices(lines)) {
    const { kind, refId, reason, note } = change;
    const { productId, qty, value: ownValue, sourceMoveId } = line;
    const product = getRequired(products, productId);
    const before = balances.get(productId) ?? parseBalance(product);
    assertQuantity(product.name, before, qty);

    const value = isValuedAtAverage(kind)
      ? computeAverageValue(before, qty, ctx.company.baseCurrency)
      : ownValue;
    const after = applyMove(before, qty, value);

    getRequired(valuesByRef, refId).set(productId, value);
    balances.set(productId, after);
    moves.push({
      kind,
      reason,
      note,
      productId,
      qty,
      sourceMoveId,
      refId: refId ?? productId,
      movedOn: ctx.today,
      onHandAfter: after.onHand,
      ...serializeValuation(value, after),
    });
  }

  await insertRows(ctx, "stockMoves", moves);
  await saveBalances(ctx, balances);
  const restockedIds = moves.filter((move) => move.qty > 0).map((move) => move.productId);
  await notifyWatchers(ctx, restockedIds);
  return valuesByRef;
}

export async function moveStock(ctx: Context, change: StockChange): Promise<MoveValues> {
  return getRequired(await applyStockChanges(ctx, [change]), change.refId);
}

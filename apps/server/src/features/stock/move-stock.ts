import { getRequired, groupBy, sumIntegers } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { sumIfKnown, type Decimal } from "@iom/core/money/decimal";
import { applyMove, computeAverageValue, type StockBalance } from "@iom/core/rules/stock-valuation";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import type { AdjustmentReason, StockMoveKind } from "../../db/schema.generated";
import { notifyWatchers } from "../restock-watches/restock-watches";
import {
  lockProducts,
  parseBalance,
  saveBalances,
  serializeValuation,
  type LockedProduct,
} from "./stock-balances";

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

/** The other kinds bring their own value. */
export function isValuedAtAverage(kind: StockMoveKind): boolean {
  return kind === "sale" || kind === "count" || kind === "adjustment";
}

/** One line per product, so that 6 + 6 against 10 on hand fails. */
function mergeLines(lines: readonly StockLine[]): Map<string, Required<StockLine>> {
  const merged = new Map<string, Required<StockLine>>();
  for (const [productId, group] of groupBy(lines, (line) => line.productId)) {
    const qty = sumIntegers(group.map((line) => line.qty));
    const value = sumIfKnown(group.map((line) => line.value ?? null));
    const { sourceMoveId = null } = group[0];
    if (qty !== 0) merged.set(productId, { productId, qty, value, sourceMoveId });
  }
  return merged;
}

function assertQuantity({ name, onHand }: LockedProduct, qty: number): void {
  if (onHand + qty < 0) throw new AppError("insufficient_stock", { name, onHand, requested: -qty });
  if (onHand + qty > LIMITS.quantity) {
    throw new AppError("stock_too_large", { name, maximum: LIMITS.quantity });
  }
}

/** The only way to move existing products. Returns each move's signed value, by product id. */
export async function moveStock(
  ctx: Context,
  { lines, refId, ...cause }: StockChange,
): Promise<Map<string, Decimal | null>> {
  const linesByProduct = mergeLines(lines);
  const values = new Map<string, Decimal | null>();
  if (linesByProduct.size === 0) return values;

  const products = await lockProducts(ctx, [...linesByProduct.keys()]);
  if (products.length < linesByProduct.size) throw new AppError("invalid_reference");

  const balances = new Map<string, StockBalance>();
  const moves = [];
  for (const product of products) {
    const line = getRequired(linesByProduct, product.id);
    const { productId, qty, value: ownValue, sourceMoveId } = line;
    assertQuantity(product, qty);

    const before = parseBalance(product);
    const value = isValuedAtAverage(cause.kind)
      ? computeAverageValue(before, qty, ctx.company.baseCurrency)
      : ownValue;
    const after = applyMove(before, qty, value);

    values.set(productId, value);
    balances.set(productId, after);
    moves.push({
      productId,
      qty,
      sourceMoveId,
      refId: refId ?? productId,
      movedOn: ctx.today,
      onHandAfter: after.onHand,
      ...cause,
      ...serializeValuation(value, after),
    });
  }

  await insertRows(ctx, "stockMoves", moves);
  await saveBalances(ctx, balances);
  const restockedIds = moves.filter((move) => move.qty > 0).map((move) => move.productId);
  await notifyWatchers(ctx, restockedIds);
  return values;
}

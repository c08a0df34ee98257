import { toNullableDecimal, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import type { StockBalance } from "@iom/core/rules/stock-valuation";
import type { Context } from "../../context";
import { acquireLock, acquireSharedLock } from "../../db/advisory-lock";
import { anyOf } from "../../db/any-of";
import { updateRows } from "../../db/records";

export interface StoredBalance {
  onHand: number;
  stockValue: DecimalString | null;
  unitCost: DecimalString | null;
}

export interface LockedProduct extends StoredBalance {
  id: string;
  name: string;
}

export function parseBalance({ onHand, stockValue, unitCost }: StoredBalance): StockBalance {
  return {
    onHand,
    stockValue: toNullableDecimal(stockValue),
    unitCost: toNullableDecimal(unitCost),
  };
}

export function serializeBalance({ onHand, stockValue, unitCost }: StockBalance): StoredBalance {
  return {
    onHand,
    stockValue: stockValue?.toString() ?? null,
    unitCost: unitCost?.toString() ?? null,
  };
}

/** The columns of a move that a revaluation can change. */
export function serializeValuation(
  value: Decimal | null,
  after: StockBalance,
): Record<"value" | "stockValueAfter" | "unitCostAfter", DecimalString | null> {
  const { stockValue, unitCost } = serializeBalance(after);
  return { value: value?.toString() ?? null, stockValueAfter: stockValue, unitCostAfter: unitCost };
}

/**
 * A transaction that locks products in several steps cannot keep to their id order. It calls this
 * before the first step, which keeps every other transaction from holding any.
 */
export function lockStock(ctx: Context): Promise<void> {
  return acquireLock(ctx.db, `stock:${ctx.company.id}`);
}

/** Locks in id order, so that two transactions over the same products cannot deadlock. */
export async function lockProducts(ctx: Context, ids: readonly string[]): Promise<LockedProduct[]> {
  await acquireSharedLock(ctx.db, `stock:${ctx.company.id}`);
  return ctx.db
    .selectFrom("products")
    .select(["id", "name", "onHand", "stockValue", "unitCost"])
    .where("id", "=", anyOf(ids))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export function saveBalances(
  ctx: Context,
  balancesByProduct: ReadonlyMap<string, StockBalance>,
): Promise<void> {
  const rows = [...balancesByProduct].map(([id, balance]) => ({
    id,
    ...serializeBalance(balance),
  }));
  return updateRows(ctx, "products", rows);
}

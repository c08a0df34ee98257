import { randomUUID } from "node:crypto";
import type { InputOf } from "@iom/core/contract/api";
import { toDecimal } from "@iom/core/money/decimal";
import { sql } from "kysely";
import type { Context } from "../../context";
import { moveStock } from "./move-stock";
import { addOpeningStocks } from "./opening-stock";
import { revalueStock } from "./revalue-stock";

/** Opening stock, and units counted or found before the product had any cost to take. */
export const isCostEditable = sql<boolean>`(
  move.kind = 'opening' or move.kind in ('count', 'adjustment') and move.seq = (
    select min(seq) from stock_moves where product_id = move.product_id
  )
)`;

export async function adjustStock(
  ctx: Context,
  { productId, qty, reason, note }: InputOf<"adjustStock">,
): Promise<void> {
  const line = { productId, qty: reason === "found" ? qty : -qty };
  await moveStock(ctx, { kind: "adjustment", refId: randomUUID(), reason, note, lines: [line] });
}

export async function addOpeningStock(
  ctx: Context,
  { productId, qty, unitCost }: InputOf<"addOpeningStock">,
): Promise<void> {
  await addOpeningStocks(ctx, [{ productId, qty, value: toDecimal(unitCost).times(qty) }]);
}

export async function setMoveCost(
  ctx: Context,
  { id, unitCost }: InputOf<"setMoveCost">,
): Promise<void> {
  const { refId, productId, qty } = await ctx.db
    .selectFrom("stockMoves as move")
    .select(["refId", "productId", "qty"])
    .where("id", "=", id)
    .where(isCostEditable)
    .executeTakeFirstOrThrow();
  await revalueStock(ctx, [{ refId, productId, value: toDecimal(unitCost).times(qty) }]);
}

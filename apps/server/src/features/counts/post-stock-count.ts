import { AppError } from "@iom/core/errors";
import { sql } from "kysely";
import type { Context } from "../../context";
import { updateRecord } from "../../db/records";
import { moveStock } from "../stock/move-stock";
import { lockOpenCount } from "./open-count";

/** Posts differences, not totals, so that what moved since the counting is kept. */
export async function postStockCount(ctx: Context, id: string): Promise<void> {
  await lockOpenCount(ctx, id);
  const lines = await ctx.db
    .selectFrom("stockCountLines")
    .select(["productId", sql<number>`counted_qty - expected_qty`.as("qty")])
    .where("stockCountId", "=", id)
    .execute();

  try {
    await moveStock(ctx, { kind: "count", refId: id, lines });
  } catch (error) {
    const isBelowZero = error instanceof AppError && error.code === "insufficient_stock";
    throw isBelowZero ? new AppError("recount_needed", error.params) : error;
  }
  await updateRecord(ctx, "stockCounts", { id, postedOn: ctx.today });
}

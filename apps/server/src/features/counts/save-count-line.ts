import type { InputOf } from "@iom/core/contract/api";
import { createFieldError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { sql } from "kysely";
import type { Context } from "../../context";
import { committedOrderLines } from "../stock/reservations";
import { lockOpenCount } from "./open-count";

/** The units on hand at `instant`, less those that were by then picked but not invoiced. */
async function getShelfQty(ctx: Context, productId: string, instant: Date): Promise<number> {
  const laterMoves = sql`stock_moves where product_id = ${productId} and created_at > ${instant}`;
  const movedQty = sql`(select coalesce(sum(qty), 0) from ${laterMoves})`;
  const pickedQty = sql`(
    select coalesce(sum(qty), 0) from ${committedOrderLines} line
    where product_id = ${productId} and picked_at <= ${instant}
      and (invoice_id is null or invoice_id in (select ref_id from ${laterMoves}))
  )`;
  const { shelfQty } = await ctx.db
    .selectFrom("products")
    .select(sql<number>`on_hand - ${movedQty} - ${pickedQty}`.as("shelfQty"))
    .where("id", "=", productId)
    .executeTakeFirstOrThrow();
  return shelfQty;
}

async function assertLineLimit(ctx: Context, stockCountId: string): Promise<void> {
  const { lineCount } = await ctx.db
    .selectFrom("stockCountLines")
    .select(sql<number>`count(*)`.as("lineCount"))
    .where("stockCountId", "=", stockCountId)
    .executeTakeFirstOrThrow();
  if (lineCount > LIMITS.countLineCount) {
    throw createFieldError("countedQty", "too_many_lines", { maximum: LIMITS.countLineCount });
  }
}

function clampDate(date: Date, earliest: Date, latest: Date): Date {
  if (date < earliest) return earliest;
  return date > latest ? latest : date;
}

export async function saveCountLine(ctx: Context, input: InputOf<"saveCountLine">): Promise<void> {
  const { stockCountId, productId, countedQty } = input;
  const { startedAt } = await lockOpenCount(ctx, stockCountId);
  if (countedQty === null) {
    await ctx.db
      .deleteFrom("stockCountLines")
      .where((eb) => eb.and({ stockCountId, productId }))
      .execute();
    return;
  }

  // The device's clock may be wrong.
  const countedAt = clampDate(new Date(input.countedAt ?? ctx.now), startedAt, ctx.now);
  const line = { countedAt, countedQty, expectedQty: await getShelfQty(ctx, productId, countedAt) };
  await ctx.db
    .insertInto("stockCountLines")
    .values({ stockCountId, productId, ...line })
    .onConflict((conflict) =>
      conflict
        .columns(["companyId", "stockCountId", "productId"])
        .doUpdateSet(line)
        // A line that waited offline must not replace a more recent count.
        .where("stockCountLines.countedAt", "<=", countedAt),
    )
    .execute();
  await assertLineLimit(ctx, stockCountId);
}

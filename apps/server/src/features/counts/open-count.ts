import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";

export function startStockCount(ctx: Context, id: string): Promise<Saved> {
  return ctx.db
    .insertInto("stockCounts")
    .values({ id, startedOn: ctx.today })
    .onConflict((conflict) =>
      conflict.column("companyId").where("postedOn", "is", null).doNothing(),
    )
    .returning("id")
    .executeTakeFirstOrThrow(() => new AppError("count_in_progress"));
}

/** Throws `invalid_transition` once the count is posted. */
export async function lockOpenCount(ctx: Context, id: string): Promise<{ startedAt: Date }> {
  const { createdAt, postedOn } = await ctx.db
    .selectFrom("stockCounts")
    .select(["createdAt", "postedOn"])
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (postedOn !== null) throw new AppError("invalid_transition");
  return { startedAt: createdAt };
}

export async function discardStockCount(ctx: Context, id: string): Promise<void> {
  await lockOpenCount(ctx, id);
  await ctx.db.deleteFrom("stockCounts").where("id", "=", id).execute();
}

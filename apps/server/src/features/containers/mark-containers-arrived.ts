import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

/** Keeps the arrival date of the containers that have one. */
export async function markContainersArrived(ctx: Context, ids: readonly string[]): Promise<void> {
  await ctx.db
    .updateTable("containers")
    .set((eb) => ({ arrivedOn: ctx.today, version: eb("version", "+", 1) }))
    .where("id", "=", anyOf(ids))
    .where("arrivedOn", "is", null)
    .execute();
}

import type { CalendarDate } from "@iom/core/dates";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

/** Keeps the arrival date of the containers that have one. */
export async function markContainersArrived(
  ctx: Context,
  ids: readonly string[],
  arrivedOn: CalendarDate,
): Promise<void> {
  await ctx.db
    .updateTable("containers")
    .set((eb) => ({ arrivedOn, version: eb("version", "+", 1) }))
    .where("id", "=", anyOf(ids))
    .where("arrivedOn", "is", null)
    .execute();
}

/** Clears the arrival date of the containers that hold no arrived import and no received lot. */
export async function markContainersUnderway(ctx: Context, ids: readonly string[]): Promise<void> {
  await ctx.db
    .updateTable("containers")
    .set((eb) => ({ arrivedOn: null, version: eb("version", "+", 1) }))
    .where("id", "=", anyOf(ids))
    .where((eb) => {
      const arrivedLots = eb
        .selectFrom("lots")
        .innerJoin("importLines", "importLines.id", "importLineId")
        .innerJoin("imports", "imports.id", "importId")
        .leftJoin("receiptLines", "lotId", "lots.id")
        .whereRef("containerId", "=", "containers.id")
        .where((lot) => lot("status", "=", "arrived").or("lotId", "is not", null));
      return eb.not(eb.exists(arrivedLots));
    })
    .execute();
}

import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { CalendarDate } from "@iom/core/dates";
import { importLifecycle, type ImportStatus } from "@iom/core/lifecycles/import-lifecycle";
import type { Context } from "../../context";

interface Stage {
  importId: string;
  status: ImportStatus;
  reachedOn: CalendarDate;
}

export async function lockImportStatus(ctx: Context, id: string): Promise<ImportStatus> {
  const { status } = await ctx.db
    .selectFrom("imports")
    .select("status")
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return status;
}

/** Makes `stage` the current one. Going back removes the dates of the later stages. */
export async function recordStage(ctx: Context, stage: Stage): Promise<void> {
  const { importId, status, reachedOn } = stage;
  await ctx.db.updateTable("imports").set({ status }).where("id", "=", importId).execute();
  await ctx.db
    .deleteFrom("importStages")
    .where("importId", "=", importId)
    .where("status", ">", status)
    .execute();
  await ctx.db
    .insertInto("importStages")
    .values(stage)
    .onConflict((conflict) =>
      conflict.columns(["companyId", "importId", "status"]).doUpdateSet({ reachedOn }),
    )
    .execute();
}

export async function setImportStage(
  ctx: Context,
  { id, status, reachedOn }: InputOf<"setImportStage">,
): Promise<Saved> {
  importLifecycle.assertAction(await lockImportStatus(ctx, id), "setStage");
  await recordStage(ctx, { importId: id, status, reachedOn: reachedOn ?? ctx.today });
  return { id };
}

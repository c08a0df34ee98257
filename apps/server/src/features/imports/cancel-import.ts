import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import type { Context } from "../../context";
import { lockCosts } from "../costs/cost-lock";
import { listLots } from "../receipts/list-lots";
import { assignContainer } from "./assign-container";
import { lockImportStatus, recordStage, setImportStatus } from "./import-stages";

/** The import leaves its containers, so that it bears none of their bills. */
export async function cancelImport(ctx: Context, id: string): Promise<Saved> {
  await lockCosts(ctx);
  const status = importLifecycle.getNextStatus(await lockImportStatus(ctx, id), "cancel");
  const lots = await listLots(ctx, id);
  if (lots.some((lot) => lot.outstandingQty < lot.qty)) {
    throw new AppError("import_partly_received");
  }

  await assignContainer(ctx, { id, containerId: null });
  await recordStage(ctx, { importId: id, status, reachedOn: ctx.today });
  return { id };
}

export async function reopenImport(ctx: Context, id: string): Promise<Saved> {
  importLifecycle.assertAction(await lockImportStatus(ctx, id), "reopen");
  const lastStage = await ctx.db
    .selectFrom("importStages")
    .select("status")
    .where("importId", "=", id)
    .where("status", "<>", "cancelled")
    .orderBy("status", "desc")
    .executeTakeFirst();
  await setImportStatus(ctx, [id], lastStage?.status ?? "quoted");
  return { id };
}

import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { CalendarDate } from "@iom/core/dates";
import { AppError, createFieldError } from "@iom/core/errors";
import {
  importLifecycle,
  isStageReached,
  type ImportStatus,
} from "@iom/core/lifecycles/import-lifecycle";
import { assertNotFuture, type Context } from "../../context";
import {
  markContainersArrived,
  markContainersUnderway,
} from "../containers/mark-containers-arrived";
import { lockCosts } from "../costs/value-receipts";
import { listLots } from "../receipts/list-lots";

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

/** Going back removes the dates of the later stages. */
export async function setImportStatus(
  ctx: Context,
  importId: string,
  status: ImportStatus,
): Promise<void> {
  await ctx.db.updateTable("imports").set({ status }).where("id", "=", importId).execute();
  await ctx.db
    .deleteFrom("importStages")
    .where("importId", "=", importId)
    .where("status", ">", status)
    .execute();
}

async function saveStageDate(ctx: Context, stage: Stage): Promise<void> {
  await ctx.db
    .insertInto("importStages")
    .values(stage)
    .onConflict((conflict) =>
      conflict
        .columns(["companyId", "importId", "status"])
        .doUpdateSet({ reachedOn: stage.reachedOn }),
    )
    .execute();
}

/** Makes `stage` the current one. */
export async function recordStage(ctx: Context, stage: Stage): Promise<void> {
  await setImportStatus(ctx, stage.importId, stage.status);
  await saveStageDate(ctx, stage);
}

/** An import has arrived when its containers have, so they follow it in both directions. */
export async function setImportStage(
  ctx: Context,
  input: InputOf<"setImportStage">,
): Promise<Saved> {
  const { id, status } = input;
  const reachedOn = input.reachedOn ?? ctx.today;
  assertNotFuture(ctx, reachedOn, "reachedOn");
  await lockCosts(ctx);
  const formerStatus = await lockImportStatus(ctx, id);
  importLifecycle.assertAction(formerStatus, "setStage");
  await recordStage(ctx, { importId: id, status, reachedOn });

  const containerIds = listUnique((await listLots(ctx, id)).map((lot) => lot.containerId));
  if (status === "arrived") await markContainersArrived(ctx, containerIds, reachedOn);
  else if (formerStatus === "arrived") await markContainersUnderway(ctx, containerIds);
  return { id };
}

export async function correctImportStage(
  ctx: Context,
  { id: importId, status, reachedOn }: InputOf<"correctImportStage">,
): Promise<Saved> {
  assertNotFuture(ctx, reachedOn, "reachedOn");
  const currentStatus = await lockImportStatus(ctx, importId);
  importLifecycle.assertAction(currentStatus, "correctStage");
  if (!isStageReached(currentStatus, status)) throw new AppError("invalid_transition");
  if (reachedOn === null && status === currentStatus)
    throw createFieldError("reachedOn", "required");

  if (reachedOn) {
    await saveStageDate(ctx, { importId, status, reachedOn });
  } else {
    await ctx.db
      .deleteFrom("importStages")
      .where((eb) => eb.and({ importId, status }))
      .execute();
  }
  return { id: importId };
}

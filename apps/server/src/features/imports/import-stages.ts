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
import { anyOf } from "../../db/any-of";
import {
  markContainersArrived,
  markContainersUnderway,
} from "../containers/mark-containers-arrived";
import { lockCosts } from "../costs/cost-lock";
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
  importIds: readonly string[],
  status: ImportStatus,
): Promise<void> {
  if (importIds.length === 0) return;
  await ctx.db.updateTable("imports").set({ status }).where("id", "=", anyOf(importIds)).execute();
  await ctx.db
    .deleteFrom("importStages")
    .where("importId", "=", anyOf(importIds))
    .where("status", ">", status)
    .execute();
}

async function saveStageDates(ctx: Context, stages: readonly Stage[]): Promise<void> {
  await ctx.db
    .insertInto("importStages")
    .values(stages)
    .onConflict((conflict) =>
      conflict
        .columns(["companyId", "importId", "status"])
        .doUpdateSet((eb) => ({ reachedOn: eb.ref("excluded.reachedOn") })),
    )
    .execute();
}

/** Makes `status` the current stage of each import. */
export async function recordStages(
  ctx: Context,
  status: ImportStatus,
  dates: readonly Omit<Stage, "status">[],
): Promise<void> {
  if (dates.length === 0) return;
  const stages = dates.map(({ importId, reachedOn }) => ({ importId, status, reachedOn }));
  const importIds = stages.map((stage) => stage.importId);
  await setImportStatus(ctx, importIds, status);
  await saveStageDates(ctx, stages);
}

export function recordStage(ctx: Context, stage: Stage): Promise<void> {
  return recordStages(ctx, stage.status, [stage]);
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
  if (reachedOn === null && status === currentStatus) {
    throw createFieldError("reachedOn", "required");
  }

  if (reachedOn) {
    await saveStageDates(ctx, [{ importId, status, reachedOn }]);
  } else {
    await ctx.db
      .deleteFrom("importStages")
      .where((eb) => eb.and({ importId, status }))
      .execute();
  }
  return { id: importId };
}

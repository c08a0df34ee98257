import { randomUUID } from "node:crypto";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { createFieldError } from "@iom/core/errors";
import type { Updateable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRows } from "../../db/records";
import type { Containers } from "../../db/schema.generated";
import { listImportContainers } from "../containers/read-containers";
import { recordEtas } from "../containers/record-etas";
import { lockCosts } from "../costs/cost-lock";
import { assertStoredFiles } from "../files/stored-files";
import { assignContainer } from "../imports/assign-container";
import { recordStages } from "../imports/import-stages";
import { queueVesselTracking } from "../tracking/track-vessels";
import { matchContainers } from "./match-containers";

type BillOfLading = InputOf<"applyBillOfLading">;

/** A blank field keeps the container's value: an arrival notice prints less than a bill of lading. */
function toVoyageChanges(bill: BillOfLading): Updateable<Containers> {
  return {
    billOfLadingNumber: bill.number ?? undefined,
    billOfLadingFileKey: bill.fileKey ?? undefined,
    vesselName: bill.vesselName ?? undefined,
    vesselImo: bill.vesselImo ?? undefined,
    voyage: bill.voyage ?? undefined,
    portLoading: bill.portLoading ?? undefined,
    portDischarge: bill.portDischarge ?? undefined,
    etd: bill.etd ?? undefined,
  };
}

/** Returns the ids of the listed containers, in order. */
async function saveContainers(
  ctx: Context,
  bill: BillOfLading,
  matchedIds: readonly (string | undefined)[],
): Promise<string[]> {
  const containers = bill.containers.map(({ number }, index) => ({
    id: matchedIds[index] ?? randomUUID(),
    number,
  }));
  const ids = containers.map((container) => container.id);
  const newRows = containers
    .filter(({ id }) => !matchedIds.includes(id))
    .map(({ id, number }) => ({ id, number, mode: number ? "sea" : "groupage" }) as const);
  const numberedRows = containers.filter(({ id, number }) => number && matchedIds.includes(id));

  if (newRows.length > 0) await ctx.db.insertInto("containers").values(newRows).execute();
  await updateRows(ctx, "containers", numberedRows);
  await ctx.db
    .updateTable("containers")
    .set((eb) => ({ ...toVoyageChanges(bill), version: eb("version", "+", 1) }))
    .where("id", "=", anyOf(ids))
    .execute();
  const { eta, etaSource } = bill;
  const etas = eta ? ids.map((containerId) => ({ containerId, eta })) : [];
  await recordEtas(ctx, etaSource, etas);
  return ids;
}

/** An import that is already at the stage, or past it, stays where it is. */
async function advanceImports(
  ctx: Context,
  bill: BillOfLading,
  containerIds: readonly string[],
): Promise<void> {
  const importIds = ctx.db
    .selectFrom("lots")
    .innerJoin("importLines", "importLines.id", "importLineId")
    .select("importId")
    .where("containerId", "=", anyOf(containerIds));
  const imports = await ctx.db
    .selectFrom("imports")
    .select(["id as importId", "status"])
    .where("id", "in", importIds)
    .where("status", "<", bill.isTelexReleased ? "telex_released" : "shipped")
    .forNoKeyUpdate()
    .execute();

  const shippedOn = bill.etd && bill.etd < ctx.today ? bill.etd : ctx.today;
  const shipments = imports
    .filter(({ status }) => status !== "shipped")
    .map(({ importId }) => ({ importId, reachedOn: shippedOn }));
  await recordStages(ctx, "shipped", shipments);
  if (bill.isTelexReleased) {
    const releases = imports.map(({ importId }) => ({ importId, reachedOn: ctx.today }));
    await recordStages(ctx, "telex_released", releases);
  }
}

/** Returns the target container. */
export async function applyBillOfLading(ctx: Context, bill: BillOfLading): Promise<Saved> {
  const { importId } = bill;
  await lockCosts(ctx);
  await assertStoredFiles(ctx, [bill.fileKey], "shipping_document");

  const importContainers = importId ? await listImportContainers(ctx, importId) : [];
  const ids = await saveContainers(ctx, bill, await matchContainers(ctx, bill, importContainers));
  const containerId = ids[bill.targetIndex];
  if (!containerId) throw createFieldError("targetIndex", "invalid");

  const isSplit = importContainers.length > 1;
  if (importId && !isSplit && importContainers[0]?.id !== containerId) {
    await assignContainer(ctx, { id: importId, containerId });
  }
  await advanceImports(ctx, bill, ids);
  await queueVesselTracking(ctx, ids);
  return { id: containerId };
}

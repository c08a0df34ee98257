import { groupBy, listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Lot } from "@iom/core/contract/receipts";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import { resizeLots } from "@iom/core/rules/resize-lots";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRows, updateVersioned } from "../../db/records";
import { lockCosts } from "../costs/cost-lock";
import { revalueReceipts } from "../costs/value-receipts";
import { listLots } from "../receipts/list-lots";
import { saveReviewAssumptions } from "../verdicts/import-assumptions";
import { assertAmountsPreserved, assertReceiptsPreserved } from "./check-import-edit";
import {
  attachPackingLists,
  createNewSupplier,
  insertCharges,
  prepareLineRows,
  toHeaderRow,
  type LineRow,
} from "./import-rows";
import { lockImportStatus, recordStage } from "./import-stages";

async function replaceLines(
  ctx: Context,
  lines: readonly LineRow[],
  lots: readonly Lot[],
): Promise<void> {
  const formerIds = new Set(lots.map((lot) => lot.importLineId));
  const currentIds = new Set(lines.map((line) => line.id));
  const removedIds = [...formerIds].filter((id) => !currentIds.has(id));
  const keptLines = lines.filter((line) => formerIds.has(line.id));
  const addedLines = lines.filter((line) => !formerIds.has(line.id));

  await ctx.db.deleteFrom("importLines").where("id", "=", anyOf(removedIds)).execute();
  await updateRows(ctx, "importLines", keptLines);
  if (addedLines.length > 0) await ctx.db.insertInto("importLines").values(addedLines).execute();
}

/** The container that holds all that is still to come, if there is one. */
function findSoleContainerId(lots: readonly Lot[]): string | null {
  const [first, ...others] = lots.filter((lot) => lot.outstandingQty > 0);
  return first && others.every((lot) => lot.containerId === first.containerId)
    ? first.containerId
    : null;
}

/** Makes each line's lots add up to its quantity again. */
async function fitLots(
  ctx: Context,
  lines: readonly LineRow[],
  lots: readonly Lot[],
): Promise<void> {
  const lotsByLine = groupBy(lots, (lot) => lot.importLineId);
  const containerId = findSoleContainerId(lots);
  const plans = lines.map(({ id, qty }) => ({ id, ...resizeLots(lotsByLine.get(id) ?? [], qty) }));

  const changedLots = plans.flatMap((plan) => plan.changedLots).map(({ id, qty }) => ({ id, qty }));
  const emptyIds = changedLots.filter((lot) => lot.qty === 0).map((lot) => lot.id);
  const resizedLots = changedLots.filter((lot) => lot.qty > 0);
  const addedLots = plans
    .filter((plan) => plan.extraQty > 0)
    .map((plan) => ({ importLineId: plan.id, containerId, qty: plan.extraQty }));

  await ctx.db.deleteFrom("lots").where("id", "=", anyOf(emptyIds)).execute();
  await updateRows(ctx, "lots", resizedLots);
  if (addedLots.length > 0) await ctx.db.insertInto("lots").values(addedLots).execute();
}

export async function updateImport(ctx: Context, input: InputOf<"updateImport">): Promise<Saved> {
  const { id, version } = input;
  await lockCosts(ctx);
  const status = await lockImportStatus(ctx, id);
  importLifecycle.assertAction(status, "edit");
  const lots = await listLots(ctx, id);
  assertReceiptsPreserved(input, lots);
  await assertAmountsPreserved(ctx, input, lots);

  await createNewSupplier(ctx, input);
  await updateVersioned(ctx, "imports", { ...toHeaderRow(input), version });
  const lines = await prepareLineRows(ctx, input);
  await replaceLines(ctx, lines, lots);
  await fitLots(ctx, lines, lots);
  await ctx.db.deleteFrom("importCharges").where("importId", "=", id).execute();
  await insertCharges(ctx, input);
  await attachPackingLists(ctx, input);
  await saveReviewAssumptions(ctx, input);

  // Removing what was still to come completes the import.
  const isComplete = (await listLots(ctx, id)).every((lot) => lot.outstandingQty === 0);
  if (isComplete && status !== "received") {
    await recordStage(ctx, { importId: id, status: "received", reachedOn: ctx.today });
  }
  const formerContainerIds = listUnique(lots.map((lot) => lot.containerId));
  await revalueReceipts(ctx, { importIds: [id], containerIds: formerContainerIds });
  return { id };
}

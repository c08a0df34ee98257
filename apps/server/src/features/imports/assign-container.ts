import { randomUUID } from "node:crypto";
import { indexById, listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Lot } from "@iom/core/contract/receipts";
import { AppError, createFieldError } from "@iom/core/errors";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import { LIMITS } from "@iom/core/limits";
import { appliesToLot } from "@iom/core/rules/cost-sharing";
import { applyLotMove, type LotMove, type MovableLot } from "@iom/core/rules/move-lots";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { updateRows } from "../../db/records";
import { lockCosts } from "../costs/cost-lock";
import { revalueReceipts } from "../costs/value-receipts";
import { listLots } from "../receipts/list-lots";
import { lockImportStatus } from "./import-stages";

interface LockedImport {
  id: string;
  lots: Lot[];
}

async function lockLots(ctx: Context, id: string): Promise<LockedImport> {
  await lockCosts(ctx);
  importLifecycle.assertAction(await lockImportStatus(ctx, id), "assignContainer");
  return { id, lots: await listLots(ctx, id) };
}

/** A bill left with no lot to fall on would drop out of every landed cost. */
async function assertBillsKeepLots(
  ctx: Context,
  importId: string,
  lots: readonly MovableLot[],
): Promise<void> {
  const bills = await ctx.db
    .selectFrom("costEntries")
    .select(["containerId", "importId", "importLineId"])
    .where("importId", "=", importId)
    .execute();
  const scopes = lots.map((lot) => ({ ...lot, importId }));
  if (!bills.every((bill) => scopes.some((scope) => appliesToLot(bill, scope)))) {
    throw new AppError("import_has_container_cost");
  }
}

async function moveLots(ctx: Context, { id, lots }: LockedImport, move: LotMove): Promise<Saved> {
  const movedLots = applyLotMove(lots, move, randomUUID);
  const remainingLots = movedLots.filter((lot) => lot.qty > 0);
  if (remainingLots.length > LIMITS.importLotCount) {
    throw createFieldError("lines", "too_many_lines", { maximum: LIMITS.importLotCount });
  }
  await assertBillsKeepLots(ctx, id, remainingLots);

  const formerLots = indexById(lots);
  const rows = remainingLots.map(({ id, importLineId, containerId, qty }) => ({
    id,
    importLineId,
    containerId,
    qty,
  }));
  const keptRows = rows.filter((row) => formerLots.has(row.id));
  const addedRows = rows.filter((row) => !formerLots.has(row.id));
  const emptiedIds = movedLots.filter((lot) => lot.qty === 0).map((lot) => lot.id);
  await updateRows(ctx, "lots", keptRows);
  await ctx.db.deleteFrom("lots").where("id", "=", anyOf(emptiedIds)).execute();
  if (addedRows.length > 0) await ctx.db.insertInto("lots").values(addedRows).execute();

  // The orders left behind now bear more of their container's bills.
  const formerContainerIds = listUnique(lots.map((lot) => lot.containerId));
  await revalueReceipts(ctx, { importIds: [id], containerIds: formerContainerIds });
  return { id };
}

function selectAllUnits(lots: readonly Lot[]): LotMove["quantities"] {
  return new Map(lots.map((lot) => [lot.id, lot.qty]));
}

export async function assignContainer(
  ctx: Context,
  { id, containerId }: InputOf<"assignContainer">,
): Promise<Saved> {
  const order = await lockLots(ctx, id);
  return moveLots(ctx, order, { containerId, quantities: selectAllUnits(order.lots) });
}

export async function removeFromContainer(
  ctx: Context,
  { id, containerId }: InputOf<"removeFromContainer">,
): Promise<Saved> {
  const order = await lockLots(ctx, id);
  const containedLots = order.lots.filter((lot) => lot.containerId === containerId);
  return moveLots(ctx, order, { containerId: null, quantities: selectAllUnits(containedLots) });
}

export async function splitImport(
  ctx: Context,
  { id, containerId, lines }: InputOf<"splitImport">,
): Promise<Saved> {
  const order = await lockLots(ctx, id);
  const lotsById = indexById(order.lots);
  if (!lines.some((line) => line.qty)) throw createFieldError("lines.0.qty", "not_positive");

  const quantities = new Map<string, number>();
  for (const [index, line] of lines.entries()) {
    const lot = lotsById.get(line.lotId);
    if (!lot) throw new AppError("invalid_reference");
    const qty = (quantities.get(lot.id) ?? 0) + (line.qty ?? 0);
    if (qty > lot.outstandingQty) {
      throw createFieldError(`lines.${index}.qty`, "too_large", { maximum: lot.outstandingQty });
    }
    quantities.set(lot.id, qty);
  }
  return moveLots(ctx, order, { containerId, quantities });
}

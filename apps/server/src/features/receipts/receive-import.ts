import { indexById, listUnique, sumIntegers } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Lot } from "@iom/core/contract/receipts";
import { AppError, createFieldError } from "@iom/core/errors";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import { markContainersArrived } from "../containers/mark-containers-arrived";
import { lockCosts } from "../costs/cost-lock";
import { revalueReceipts, valueReceiptLines } from "../costs/value-receipts";
import { lockImportStatus, recordStage } from "../imports/import-stages";
import { moveStock } from "../stock/move-stock";
import { lockStock } from "../stock/stock-balances";
import { listLots } from "./list-lots";

type ReceiptLine = InputOf<"receiveImport">["lines"][number];

function countUnits(line: ReceiptLine): number {
  return line.goodQty + line.damagedQty + line.missingQty;
}

/** Returns the lots that `lines` receive units of. */
function matchLots(lines: readonly ReceiptLine[], lots: readonly Lot[]): Lot[] {
  const lotsById = indexById(lots);
  const matchedLots = lines.flatMap((line, index) => {
    const lot = lotsById.get(line.lotId);
    if (!lot) throw new AppError("invalid_reference");
    if (countUnits(line) > lot.outstandingQty) {
      throw createFieldError(`lines.${index}.goodQty`, "exceeds_outstanding", {
        maximum: lot.outstandingQty,
      });
    }
    return countUnits(line) > 0 ? [lot] : [];
  });
  if (matchedLots.length === 0) throw createFieldError("lines.0.goodQty", "not_positive");
  return matchedLots;
}

/** The import becomes `received` once nothing is still to come. */
export async function receiveImport(
  ctx: Context,
  { id, importId, lines }: InputOf<"receiveImport">,
): Promise<Saved> {
  await lockCosts(ctx);
  const finalStatus = importLifecycle.getNextStatus(
    await lockImportStatus(ctx, importId),
    "receive",
  );
  const lots = await listLots(ctx, importId);
  const receivedLots = matchLots(lines, lots);

  const rows = lines
    .filter((line) => countUnits(line) > 0)
    .map((line) => ({ receiptId: id, ...line }));
  await ctx.db.insertInto("receipts").values({ id, importId, receivedOn: ctx.today }).execute();
  await insertRows(ctx, "receiptLines", rows);

  const importIds = [importId];
  const valuedLines = (await valueReceiptLines(ctx, importIds)).filter((line) => line.refId === id);
  const hasLosses = lines.some((line) => line.goodQty < countUnits(line));
  if (hasLosses) await lockStock(ctx);
  await moveStock(ctx, { kind: "receipt", refId: id, lines: valuedLines });
  // Units lost now change the cost of those that an earlier receipt took from the same line.
  if (hasLosses) await revalueReceipts(ctx, { importIds });

  const containerIds = listUnique(receivedLots.map((lot) => lot.containerId));
  await markContainersArrived(ctx, containerIds, ctx.today);
  const outstandingQty = sumIntegers(lots.map((lot) => lot.outstandingQty));
  if (sumIntegers(lines.map(countUnits)) === outstandingQty) {
    await recordStage(ctx, { importId, status: finalStatus, reachedOn: ctx.today });
  }
  return { id };
}

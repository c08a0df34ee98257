import { groupBy, sumIntegers } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Lot } from "@iom/core/contract/receipts";
import { createFieldError } from "@iom/core/errors";
import { sumDecimals } from "@iom/core/money/decimal";
import { computeImportTotal, computeStockQty } from "@iom/core/rules/import-totals";
import type { Context } from "../../context";

type ImportEdit = InputOf<"updateImport">;

function countReceivedUnits(lots: readonly Lot[]): number {
  return sumIntegers(lots.map((lot) => lot.qty - lot.outstandingQty));
}

/** Stock moves cannot be rewritten, so what they record stays as it is. */
export function assertReceiptsPreserved({ lines }: ImportEdit, lots: readonly Lot[]): void {
  const isFullyReceived = lots.every((lot) => lot.outstandingQty === 0);
  const lotsByLine = groupBy(lots, (lot): string | null => lot.importLineId);
  const keptIds = new Set<string | null>();

  for (const [index, line] of lines.entries()) {
    const path = `lines.${index}`;
    if (line.id && keptIds.has(line.id)) throw createFieldError(`${path}.id`, "already_used");
    keptIds.add(line.id);

    const lineLots = lotsByLine.get(line.id) ?? [];
    const receivedQty = countReceivedUnits(lineLots);
    const qty = computeStockQty(line);
    if (receivedQty > 0 && line.productId !== lineLots[0]?.productId) {
      throw createFieldError(`${path}.productId`, "fixed_by_receipt");
    }
    if (isFullyReceived && qty !== receivedQty) {
      throw createFieldError(`${path}.pricedQty`, "fixed_by_receipt");
    }
    if (qty < receivedQty) {
      throw createFieldError(`${path}.pricedQty`, "below_received", { minimum: receivedQty });
    }
  }

  const removedLot = lots.find(
    (lot) => !keptIds.has(lot.importLineId) && lot.outstandingQty < lot.qty,
  );
  if (removedLot) throw createFieldError("lines", "line_received", { name: removedLot.name });
}

/** Payments, credits and bills keep the supplier, currency and line that they were recorded for. */
export async function assertAmountsPreserved(
  ctx: Context,
  edit: ImportEdit,
  lots: readonly Lot[],
): Promise<void> {
  const current = await ctx.db
    .selectFrom("imports")
    .select(["supplierId", "currency"])
    .where("id", "=", edit.id)
    .executeTakeFirstOrThrow();
  const payments = await ctx.db
    .selectFrom("supplierPayments")
    .select("id")
    .where("importId", "=", edit.id)
    .execute();
  const credits = await ctx.db
    .selectFrom("supplierCredits")
    .select(["importLineId", "amount"])
    .where("importId", "=", edit.id)
    .execute();
  const bills = await ctx.db
    .selectFrom("costEntries")
    .select("importLineId")
    .where("importId", "=", edit.id)
    .execute();

  const changedField = (["supplierId", "currency"] as const).find(
    (field) => edit[field] !== current[field],
  );
  if (changedField && payments.length + credits.length > 0) {
    throw createFieldError(changedField, "fixed_by_payment");
  }
  if (computeImportTotal(edit).lt(sumDecimals(credits.map((credit) => credit.amount)))) {
    throw createFieldError("charges", "negative_total");
  }

  const keptIds = new Set(edit.lines.map((line) => line.id));
  const citedIds = new Set([...credits, ...bills].map((entry) => entry.importLineId));
  const removedLot = lots.find(
    (lot) => !keptIds.has(lot.importLineId) && citedIds.has(lot.importLineId),
  );
  if (removedLot) throw createFieldError("lines", "line_has_costs", { name: removedLot.name });
}

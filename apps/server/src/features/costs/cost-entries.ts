import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import { toDecimal } from "@iom/core/money/decimal";
import type { BillScope } from "@iom/core/rules/cost-sharing";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import type { CostEntries } from "../../db/schema.generated";
import { assertNotMatched } from "../bank/matched-records";
import { checkBill } from "./check-bill";
import { lockCosts } from "./cost-lock";
import { revalueReceipts } from "./value-receipts";

async function getEditableEntry(ctx: Context, id: string): Promise<Selectable<CostEntries>> {
  const entry = await ctx.db
    .selectFrom("costEntries")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  if (entry.supplierPaymentId) throw new AppError("fee_belongs_to_payment");
  return entry;
}

async function assertEntryNotMatched(ctx: Context, id: string): Promise<void> {
  await assertNotMatched(ctx, "costEntryId", id);
  await assertNotMatched(ctx, "feeEntryId", id);
}

/** Whether an edit keeps what a bank match relies on. Its sharing, VAT and file may change. */
function keepsPaidFigures(
  entry: Selectable<CostEntries>,
  changes: InputOf<"updateCostEntry">,
): boolean {
  return (
    changes.currency === entry.currency &&
    changes.isEstimate === entry.isEstimate &&
    toDecimal(changes.amount).eq(entry.amount) &&
    toDecimal(changes.fxRate ?? 0).eq(entry.fxRate ?? 0)
  );
}

/** Fails if a colleague has replaced the estimate meanwhile, so that the bill is not counted twice. */
function deleteEstimate(ctx: Context, id: string): Promise<BillScope> {
  return ctx.db
    .deleteFrom("costEntries")
    .where((eb) => eb.and({ id, isEstimate: true }))
    .returningAll()
    .executeTakeFirstOrThrow(() => new AppError("version_conflict"));
}

export function revalueBills(ctx: Context, bills: readonly BillScope[]): Promise<void> {
  return revalueReceipts(ctx, {
    containerIds: listUnique(bills.map((bill) => bill.containerId)),
    importIds: listUnique(bills.map((bill) => bill.importId)),
  });
}

export async function createCostEntry(
  ctx: Context,
  { replacesId, ...entry }: InputOf<"createCostEntry">,
): Promise<Saved> {
  await lockCosts(ctx);
  const { vatAmount } = await checkBill(ctx, entry);
  const replacedEntries = replacesId ? [await deleteEstimate(ctx, replacesId)] : [];
  const saved = await insertRecord(ctx, "costEntries", { ...entry, vatAmount });
  await revalueBills(ctx, [entry, ...replacedEntries]);
  return saved;
}

export async function updateCostEntry(
  ctx: Context,
  changes: InputOf<"updateCostEntry">,
): Promise<Saved> {
  await lockCosts(ctx);
  const formerEntry = await getEditableEntry(ctx, changes.id);
  if (!keepsPaidFigures(formerEntry, changes)) await assertEntryNotMatched(ctx, changes.id);
  const entry = { ...changes, containerId: formerEntry.containerId };
  const { vatAmount } = await checkBill(ctx, entry);
  const saved = await updateVersioned(ctx, "costEntries", { ...entry, vatAmount });
  await revalueBills(ctx, [entry, formerEntry]);
  return saved;
}

export async function deleteCostEntry(ctx: Context, id: string): Promise<Saved> {
  await lockCosts(ctx);
  const entry = await getEditableEntry(ctx, id);
  await assertEntryNotMatched(ctx, id);
  await ctx.db.deleteFrom("costEntries").where("id", "=", id).execute();
  await revalueBills(ctx, [entry]);
  return { id };
}

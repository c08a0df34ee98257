import type { InputOf } from "@iom/core/contract/api";
import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import { AppError, createFieldError } from "@iom/core/errors";
import {
  listFieldPermissions,
  SPREADSHEET_FIELDS,
  SPREADSHEETS,
  type SpreadsheetKind,
} from "@iom/core/spreadsheets";
import { sql } from "kysely";
import { assertPermissions, type Context } from "../../context";
import { acquireLock } from "../../db/advisory-lock";
import { iterateInTimeSlices } from "../../time-slices";
import type { Importer, ImportPlan } from "./importer";
import { invoiceImporter } from "./invoice-importer";
import { priceImporter } from "./price-importer";
import { productImporter } from "./product-importer";
import { RowLog } from "./row-log";
import { storeImporter } from "./store-importer";
import { supplierImporter } from "./supplier-importer";

type Input = InputOf<"importSpreadsheet">;

const IMPORTERS: Record<SpreadsheetKind, Importer> = {
  products: productImporter,
  suppliers: supplierImporter,
  stores: storeImporter,
  prices: priceImporter,
  invoices: invoiceImporter,
};

/** A dry run is checked too, because "unchanged" would confirm a guess at a hidden figure. */
async function assertWritableFields(ctx: Context, { kind, rows }: Input): Promise<void> {
  const { permissions, fields } = SPREADSHEETS[kind];
  assertPermissions(ctx.actor, permissions);
  for await (const field of iterateInTimeSlices(SPREADSHEET_FIELDS)) {
    const index = rows.findIndex((row) => field in row.values);
    if (index === -1) continue;
    if (!fields.includes(field)) throw createFieldError(`rows.${index}.values.${field}`, "invalid");
    assertPermissions(ctx.actor, listFieldPermissions(field));
  }
}

/** Beside amounts, a currency column is read only so that another currency is refused. */
function checkCurrencies(ctx: Context, rows: Input["rows"], log: RowLog): void {
  const { baseCurrency } = ctx.company;
  for (const row of rows) {
    const { currency = baseCurrency } = row.values;
    if (currency !== baseCurrency) log.addError(row, "currency", "foreign_currency");
  }
}

async function planImport(
  ctx: Context,
  { kind, rows }: Input,
): Promise<Pick<ImportPlan, "applyChanges"> & { report: SpreadsheetReport }> {
  const log = new RowLog();
  if (kind !== "suppliers") checkCurrencies(ctx, rows, log);
  const { applyChanges, ...totals } = await IMPORTERS[kind].planRows(ctx, rows, log);
  const defaults = { openingStock: null, amountDue: null, newPriceListNames: [] };
  return { applyChanges, report: { ...log.summarizeRows(), ...defaults, ...totals } };
}

export async function checkSpreadsheet(ctx: Context, input: Input): Promise<SpreadsheetReport> {
  await assertWritableFields(ctx, input);
  return (await planImport(ctx, input)).report;
}

export async function importSpreadsheet(ctx: Context, input: Input): Promise<SpreadsheetReport> {
  await assertWritableFields(ctx, input);
  // Names have no unique index, so two imports at once could each create the same store.
  await acquireLock(ctx.db, `spreadsheet-imports:${ctx.company.id}`);
  await IMPORTERS[input.kind].lockRecords(ctx);

  const { report, applyChanges } = await planImport(ctx, input);
  if (report.errorCount > 0) throw new AppError("spreadsheet_has_errors");
  // At the default, the rows and their audit entries spill to temporary files.
  await sql`set local work_mem = '64MB'`.execute(ctx.db);
  await applyChanges();
  return report;
}

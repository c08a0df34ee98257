import { sumIntegers } from "@iom/core/collections";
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
import { reportProgress } from "./progress";
import { RowLog } from "./row-log";
import { storeImporter } from "./store-importer";
import { supplierImporter } from "./supplier-importer";
import type { WriteStep } from "./write-steps";

type Input = InputOf<"importSpreadsheet">;

/** The part of an import's time that checking its rows takes, roughly. */
const PLANNING_SHARE = 0.25;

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
  progressShare: number,
): Promise<Pick<ImportPlan, "steps"> & { report: SpreadsheetReport }> {
  const log = new RowLog((count) => reportProgress(ctx, (progressShare * count) / rows.length));
  if (kind !== "suppliers") checkCurrencies(ctx, rows, log);
  const { steps, ...totals } = await IMPORTERS[kind].planRows(ctx, rows, log);
  const defaults = { openingStock: null, amountDue: null, newPriceListNames: [] };
  return { steps, report: { ...log.summarizeRows(), ...defaults, ...totals } };
}

async function runSteps(ctx: Context, steps: readonly WriteStep[]): Promise<void> {
  const totalCount = sumIntegers(steps.map(({ rowCount }) => rowCount));
  let writtenCount = 0;
  for (const step of steps.filter(({ rowCount }) => rowCount > 0)) {
    await reportProgress(ctx, PLANNING_SHARE + ((1 - PLANNING_SHARE) * writtenCount) / totalCount);
    await step.writeRows();
    writtenCount += step.rowCount;
  }
}

export async function checkSpreadsheet(ctx: Context, input: Input): Promise<SpreadsheetReport> {
  await assertWritableFields(ctx, input);
  return (await planImport(ctx, input, 1)).report;
}

export async function importSpreadsheet(ctx: Context, input: Input): Promise<SpreadsheetReport> {
  await assertWritableFields(ctx, input);
  // Names have no unique index, so two imports at once could each create the same store.
  await acquireLock(ctx.db, `spreadsheet-imports:${ctx.company.id}`);
  await IMPORTERS[input.kind].lockRecords(ctx);

  const { report, steps } = await planImport(ctx, input, PLANNING_SHARE);
  if (report.errorCount > 0) throw new AppError("spreadsheet_has_errors");
  // At the default, updated rows and their audit entries spill to temporary files.
  await sql`set local work_mem = '64MB'`.execute(ctx.db);
  await runSteps(ctx, steps);
  return report;
}

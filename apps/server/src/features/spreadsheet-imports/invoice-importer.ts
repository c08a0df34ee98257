import { randomUUID } from "node:crypto";
import { toMoneyString } from "@iom/core/money/currency";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { findCounter } from "@iom/core/rules/number-series";
import { computeDueDate } from "@iom/core/rules/payment-terms";
import type { SpreadsheetRow } from "@iom/core/spreadsheets";
import { sql, type NotNull } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { RowChanges } from "../../db/records";
import { iterateInTimeSlices, mapInTimeSlices, sumInTimeSlices } from "../../time-slices";
import {
  listFixedSeries,
  lockCarriedInvoices,
  saveCarriedInvoices,
  type CarriedInvoice,
} from "../sales/carried-invoices";
import type { Importer, ImportPlan } from "./importer";
import { parseInvoiceRows, type InvoiceRow } from "./invoice-rows";
import { removeLeadingZeros } from "./leading-zeros";
import { mergeValues } from "./merge-values";
import { createUniqueCheck } from "./parse-rows";
import type { RowLog } from "./row-log";
import { listChangeSteps } from "./write-steps";

interface StoredDoc extends CarriedInvoice {
  isCarriedOver: boolean;
  paidTotal: DecimalString;
  balance: DecimalString;
}

function toNumberKey({ number }: { number: string }): string {
  return removeLeadingZeros(number.toLowerCase());
}

/** The sales documents of any kind that have the rows' numbers, by number key. */
async function loadDocs(
  ctx: Context,
  rows: readonly InvoiceRow[],
): Promise<Map<string, StoredDoc>> {
  const numberKeys = await mapInTimeSlices(rows, toNumberKey);
  const docs = await ctx.db
    .selectFrom("salesDocs")
    .select(["id", "number", "storeId", "issuedOn", "dueOn", "total"])
    .select(["isCarriedOver", "paidTotal", "balance"])
    .where((eb) =>
      eb("isCarriedOver", "=", true).or(
        sql<string>`ltrim(search_text, '0')`,
        "=",
        anyOf(numberKeys),
      ),
    )
    .$narrowType<{ number: NotNull; issuedOn: NotNull; dueOn: NotNull }>()
    .execute();
  return new Map(docs.map((doc) => [toNumberKey(doc), doc]));
}

function buildInvoice({ number, store, issuedOn, dueOn, amountDue }: InvoiceRow): CarriedInvoice {
  return {
    id: randomUUID(),
    number,
    storeId: store.id,
    issuedOn,
    dueOn: dueOn ?? computeDueDate(issuedOn, store),
    total: amountDue,
  };
}

/** The invoice as `row` changes it. Null if it does not, or may not. */
function planUpdate(row: InvoiceRow, stored: StoredDoc, log: RowLog): CarriedInvoice | null {
  const { isCarriedOver, paidTotal, balance, ...invoice } = stored;
  if (!isCarriedOver) {
    log.addError(row, "number", "already_used");
    return null;
  }

  // A newer export has already deducted the payments that were recorded here too.
  const isSameAmount = [invoice.total, balance].some((due) => toDecimal(due).eq(row.amountDue));
  const { merged, changedKeys } = mergeValues(invoice, {
    storeId: row.store.id,
    issuedOn: row.issuedOn,
    dueOn: row.dueOn,
    total: isSameAmount ? undefined : row.amountDue,
  });
  if (!toDecimal(paidTotal).eq(0)) {
    if (merged.storeId !== invoice.storeId) log.addError(row, "store", "already_paid");
    if (!isSameAmount) log.addError(row, row.amountField, "already_paid");
  }

  const fields = {
    storeId: "store",
    issuedOn: "issuedOn",
    dueOn: "dueOn",
    total: row.amountField,
  } as const;
  log.addExistingRow(
    row,
    changedKeys.map((key) => fields[key]),
  );
  return changedKeys.length > 0 ? merged : null;
}

async function planRows(
  ctx: Context,
  spreadsheetRows: readonly SpreadsheetRow[],
  log: RowLog,
): Promise<ImportPlan> {
  const rows = await parseInvoiceRows(ctx, spreadsheetRows, log);
  const docs = await loadDocs(ctx, rows);
  const fixedSeries = await listFixedSeries(ctx);
  const isUnique = createUniqueCheck("number", log);
  const changes: RowChanges<CarriedInvoice> = { created: [], updated: [] };

  for await (const row of iterateInTimeSlices(rows)) {
    if (!isUnique(row, toNumberKey(row))) continue;
    const stored = docs.get(toNumberKey(row));
    if (stored) {
      const updated = planUpdate(row, stored, log);
      if (updated) changes.updated.push(updated);
    } else if (toDecimal(row.amountDue).eq(0)) {
      log.addWarning(row, "number", "nothing_due");
    } else if (fixedSeries.some((series) => findCounter(series, row.number) > series.lastNumber)) {
      log.addError(row, "number", "number_reserved");
    } else {
      changes.created.push(buildInvoice(row));
      log.addCreatedRow();
    }
  }

  const totalDue = await sumInTimeSlices(rows.map((row) => row.amountDue));
  return {
    amountDue: toMoneyString(totalDue, ctx.company.baseCurrency),
    steps: listChangeSteps(changes, (batch) => saveCarriedInvoices(ctx, batch)),
  };
}

export const invoiceImporter: Importer = { lockRecords: lockCarriedInvoices, planRows };

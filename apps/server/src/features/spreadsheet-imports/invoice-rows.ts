import { CalendarDateInput, Code, Name, SignedAmount } from "@iom/core/contract/fields";
import type { CalendarDate } from "@iom/core/dates";
import { getMinorUnitDigits, roundMoney, toMoneyString } from "@iom/core/money/currency";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { SpreadsheetRow } from "@iom/core/spreadsheets";
import { z } from "zod";
import type { Context } from "../../context";
import type { StoreRow } from "../stores/save-store";
import { parseRows, requireFields } from "./parse-rows";
import { preferActive } from "./prefer-active";
import type { NumberedRow, RowLog } from "./row-log";
import { createStoreSearch, loadStores } from "./store-index";

const InvoiceValues = z.object({
  number: Code,
  store: Name,
  city: Name.optional(),
  issuedOn: CalendarDateInput,
  dueOn: CalendarDateInput.optional(),
  amountDue: SignedAmount.optional(),
  total: SignedAmount.optional(),
  paidAmount: SignedAmount.optional(),
});

type Row = z.output<typeof InvoiceValues> & NumberedRow;

export interface InvoiceRow extends NumberedRow {
  number: string;
  store: StoreRow;
  issuedOn: CalendarDate;
  dueOn?: CalendarDate;
  amountDue: DecimalString;
  /** The column that `amountDue` comes from. */
  amountField: "amountDue" | "total";
}

/** The valid rows, each with its store and what is still due on it. */
export async function parseInvoiceRows(
  ctx: Context,
  rows: readonly SpreadsheetRow[],
  log: RowLog,
): Promise<InvoiceRow[]> {
  const currency = ctx.company.baseCurrency;
  const stores = await loadStores(ctx);
  const findByName = await createStoreSearch(stores, "name");
  const findByLegalName = await createStoreSearch(stores, "legalName");
  // Decided for the whole file: a blank amount due must not fall back to the invoice's total.
  const amountField = rows.some((row) => "amountDue" in row.values) ? "amountDue" : "total";

  function findStore(row: Row): StoreRow | undefined {
    const namesakes = findByName(row.store, row.city);
    const matches = preferActive(
      namesakes.length > 0 ? namesakes : findByLegalName(row.store, row.city),
    );
    if (matches.length === 1) return matches[0];
    log.addError(row, "store", matches.length === 0 ? "unknown_store" : "ambiguous_store");
    return undefined;
  }

  function computeAmountDue(row: Row): DecimalString | undefined {
    if (!requireFields(row, [amountField], log)) return undefined;
    const total = toDecimal(row[amountField]);
    // Files print what was paid with either sign. It always brings the total towards zero.
    const paid = toDecimal(amountField === "total" ? (row.paidAmount ?? 0) : 0).abs();
    const amount = total.lt(0) ? total.plus(paid) : total.minus(paid);
    if (roundMoney(amount, currency).eq(amount)) return toMoneyString(amount, currency);
    log.addError(row, amountField, "too_many_decimals", { maximum: getMinorUnitDigits(currency) });
    return undefined;
  }

  const invoices: InvoiceRow[] = [];
  for await (const row of parseRows(InvoiceValues, rows, log)) {
    const { rowNumber, number, issuedOn, dueOn } = row;
    if (issuedOn > ctx.today) log.addError(row, "issuedOn", "date_in_future");
    if (dueOn !== undefined && dueOn < issuedOn) log.addError(row, "dueOn", "due_before_issue");
    const store = findStore(row);
    const amountDue = computeAmountDue(row);
    if (store === undefined || amountDue === undefined) continue;
    invoices.push({ rowNumber, number, store, issuedOn, dueOn, amountDue, amountField });
  }
  return invoices;
}

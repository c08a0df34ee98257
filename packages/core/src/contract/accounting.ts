import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { LEDGER_ACCOUNT_NAMES } from "../rules/ledger-accounts";
import { VAT_TREATMENTS } from "../rules/sales-totals";
import { defineEndpoints } from "./endpoint";
import { STREAMED_DOWNLOAD, TableOptions } from "./exports";
import { toIssue } from "./field-errors";
import { CalendarDateInput, DecimalText, Id } from "./fields";
import { restricted } from "./restricted";

/** Both dates are included. */
export const Period = z
  .object({ from: CalendarDateInput, to: CalendarDateInput })
  .refine(({ from, to }) => from <= to, { ...toIssue("invalid_date"), path: ["to"] });
export type Period = z.output<typeof Period>;

/** Invoices less credit notes. */
const VatTotal = z.object({
  vatTreatment: z.enum(VAT_TREATMENTS),
  vatPct: DecimalText,
  net: DecimalText,
  vat: DecimalText,
});
export type VatTotal = z.output<typeof VatTotal>;

/** Summed from the documents' own totals, as a check on the totals by rate. */
const DocumentTotals = z.object({
  invoiceCount: z.int(),
  creditNoteCount: z.int(),
  net: DecimalText,
  vat: DecimalText,
});
export type DocumentTotals = z.output<typeof DocumentTotals>;

const AccountTotal = z.object({
  account: z.enum(LEDGER_ACCOUNT_NAMES),
  debit: DecimalText,
  credit: DecimalText,
});
export type AccountTotal = z.output<typeof AccountTotal>;

const StockSummary = z.object({
  /** Without the products whose cost is missing. */
  value: DecimalText,
  missingCostCount: z.int(),
  /** The first of them, by name. */
  missingCostProducts: z.array(z.object({ id: Id, sku: z.string(), name: z.string() })),
});
export type StockSummary = z.output<typeof StockSummary>;

const AccountingSummary = z.object({
  documents: DocumentTotals,
  vatTotals: z.array(VatTotal),
  accountTotals: z.array(AccountTotal),
  /** At the end of the period. */
  stock: restricted(LANDED_COST_RIGHTS, StockSummary),
});
export type AccountingSummary = z.output<typeof AccountingSummary>;

export const accountingEndpoints = defineEndpoints({
  getAccountingSummary: {
    summary: "Get the totals of a period's journal, VAT, documents and closing stock.",
    method: "GET",
    path: "/api/accounting",
    access: ["cash"],
    input: Period,
    output: AccountingSummary,
  },
  exportJournal: {
    ...STREAMED_DOWNLOAD,
    summary: "Download a period's sales and payments journal, in the 18 columns of the FEC.",
    path: "/api/accounting/journal",
    access: ["cash"],
    input: Period,
  },
  exportVat: {
    ...STREAMED_DOWNLOAD,
    summary: "Download a period's sales and VAT by rate.",
    path: "/api/accounting/vat",
    access: ["cash"],
    input: Period.safeExtend(TableOptions.shape),
  },
  exportStockValue: {
    ...STREAMED_DOWNLOAD,
    summary: "Download each product's stock and value at the end of a day.",
    path: "/api/accounting/stock",
    access: LANDED_COST_RIGHTS,
    input: TableOptions.extend({ date: CalendarDateInput }),
  },
  exportInvoiceArchive: {
    ...STREAMED_DOWNLOAD,
    summary: "Download a period's invoices and credit notes as a ZIP archive of Factur-X PDFs.",
    path: "/api/accounting/invoices",
    access: ["cash"],
    input: Period.safeExtend({ language: TableOptions.shape.language }),
  },
});

import { z } from "zod";
import { SALES_DOC_STATUSES } from "../lifecycles/sales-lifecycle";
import { LIMITS } from "../limits";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ById,
  DateText,
  DecimalText,
  Id,
  LongText,
  optional,
  Percent,
  Quantity,
  Saved,
  UnitPrice,
  Version,
} from "./fields";
import { definePage, PageQuery } from "./paging";
import { restricted } from "./restricted";

export const SalesLineInput = z.object({
  productId: Id,
  qty: Quantity,
  unitPrice: UnitPrice,
  discountPct: optional(Percent),
});

export const InvoiceFields = z.object({
  storeId: Id,
  notes: optional(LongText),
  lines: z.array(SalesLineInput).min(1).max(LIMITS.documentLineCount),
});

/** With `shouldIssue`, saving and issuing succeed or fail together. */
const InvoiceInput = InvoiceFields.extend({ id: Id, shouldIssue: z.boolean().default(false) });

/** Null until the document is issued. */
const Margin = restricted(
  LANDED_COST_RIGHTS,
  z
    .object({
      amount: DecimalText.nullable(),
      pct: DecimalText.nullable(),
      missingCostCount: z.int(),
    })
    .nullable(),
);

export const SalesLine = z.object({
  id: Id,
  productId: Id.nullable(),
  sku: z.string().nullable(),
  description: z.string(),
  qty: z.int(),
  unitsPerCarton: z.int().nullable(),
  unitPrice: DecimalText,
  discountPct: DecimalText.nullable(),
  vatPct: DecimalText,
  net: DecimalText,
  /** The product's stock now. */
  onHand: z.int().nullable(),
  margin: Margin,
});
export type SalesLine = z.output<typeof SalesLine>;

export const InvoiceSummary = z.object({
  id: Id,
  number: z.string().nullable(),
  status: z.enum(SALES_DOC_STATUSES),
  storeId: Id,
  storeName: z.string(),
  issuedOn: DateText.nullable(),
  dueOn: DateText.nullable(),
  netTotal: DecimalText,
  total: DecimalText,
});
export type InvoiceSummary = z.output<typeof InvoiceSummary>;

export const Invoice = InvoiceSummary.extend({
  version: Version,
  notes: z.string().nullable(),
  lines: z.array(SalesLine),
  margin: Margin,
  marginAtIssue: Margin,
});
export type Invoice = z.output<typeof Invoice>;

export const salesEndpoints = defineEndpoints({
  listInvoices: {
    summary: "List invoices, the latest first by default.",
    method: "GET",
    path: "/api/invoices",
    access: ANY_MEMBER,
    input: PageQuery.extend({
      filter: z.enum(["all", "draft", "unpaid"]).default("all"),
      storeId: optional(Id),
      sort: z.enum(["latest", "storeName", "issuedOn", "dueOn", "total"]).default("latest"),
    }),
    output: definePage(InvoiceSummary),
  },
  getInvoice: {
    summary: "Get an invoice with its lines, its margin at issue and its margin now.",
    method: "GET",
    path: "/api/invoices/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Invoice,
  },
  createInvoice: {
    summary: "Create a draft invoice, and optionally issue it.",
    method: "POST",
    path: "/api/invoices",
    access: ["sell"],
    input: InvoiceInput,
    output: Saved,
  },
  updateInvoice: {
    summary: "Change a draft invoice, and optionally issue it.",
    method: "PUT",
    path: "/api/invoices/:id",
    access: ["sell"],
    input: InvoiceInput.extend({ version: Version }),
    output: Saved,
  },
  issueInvoice: {
    summary: "Issue a draft: move its stock, number it and freeze it.",
    method: "POST",
    path: "/api/invoices/:id/issue",
    access: ["sell"],
    isOnlineOnly: true,
    input: ById,
    output: Saved,
  },
  voidInvoice: {
    summary: "Discard a draft invoice.",
    method: "POST",
    path: "/api/invoices/:id/void",
    access: ["sell"],
    input: ById,
    output: Saved,
  },
});

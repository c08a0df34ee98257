import { z } from "zod";
import { SALES_DOC_KINDS } from "../lifecycles/sales-lifecycle";
import { LIMITS } from "../limits";
import { toDecimal } from "../money/decimal";
import { CREDIT_REASONS } from "../rules/credit-notes";
import { parseNextNumber } from "../rules/number-series";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import {
  ById,
  CalendarDateInput,
  Email,
  Id,
  LongText,
  Name,
  NoOutput,
  optional,
  Percent,
  Quantity,
  QuantityOrZero,
  Saved,
  UnitPrice,
  Version,
} from "./fields";
import { Download } from "./files";
import { definePage, PageQuery } from "./paging";
import { Creditable, SalesDoc, SalesDocSummary } from "./sales-docs";

/** A product gives its line the description and VAT rate. A line without one moves no stock. */
export const SalesLineInput = z
  .object({
    productId: optional(Id),
    description: optional(Name),
    qty: Quantity,
    unitPrice: UnitPrice,
    discountPct: optional(Percent),
    /** Null uses the company's default rate. */
    vatPct: optional(Percent),
  })
  .refine((line) => line.productId !== null || line.description !== null, {
    ...toIssue("required"),
    path: ["description"],
  });
export type SalesLineInput = z.output<typeof SalesLineInput>;

export const SalesDocFields = z.object({
  storeId: Id,
  /** Null counts from the day of issue: the store's payment term, or a quote's usual validity. */
  dueOn: optional(CalendarDateInput),
  notes: optional(LongText),
  lines: z.array(SalesLineInput).min(1).max(LIMITS.documentLineCount),
});
export type SalesDocFields = z.output<typeof SalesDocFields>;

export const QUOTE_VALIDITY_DAYS = 30;

/** An entry of `params.reservations` in a `stock_reserved` error: one product of one order. */
export const TakenReservation = z.object({
  storeOrderId: Id,
  orderNumber: z.string(),
  storeName: z.string(),
  deliveryDate: z.iso.date().optional(),
  /** The product's name. */
  name: z.string(),
  reserved: z.int(),
  taken: z.int(),
  /** The units of the product that no order had reserved. */
  available: z.int(),
});
export type TakenReservation = z.infer<typeof TakenReservation>;

/** Without it, an invoice that needs units reserved for an order fails with `stock_reserved`. */
const TakesReservedStock = z.boolean().default(false);

const DraftInput = SalesDocFields.extend({
  id: Id,
  /** Saving and issuing then succeed or fail together. */
  shouldIssue: z.boolean().default(false),
  takesReservedStock: TakesReservedStock,
});

export const CreditLineInput = z
  .object({
    invoiceLineId: Id,
    /** Zero leaves the line out. */
    qty: QuantityOrZero,
    reason: z.enum(CREDIT_REASONS).default("returned"),
    /** For `price_only`: what comes off each unit, before VAT. */
    unitReduction: optional(UnitPrice),
  })
  .refine(
    (line) =>
      line.qty === 0 || line.reason !== "price_only" || toDecimal(line.unitReduction ?? 0).gt(0),
    {
      ...toIssue("not_positive"),
      path: ["unitReduction"],
    },
  );
export type CreditLineInput = z.output<typeof CreditLineInput>;

export const CreditNoteFields = z.object({
  notes: optional(LongText),
  lines: z
    .array(CreditLineInput)
    .max(LIMITS.documentLineCount)
    .refine((lines) => lines.some((line) => line.qty > 0), toIssue("no_quantity")),
});

export const SalesMailFields = z.object({ to: Email, message: optional(LongText) });

const NextNumber = z
  .string()
  .trim()
  .max(LIMITS.documentNumberLength, { abort: true })
  .refine(
    (number) => /^[\w./-]+$/.test(number) && parseNextNumber(number).lastNumber >= 0,
    toIssue("invalid_next_number"),
  );

export const salesEndpoints = defineEndpoints({
  listSalesDocs: {
    summary: "List quotes, invoices or credit notes. The unpaid and overdue filters need `cash`.",
    method: "GET",
    path: "/api/sales-docs",
    access: ANY_MEMBER,
    input: PageQuery.extend({
      kind: z.enum(SALES_DOC_KINDS).default("invoice"),
      filter: z.enum(["all", "draft", "sent", "accepted", "unpaid", "overdue"]).default("all"),
      storeId: optional(Id),
      sort: z.enum(["latest", "storeName", "issuedOn", "dueOn", "total"]).default("latest"),
    }),
    output: definePage(SalesDocSummary),
  },
  getSalesDoc: {
    summary: "Get a sales document with its lines, its margin at issue and its margin now.",
    method: "GET",
    path: "/api/sales-docs/:id",
    access: ANY_MEMBER,
    input: ById,
    output: SalesDoc,
  },
  createSalesDoc: {
    summary: "Create a draft quote or invoice, and optionally issue it.",
    method: "POST",
    path: "/api/sales-docs",
    access: ["sell"],
    input: DraftInput.extend({ kind: z.enum(["quote", "invoice"]).default("invoice") }),
    output: Saved,
  },
  updateSalesDoc: {
    summary: "Change a draft, and optionally issue it.",
    method: "PUT",
    path: "/api/sales-docs/:id",
    access: ["sell"],
    input: DraftInput.extend({ version: Version }),
    output: Saved,
  },
  issueSalesDoc: {
    summary: "Issue a draft: number it, freeze it and, for an invoice, move its stock.",
    method: "POST",
    path: "/api/sales-docs/:id/issue",
    access: ["sell"],
    isOnlineOnly: true,
    input: ById.extend({ takesReservedStock: TakesReservedStock }),
    output: Saved,
  },
  voidSalesDoc: {
    summary: "Discard a draft, or mark a quote as declined.",
    method: "POST",
    path: "/api/sales-docs/:id/void",
    access: ["sell"],
    input: ById,
    output: Saved,
  },
  acceptQuote: {
    summary: "Mark a quote as accepted.",
    method: "POST",
    path: "/api/sales-docs/:id/accept",
    access: ["sell"],
    input: ById,
    output: Saved,
  },
  convertQuote: {
    summary: "Make a draft invoice from a quote, once, at the quote's prices.",
    method: "POST",
    path: "/api/sales-docs/:quoteId/invoice",
    access: ["sell"],
    isOnlineOnly: true,
    input: z.object({ id: Id, quoteId: Id }),
    output: Saved,
  },
  setNextInvoiceNumber: {
    summary:
      "Set the next invoice's number, with its prefix and zeros. " +
      "Once an invoice has been issued, it can only start a new series at 1.",
    method: "PUT",
    path: "/api/next-invoice-number",
    access: ["owner"],
    isOnlineOnly: true,
    input: z.object({ nextNumber: NextNumber }),
    output: NoOutput,
  },
  getCreditable: {
    summary: "Get what is left to credit on an invoice.",
    method: "GET",
    path: "/api/sales-docs/:id/creditable",
    access: ["sell"],
    input: ById,
    output: Creditable,
  },
  issueCreditNote: {
    summary: "Issue a credit note on lines of an invoice, and restock the returned ones.",
    method: "POST",
    path: "/api/sales-docs/:invoiceId/credit-notes",
    access: ["sell"],
    isOnlineOnly: true,
    input: CreditNoteFields.extend({ id: Id, invoiceId: Id }),
    output: Saved,
  },
  downloadSalesDoc: {
    summary: "Download an issued document as a PDF. Invoices and credit notes are Factur-X.",
    method: "GET",
    path: "/api/sales-docs/:id/pdf",
    access: ANY_MEMBER,
    input: ById,
    output: Download,
  },
  sendSalesDoc: {
    summary: "Email an issued document's PDF, in the store's language.",
    method: "POST",
    path: "/api/sales-docs/:id/emails",
    access: ["sell"],
    input: SalesMailFields.extend({ id: Id }),
    output: Saved,
  },
});

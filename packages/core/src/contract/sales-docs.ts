import { z } from "zod";
import { SALES_DOC_KINDS, SALES_DOC_STATUSES } from "../lifecycles/sales-lifecycle";
import { LANDED_COST_RIGHTS } from "../permissions";
import { CREDIT_REASONS } from "../rules/credit-notes";
import { PAYMENT_STATUSES } from "../rules/receivables";
import { VAT_TREATMENTS } from "../rules/sales-totals";
import { DateText, DecimalText, Id, Version } from "./fields";
import { restricted } from "./restricted";

/** Null on drafts, converted quotes and lines without stock. A quote's is at today's cost. */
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

export const VatGroups = z.array(
  z.object({ vatPct: DecimalText, net: DecimalText, vat: DecimalText }),
);

const Settlement = z.object({
  status: z.enum(PAYMENT_STATUSES),
  creditedTotal: DecimalText,
  paidTotal: DecimalText,
  /** Negative when a refund is due. */
  balance: DecimalText,
  remindedOn: DateText.nullable(),
});
export type Settlement = z.output<typeof Settlement>;

const PricedLine = z.object({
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
});

export const SalesLine = PricedLine.extend({
  creditReason: z.enum(CREDIT_REASONS).nullable(),
  /** The product's stock now. */
  onHand: z.int().nullable(),
  margin: Margin,
});
export type SalesLine = z.output<typeof SalesLine>;

export const SalesDocSummary = z.object({
  id: Id,
  kind: z.enum(SALES_DOC_KINDS),
  number: z.string().nullable(),
  status: z.enum(SALES_DOC_STATUSES),
  storeId: Id,
  storeName: z.string(),
  issuedOn: DateText.nullable(),
  dueOn: DateText.nullable(),
  netTotal: DecimalText,
  total: DecimalText,
  /** True for a quote that has an invoice. */
  isConverted: z.boolean(),
  /** Issued by the previous software: it has no lines, and its total is what was still due. */
  isCarriedOver: z.boolean(),
  /** Null on all but issued invoices. */
  settlement: restricted(["cash"], Settlement.nullable()),
});
export type SalesDocSummary = z.output<typeof SalesDocSummary>;

export const SalesDoc = SalesDocSummary.extend({
  version: Version,
  vatTreatment: z.enum(VAT_TREATMENTS),
  vatGroups: VatGroups,
  vatTotal: DecimalText,
  notes: z.string().nullable(),
  emailedOn: DateText.nullable(),
  /** Where the store takes its invoices now. */
  storeEmail: z.string().nullable(),
  lines: z.array(SalesLine),
  margin: Margin,
  marginAtIssue: Margin,
  /** The document that this one came from, and those that came from it. */
  relatedDocs: z.array(SalesDocSummary),
});
export type SalesDoc = z.output<typeof SalesDoc>;

/** An issued invoice, with what its credit notes have left of it. */
export const Creditable = SalesDoc.pick({ id: true, number: true, vatTreatment: true }).extend({
  issuedTo: z.string().nullable(),
  lines: z.array(
    PricedLine.extend({
      remainingQty: z.int(),
      remainingNet: DecimalText,
      hasPriceCredit: z.boolean(),
    }),
  ),
  remainingVatGroups: VatGroups,
});
export type Creditable = z.output<typeof Creditable>;

import { z } from "zod";
import { LIMITS } from "../limits";
import { AGE_BANDS } from "../rules/receivables";
import { defineEndpoints } from "./endpoint";
import {
  ById,
  CalendarDateInput,
  DateText,
  DecimalText,
  Id,
  Name,
  NoInput,
  NoOutput,
  optional,
  Saved,
  SignedAmount,
} from "./fields";
import { Download } from "./files";
import { definePage, PageRange, SearchQuery } from "./paging";

export const PAYMENT_METHODS = ["transfer", "cheque", "cash", "other"] as const;

const ByStore = z.object({ storeId: Id });

/** Off by default, so that a payment that two people record at once is not counted twice. */
export const AllowsOverpayment = z.boolean().default(false);

export const PaymentFields = z.object({
  method: z.enum(PAYMENT_METHODS),
  paidOn: CalendarDateInput,
  /** Negative for a refund. The allocations must add up to it. */
  amount: SignedAmount,
  reference: optional(Name),
  /** Each is signed like its invoice's balance, and no larger. */
  allocations: z
    .array(z.object({ invoiceId: Id, amount: SignedAmount }))
    .min(1)
    .max(LIMITS.documentLineCount),
  /** Lets an allocation exceed what is due on its invoice, which then owes the store the excess. */
  allowsOverpayment: AllowsOverpayment,
});

export const Payment = z.object({
  id: Id,
  storeId: Id,
  storeName: z.string(),
  method: z.enum(PAYMENT_METHODS),
  paidOn: DateText,
  amount: DecimalText,
  reference: z.string().nullable(),
  isReversed: z.boolean(),
  /** Set on a matched payment, which cannot be reversed until that match is undone. */
  bankLineId: Id.nullable(),
  allocations: z.array(z.object({ invoiceId: Id, number: z.string(), amount: DecimalText })),
});
export type Payment = z.output<typeof Payment>;

export const OpenInvoice = z.object({
  id: Id,
  number: z.string(),
  issuedOn: DateText,
  dueOn: DateText,
  total: DecimalText,
  balance: DecimalText,
});
export type OpenInvoice = z.output<typeof OpenInvoice>;

export const StoreBalance = z.object({
  id: Id,
  name: z.string(),
  balance: DecimalText,
  overdue: DecimalText,
  /** Of the invoices that are still owed. */
  oldestDueOn: DateText.nullable(),
  remindedOn: DateText.nullable(),
});
export type StoreBalance = z.output<typeof StoreBalance>;

export const Statement = StoreBalance.extend({ openInvoices: z.array(OpenInvoice) });
export type Statement = z.output<typeof Statement>;

export const AccountEntry = z.object({
  id: Id,
  kind: z.enum(["invoice", "credit", "payment", "refund"]),
  date: DateText,
  reference: z.string().nullable(),
  /** Positive when the store owes more after it. */
  amount: DecimalText,
  balance: DecimalText,
});
export type AccountEntry = z.output<typeof AccountEntry>;

export const Receivables = z.object({
  ageBands: z.array(z.object({ band: z.enum(AGE_BANDS), count: z.int(), amount: DecimalText })),
  refundsDue: DecimalText,
});
export type Receivables = z.output<typeof Receivables>;

export const paymentEndpoints = defineEndpoints({
  listPayments: {
    summary: "List payments and refunds, the latest first.",
    method: "GET",
    path: "/api/payments",
    access: ["cash"],
    input: PageRange.extend({ invoiceId: optional(Id) }),
    output: definePage(Payment),
  },
  getPayment: {
    summary: "Get a payment with the invoices that it settles.",
    method: "GET",
    path: "/api/payments/:id",
    access: ["cash"],
    input: ById,
    output: Payment,
  },
  recordPayment: {
    summary: "Record a store's payment, or a refund to it, over its invoices.",
    method: "POST",
    path: "/api/payments",
    access: ["cash"],
    input: PaymentFields.extend({ id: Id, storeId: Id }),
    output: Saved,
  },
  reversePayment: {
    summary: "Reverse a payment, so that its invoices are due again.",
    method: "POST",
    path: "/api/payments/:id/reverse",
    access: ["cash"],
    input: ById,
    output: Saved,
  },
  getReceivables: {
    summary: "Get what stores owe, by days past the due date.",
    method: "GET",
    path: "/api/receivables",
    access: ["cash"],
    input: NoInput,
    output: Receivables,
  },
  listStoreBalances: {
    summary: "List the stores that have open invoices, the most overdue first.",
    method: "GET",
    path: "/api/receivables/stores",
    access: ["cash"],
    input: SearchQuery,
    output: definePage(StoreBalance),
  },
  getStatement: {
    summary: "Get a store's balance and its open invoices, the earliest due first.",
    method: "GET",
    path: "/api/stores/:storeId/statement",
    access: ["cash"],
    input: ByStore,
    output: Statement,
  },
  listAccountEntries: {
    summary: "List a store's invoices, credit notes and payments with a running balance.",
    method: "GET",
    path: "/api/stores/:storeId/account-entries",
    access: ["cash"],
    input: PageRange.extend({ storeId: Id }),
    output: definePage(AccountEntry),
  },
  downloadStatement: {
    summary: "Download a store's statement as a PDF.",
    method: "GET",
    path: "/api/stores/:storeId/statement/pdf",
    access: ["cash"],
    input: ByStore,
    output: Download,
  },
  sendReminder: {
    summary: "Email a store its overdue invoices, with its statement.",
    method: "POST",
    path: "/api/stores/:storeId/reminders",
    access: ["cash"],
    isOnlineOnly: true,
    input: ByStore,
    output: NoOutput,
  },
});

import { z } from "zod";
import { CHECK_METHODS, PAYEE_BASES } from "../rules/payee";
import { DRAFT_PURPOSES, DRAFT_STATUSES } from "../rules/payment-drafts";
import { defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import {
  ById,
  CurrencyCode,
  DateText,
  DecimalText,
  Id,
  Name,
  optional,
  PositiveAmount,
  Saved,
} from "./fields";
import { Download } from "./files";
import { ImportFields } from "./imports";
import { Bic, Iban } from "./legal-fields";
import { definePage, PageQuery } from "./paging";
import { PAYMENT_RIGHTS } from "./supplier-payments";

export const AcknowledgementFields = z
  .object({ checkMethod: z.enum(CHECK_METHODS), note: optional(Name) })
  .refine(({ checkMethod, note }) => checkMethod !== "other" || note !== null, {
    ...toIssue("required"),
    path: ["note"],
  });

export const PaymentDraftFields = z.object({
  purpose: z.enum(DRAFT_PURPOSES),
  /** In the import's currency. */
  amount: PositiveAmount,
});

export const TransferFileFields = z.object({
  debtorIban: Iban,
  debtorBic: optional(Bic),
  /** Required outside SEPA. */
  creditorTown: optional(Name),
  creditorStreet: optional(Name),
  /** Shared, or all paid by the debtor. SEPA always shares them. */
  chargeBearer: z.enum(["SHAR", "DEBT"]).default("SHAR"),
  format: z.enum(["pain.001.001.09", "pain.001.001.03"]).default("pain.001.001.09"),
});
export type TransferFileFields = z.output<typeof TransferFileFields>;

const PaymentDraftSummary = z.object({
  id: Id,
  importId: Id,
  importRef: z.string(),
  supplierName: z.string(),
  purpose: z.enum(DRAFT_PURPOSES),
  amount: DecimalText,
  currency: CurrencyCode,
  preparedOn: DateText,
  status: z.enum(DRAFT_STATUSES),
});

export const PaymentDraft = PaymentDraftSummary.extend({
  supplierCountry: z.string(),
  reference: z.string(),
  /** Null unless the draft is ready, so that nothing else can be copied to a bank. */
  payee: z
    .object({
      basis: z.enum(PAYEE_BASES),
      accountNumber: z.string(),
      swift: z.string().nullable(),
      beneficiary: z.string(),
    })
    .nullable(),
});
export type PaymentDraft = z.output<typeof PaymentDraft>;

export const paymentDraftEndpoints = defineEndpoints({
  acknowledgeBankDetails: {
    summary: "Vouch for an import's changed or new bank details. `bank` repeats those checked.",
    method: "POST",
    path: "/api/imports/:importId/bank-acknowledgements",
    access: ["owner"],
    isOnlineOnly: true,
    input: AcknowledgementFields.safeExtend({
      id: Id,
      importId: Id,
      bank: ImportFields.shape.bank,
    }),
    output: Saved,
  },
  listPaymentDrafts: {
    summary: "List payment drafts, the latest first.",
    method: "GET",
    path: "/api/payment-drafts",
    access: PAYMENT_RIGHTS,
    input: PageQuery.extend({
      filter: z.enum(["all", "unpaid", "paid"]).default("all"),
      importId: optional(Id),
      sort: z.enum(["latest"]).default("latest"),
    }),
    output: definePage(PaymentDraftSummary),
  },
  getPaymentDraft: {
    summary: "Get a payment draft, with its bank details only if they still pass the check.",
    method: "GET",
    path: "/api/payment-drafts/:id",
    access: PAYMENT_RIGHTS,
    input: ById,
    output: PaymentDraft,
  },
  createPaymentDraft: {
    summary: "Prepare a transfer to the import's checked account. Nothing is paid.",
    method: "POST",
    path: "/api/payment-drafts",
    access: PAYMENT_RIGHTS,
    isOnlineOnly: true,
    input: PaymentDraftFields.extend({ id: Id, importId: Id }),
    output: Saved,
  },
  downloadTransferFile: {
    summary: "Check a draft again, and get it as an ISO 20022 pain.001 file.",
    method: "POST",
    isReadOnly: true,
    path: "/api/payment-drafts/:id/file",
    access: PAYMENT_RIGHTS,
    isOnlineOnly: true,
    input: TransferFileFields.extend({ id: Id }),
    output: Download,
  },
  discardPaymentDraft: {
    summary: "Delete a payment draft.",
    method: "DELETE",
    path: "/api/payment-drafts/:id",
    access: PAYMENT_RIGHTS,
    isOnlineOnly: true,
    input: ById,
    output: Saved,
  },
});

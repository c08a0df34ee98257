import { z } from "zod";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ById,
  CalendarDateInput,
  DateText,
  DecimalText,
  Id,
  Name,
  NonNegativeAmount,
  optional,
  PositiveAmount,
  Saved,
  SignedAmount,
  Version,
} from "./fields";
import { StoredFile } from "./files";
import { restricted } from "./restricted";

/** A payment or a balance is a cash figure that also reveals the import's total. */
export const PAYMENT_RIGHTS = ["cash", "purchasePrices"] as const;

export const SupplierPaymentFields = z.object({
  paidOn: CalendarDateInput,
  /** In the import's currency. */
  amount: PositiveAmount,
  /** Base currency paid, without the fee. Until it is known, the reference rate applies. */
  baseAmount: optional(PositiveAmount),
  /** In base currency. It becomes one cost entry of the import. */
  fee: optional(NonNegativeAmount),
  proofFileKey: optional(Id),
});

/** Both amounts of a supplier's refund are negative. */
const SignedPaymentFields = SupplierPaymentFields.extend({
  amount: SignedAmount,
  baseAmount: optional(SignedAmount),
});

export const SupplierPayment = z.object({
  id: Id,
  version: Version,
  paidOn: DateText,
  amount: DecimalText,
  baseAmount: DecimalText.nullable(),
  fee: DecimalText.nullable(),
  proofFileKey: Id.nullable(),
  proofFile: StoredFile.nullable(),
  /** Set on a matched payment, which changes only with that match. */
  bankLineId: Id.nullable(),
});
export type SupplierPayment = z.output<typeof SupplierPayment>;

export const SupplierCreditFields = z.object({
  /** Null spreads the credit over the import by line value. */
  importLineId: optional(Id),
  label: Name,
  amount: PositiveAmount,
  creditedOn: CalendarDateInput,
});

export const SupplierCredit = z.object({
  id: Id,
  version: Version,
  importLineId: Id.nullable(),
  label: z.string(),
  amount: DecimalText,
  creditedOn: DateText,
});
export type SupplierCredit = z.output<typeof SupplierCredit>;

/** Amounts are in the import's currency. */
export const ImportBalance = z.object({
  deposit: restricted(["purchasePrices"], DecimalText),
  credits: restricted(["purchasePrices"], z.array(SupplierCredit)),
  payments: restricted(PAYMENT_RIGHTS, z.array(SupplierPayment)),
  depositDue: restricted(PAYMENT_RIGHTS, DecimalText),
  balance: restricted(PAYMENT_RIGHTS, DecimalText),
});
export type ImportBalance = z.output<typeof ImportBalance>;

export const supplierPaymentEndpoints = defineEndpoints({
  getImportBalance: {
    summary: "Get an import's payments and supplier credits, and what is left to pay.",
    method: "GET",
    path: "/api/imports/:id/balance",
    access: ANY_MEMBER,
    input: ById,
    output: ImportBalance,
  },
  createSupplierPayment: {
    summary:
      "Record a transfer to a supplier, or its refund as negative amounts, and revalue stock.",
    method: "POST",
    path: "/api/supplier-payments",
    access: PAYMENT_RIGHTS,
    input: SignedPaymentFields.extend({ id: Id, importId: Id }),
    output: Saved,
  },
  updateSupplierPayment: {
    summary: "Change a recorded transfer, and revalue what was already received.",
    method: "PUT",
    path: "/api/supplier-payments/:id",
    access: PAYMENT_RIGHTS,
    input: SignedPaymentFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  deleteSupplierPayment: {
    summary: "Delete a recorded transfer with its fee, and revalue what was already received.",
    method: "DELETE",
    path: "/api/supplier-payments/:id",
    access: PAYMENT_RIGHTS,
    input: ById,
    output: Saved,
  },
  createSupplierCredit: {
    summary: "Record a supplier's credit, which lowers the balance and the cost of the goods.",
    method: "POST",
    path: "/api/supplier-credits",
    access: ["purchasePrices"],
    input: SupplierCreditFields.extend({ id: Id, importId: Id }),
    output: Saved,
  },
  updateSupplierCredit: {
    summary: "Change a supplier's credit.",
    method: "PUT",
    path: "/api/supplier-credits/:id",
    access: ["purchasePrices"],
    input: SupplierCreditFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  deleteSupplierCredit: {
    summary: "Delete a supplier's credit.",
    method: "DELETE",
    path: "/api/supplier-credits/:id",
    access: ["purchasePrices"],
    input: ById,
    output: Saved,
  },
});

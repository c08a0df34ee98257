import { BANK_FIELDS, normalizeBankField, type BankCheck, type BankDetails } from "./bank-check";

export const CHECK_METHODS = ["known_phone", "video_call", "in_person", "other"] as const;

/** Why an account may be paid. "usual_by_default" stands in for a proforma that gives none. */
export const PAYEE_BASES = ["usual", "usual_by_default", "acknowledged"] as const;

export interface Payee {
  basis: (typeof PAYEE_BASES)[number];
  accountNumber: string;
  swift: string | null;
  beneficiary: string;
}

export type PayeeRefusal = "bank_details_unacknowledged" | "bank_account_missing";

export interface CheckedImport {
  supplierName: string;
  /** As printed on the proforma. */
  bank: BankDetails;
  bankCheck: BankCheck;
  /** The details that an owner last acknowledged. */
  acknowledgement: BankDetails | null;
}

/** Stricter than the bank check: a field that only one side has is a difference. */
export function areSameBankDetails(first: BankDetails, second: BankDetails): boolean {
  return BANK_FIELDS.every(
    (field) => normalizeBankField(field, first[field]) === normalizeBankField(field, second[field]),
  );
}

/** The account that a payment for the import may go to now, or why there is none. */
export function resolvePayee(order: CheckedImport): Payee | PayeeRefusal {
  const { bank, acknowledgement, supplierName } = order;
  const { verdict, usual } = order.bankCheck;

  function toPayee(basis: Payee["basis"], details: BankDetails | null): Payee | PayeeRefusal {
    if (!details?.accountNumber) return "bank_account_missing";
    const { accountNumber, swift, beneficiary } = details;
    return { basis, accountNumber, swift, beneficiary: beneficiary ?? supplierName };
  }

  if (verdict === "unreadable") return toPayee("usual_by_default", usual);
  if (verdict === "same") {
    return toPayee("usual", {
      accountNumber: bank.accountNumber,
      swift: usual?.swift ?? bank.swift,
      beneficiary: usual?.beneficiary ?? bank.beneficiary,
    });
  }
  const isAcknowledged = acknowledgement !== null && areSameBankDetails(acknowledgement, bank);
  return isAcknowledged ? toPayee("acknowledged", bank) : "bank_details_unacknowledged";
}

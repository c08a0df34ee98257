import type { Currency } from "../money/currency";
import { toComparisonKey } from "../text";

export const BANK_VERDICTS = ["same", "changed", "new", "unreadable"] as const;
export const BANK_FIELDS = ["accountNumber", "swift", "beneficiary"] as const;

export type BankVerdict = (typeof BANK_VERDICTS)[number];
export type BankField = (typeof BANK_FIELDS)[number];

/** `accountNumber` is an IBAN or a plain account number. */
export type BankDetails = Record<BankField, string | null>;

export interface KnownAccount extends BankDetails {
  currency: Currency;
  /** Only an approved account is a usual one. */
  status: string;
}

export interface BankCheck {
  verdict: BankVerdict;
  /** The usual account that the details were compared with. */
  usual: BankDetails | null;
  changedFields: BankField[];
}

export function normalizeBankField(field: BankField, value: string | null): string {
  const key = toComparisonKey(value ?? "");
  return field === "swift" && key.length === 8 ? `${key}XXX` : key;
}

/** A field counts only where both sides have it. */
export function listChangedFields(details: BankDetails, usual: BankDetails): BankField[] {
  return BANK_FIELDS.filter((field) => {
    const value = normalizeBankField(field, details[field]);
    const usualValue = normalizeBankField(field, usual[field]);
    return value !== "" && usualValue !== "" && value !== usualValue;
  });
}

export function checkBankDetails(
  details: BankDetails,
  accounts: readonly KnownAccount[],
  currency: Currency | null,
): BankCheck {
  const usualAccounts = accounts.filter((account) => account.status === "approved");
  const accountNumber = normalizeBankField("accountNumber", details.accountNumber);
  const sameNumber = usualAccounts.filter(
    (account) => normalizeBankField("accountNumber", account.accountNumber) === accountNumber,
  );
  const candidates = sameNumber.length > 0 ? sameNumber : usualAccounts;
  const usual = candidates.find((account) => account.currency === currency) ?? candidates[0];

  if (!accountNumber) return { verdict: "unreadable", usual: usual ?? null, changedFields: [] };
  if (!usual) return { verdict: "new", usual: null, changedFields: [] };

  const changedFields = listChangedFields(details, usual);
  return { verdict: changedFields.length > 0 ? "changed" : "same", usual, changedFields };
}

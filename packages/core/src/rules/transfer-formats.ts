// What SEPA, SWIFT and pain.001 files accept in a transfer.
import { isSEPACountry, isValidBIC, isValidIBAN } from "ibantools";
import type { Currency } from "../money/currency";
import { isInvalidIban } from "./bank-codes";
import type { Payee } from "./payee";
import type { DraftPurpose } from "./payment-drafts";

export type TransferFileRefusal =
  "payee_iban_invalid" | "payee_swift_missing" | "payee_name_not_latin";

/** The maximum lengths in a pain.001 file. */
export const TRANSFER_TEXT_LENGTHS = {
  id: 35,
  town: 35,
  sepaName: 70,
  name: 140,
  account: 34,
  street: 70,
  reference: 140,
};

/** Letters that Unicode does not decompose, and signs that have an allowed equivalent. */
const LATIN_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  ı: "i",
  đ: "d",
  Đ: "D",
  ł: "l",
  Ł: "L",
  ø: "o",
  Ø: "O",
  æ: "ae",
  Æ: "AE",
  œ: "oe",
  Œ: "OE",
  "&": "+",
  "’": "'",
  _: "-",
};

/** Keeps the Latin character set of SEPA and SWIFT, with no slash doubled or at either end. */
export function toTransferText(text: string, maxLength: number): string {
  return text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .replace(/[^A-Za-z0-9/?:().,'+ -]/g, (character) => LATIN_EQUIVALENTS[character] ?? " ")
    .replace(/([ /])\1+/g, "$1")
    .replace(/^[ /]+/, "")
    .slice(0, maxLength)
    .replace(/[ /]+$/, "");
}

export function hasLatinLetters(text: string): boolean {
  return /[A-Za-z]/.test(text.normalize("NFKD"));
}

/** In English, for the supplier's bank. The import's reference lets the debit be matched later. */
export function buildTransferReference(importRef: string, purpose: DraftPurpose): string {
  return toTransferText(`${importRef} ${purpose} for goods`, TRANSFER_TEXT_LENGTHS.reference);
}

export function isSepaTransfer(accountNumber: string, currency: Currency): boolean {
  return (
    currency === "EUR" && isValidIBAN(accountNumber) && isSEPACountry(accountNumber.slice(0, 2))
  );
}

/** Why no bank could execute a transfer file for `payee`. */
export function findTransferFileRefusal(payee: Payee): TransferFileRefusal | null {
  const isTooLong = payee.accountNumber.length > TRANSFER_TEXT_LENGTHS.account;
  if (isTooLong || isInvalidIban(payee.accountNumber)) return "payee_iban_invalid";
  if (!isValidIBAN(payee.accountNumber) && !isValidBIC(payee.swift ?? ""))
    return "payee_swift_missing";
  return hasLatinLetters(payee.beneficiary) ? null : "payee_name_not_latin";
}

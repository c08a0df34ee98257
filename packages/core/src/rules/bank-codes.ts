import { countrySpecs, extractBIC, isValidIBAN } from "ibantools";
import { normalizeBankField, type BankDetails, type BankField } from "./bank-check";

export interface TextSegment {
  text: string;
  isDifferent: boolean;
}

/** In groups of four, which are easier to read out on the phone and can wrap. */
export function formatAccountNumber(accountNumber: string): string {
  return normalizeBankField("accountNumber", accountNumber).replace(/.{4}(?=.)/g, "$& ");
}

/** Null for a plain account number. */
function getIbanCountry(accountNumber: string): string | null {
  const country = /^([A-Z]{2})\d{2}/.exec(accountNumber)?.[1];
  return country && countrySpecs[country]?.chars ? country : null;
}

/** Whether `accountNumber` starts like an IBAN, yet has a wrong length or checksum. */
export function isInvalidIban(accountNumber: string | null): boolean {
  const normalized = normalizeBankField("accountNumber", accountNumber);
  return getIbanCountry(normalized) !== null && !isValidIBAN(normalized);
}

/** The country of the IBAN or of the SWIFT code, when it is not `supplierCountry`. */
export function findForeignBankCountry(
  details: BankDetails,
  supplierCountry: string,
): string | null {
  const countries = [
    getIbanCountry(normalizeBankField("accountNumber", details.accountNumber)),
    extractBIC(normalizeBankField("swift", details.swift)).countryCode,
  ];
  return countries.find((country) => country && country !== supplierCountry) ?? null;
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((character, position) => character !== second[position]);
  return index === -1 ? first.length : index;
}

/** Equal lengths are compared by position. Otherwise, all between the common ends differs. */
function compareCharacters(characters: string[], others: string[]): boolean[] {
  if (characters.length === others.length) {
    return characters.map((character, index) => character !== others[index]);
  }
  const start = countCommonPrefix(characters, others);
  const suffixLength = countCommonPrefix(
    characters.slice(start).reverse(),
    others.slice(start).reverse(),
  );
  return characters.map((_, index) => index >= start && index < characters.length - suffixLength);
}

/** Splits `value` into the runs that differ from `other` and those that do not. */
export function markDifferences(field: BankField, value: string, other: string): TextSegment[] {
  const differences = compareCharacters(
    normalizeBankField(field, value).split(""),
    normalizeBankField(field, other).split(""),
  );
  const segments: TextSegment[] = [];
  for (const character of value) {
    // Spaces and punctuation normalise to nothing, and a ligature to several characters.
    const keyLength = normalizeBankField(field, character).length;
    const isDifferent = differences.splice(0, keyLength).includes(true);
    const previous = segments.at(-1);
    if (previous?.isDifferent === isDifferent) previous.text += character;
    else segments.push({ text: character, isDifferent });
  }
  return segments;
}

import { countrySpecs } from "ibantools";

const SIREN_LENGTH = 9;

/** La Poste has too many establishments for the Luhn check: its digits add up to a multiple of 5. */
const LA_POSTE_SIREN = "356000000";

/** What follows the prefix of each VAT number that VIES knows. Greece's prefix is EL. */
const EU_VAT_PATTERNS: Partial<Record<string, RegExp>> = {
  AT: /^U\d{8}$/,
  BE: /^[01]\d{9}$/,
  BG: /^\d{9,10}$/,
  CY: /^\d{8}[A-Z]$/,
  CZ: /^\d{8,10}$/,
  DE: /^\d{9}$/,
  DK: /^\d{8}$/,
  EE: /^\d{9}$/,
  EL: /^\d{9}$/,
  ES: /^[A-Z\d]\d{7}[A-Z\d]$/,
  FI: /^\d{8}$/,
  FR: /^[A-Z\d]{2}\d{9}$/,
  HR: /^\d{11}$/,
  HU: /^\d{8}$/,
  IE: /^\d[A-Z\d+*]\d{5}[A-Z]{1,2}$/,
  IT: /^\d{11}$/,
  LT: /^(\d{9}|\d{12})$/,
  LU: /^\d{8}$/,
  LV: /^\d{11}$/,
  MT: /^\d{8}$/,
  NL: /^\d{9}B\d{2}$/,
  PL: /^\d{10}$/,
  PT: /^\d{9}$/,
  RO: /^\d{2,10}$/,
  SE: /^\d{12}$/,
  SI: /^\d{8}$/,
  SK: /^\d{10}$/,
};

function passesLuhnCheck(digits: readonly number[]): boolean {
  const sum = digits.reduce((total, digit, index) => {
    const weighted = (digits.length - index) % 2 === 0 ? digit * 2 : digit;
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return sum % 10 === 0;
}

export function getSiren(siret: string): string {
  return siret.slice(0, SIREN_LENGTH);
}

/** Accepts an establishment's SIRET, or just its company's SIREN. */
export function isValidSiret(siret: string): boolean {
  if (!/^(\d{9}|\d{14})$/.test(siret)) return false;
  const digits = siret.split("").map(Number);
  if (!passesLuhnCheck(digits.slice(0, SIREN_LENGTH))) return false;
  if (passesLuhnCheck(digits)) return true;
  return getSiren(siret) === LA_POSTE_SIREN && digits.reduce((a, b) => a + b) % 5 === 0;
}

/** The VAT number that France gives a company: a key, then its SIREN. */
export function deriveVatNumber(siret: string): string {
  const siren = getSiren(siret);
  const key = (12 + 3 * (Number(siren) % 97)) % 97;
  return `FR${String(key).padStart(2, "0")}${siren}`;
}

/** Checks the format of an EU number, and the key of a French one. */
export function isValidVatNumber(vatNumber: string): boolean {
  if (!/^[A-Z]{2}[A-Z\d+*]{2,16}$/.test(vatNumber)) return false;
  const siren = /^FR\d{2}(\d{9})$/.exec(vatNumber)?.[1];
  if (siren) return vatNumber === deriveVatNumber(siren);
  const prefix = vatNumber.slice(0, 2);
  // EN 16931 (BR-CO-09) takes no other prefix than a country's, or Northern Ireland's.
  const isCountryPrefix = prefix in countrySpecs || prefix === "XI";
  return EU_VAT_PATTERNS[prefix]?.test(vatNumber.slice(2)) ?? isCountryPrefix;
}

export function formatSiret(siret: string): string {
  return siret.replace(/^(\d{3})(\d{3})(\d{3})/, "$1 $2 $3 ").trim();
}

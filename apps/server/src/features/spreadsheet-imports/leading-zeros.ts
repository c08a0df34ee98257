// A spreadsheet takes a code made of digits for a number, and drops its leading zeros.

/** The countries whose postal codes have a fixed length and may start with a zero. */
const POSTAL_CODE_LENGTHS: Partial<Record<string, number>> = {
  DE: 5,
  ES: 5,
  FI: 5,
  FR: 5,
  IT: 5,
  NO: 4,
  US: 5,
};

export function restorePostalCode(code: string, country: string): string {
  const isOneShort = /^[1-9]\d*$/.test(code) && code.length + 1 === POSTAL_CODE_LENGTHS[country];
  return isOneShort ? `0${code}` : code;
}

export function restorePhoneNumber(phone: string, country: string): string {
  return country === "FR" && /^[1-9]\d{8}$/.test(phone) ? `0${phone}` : phone;
}

/** A tariff code has 6, 8 or 10 digits. */
export function restoreTariffCode(code: string): string {
  return /^[1-9](\d\d){2,4}$/.test(code) ? `0${code}` : code;
}

export function removeLeadingZeros(code: string): string {
  return code.replace(/^0+/, "");
}

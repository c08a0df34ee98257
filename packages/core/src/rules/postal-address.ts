export interface PostalAddress {
  street: string;
  postalCode: string | null;
  city: string;
  country: string;
}

const POSTAL_CODE_PATTERN = /^(.*)\b(\d{2} ?\d{3}|(?<=, ?)\d{4})\b[\s,]*([^,]+)/;

/** Splits an address typed on one line, as the depot's is. */
export function parseAddressLine(line: string, country: string): PostalAddress {
  const parts = line.split(",");
  const [, street = parts.slice(0, -1).join(), postalCode = null, city = parts.at(-1) ?? line] =
    POSTAL_CODE_PATTERN.exec(line) ?? [];
  return { street: street.trim().replace(/,$/, "").trim(), postalCode, city: city.trim(), country };
}

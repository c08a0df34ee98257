import type { Language } from "../language";
// ISO 3166 codes with their Unicode CLDR names. Hermes has no Intl.DisplayNames.
import countryNames from "./country-names.json" with { type: "json" };

const NAMES: Partial<Record<string, Record<Language, string>>> = countryNames;

export const COUNTRY_CODES = Object.keys(NAMES);

export function getCountryName(code: string, language: Language): string {
  return NAMES[code]?.[language] ?? code;
}

// Cells that name one of a fixed set of values, in French or English.
import { LANGUAGES, type Language } from "@iom/core/language";
import { COUNTRY_CODES, getCountryName } from "@iom/core/locales/countries";
import type { VatTreatment } from "@iom/core/rules/sales-totals";
import { findCurrency } from "../tabular/cells";
import { matchAny } from "../tabular/columns";
import { keepAlphanumerics } from "../text/fold-text";

/** What people write besides a country's code and its CLDR names. */
const COUNTRY_ALIASES = {
  AE: "UAE EAU",
  BE: "BEL",
  CN: "CHN PRC PRCHINA RPC",
  CZ: "CZECHREPUBLIC REPUBLIQUETCHEQUE",
  DE: "DEU DEUTSCHLAND",
  ES: "ESP ESPANA",
  FR: "FRA FRANCEMETROPOLITAINE",
  GB: "GBR UK ENGLAND ANGLETERRE GREATBRITAIN GRANDEBRETAGNE",
  HK: "HONGKONG",
  IT: "ITA ITALIA",
  NL: "HOLLAND HOLLANDE",
  TR: "TURKEY",
  US: "USA",
};

const COUNTRIES_BY_KEY = new Map<string, string>();
for (const code of COUNTRY_CODES) {
  const names = [code, ...LANGUAGES.map((language) => getCountryName(code, language))];
  for (const name of names) COUNTRIES_BY_KEY.set(keepAlphanumerics(name), code);
}
for (const [code, aliases] of Object.entries(COUNTRY_ALIASES)) {
  for (const alias of aliases.split(" ")) COUNTRIES_BY_KEY.set(alias, code);
}

const LANGUAGE_PATTERNS: [Language, RegExp][] = [
  ["fr", matchAny(`FR(FR|BE|CH)? FRANCAIS FRENCH`)],
  ["en", matchAny(`EN(GB|US)? ANGLAIS ENGLISH`)],
];

const VAT_TREATMENT_PATTERNS: [VatTreatment, RegExp][] = [
  ["domestic", matchAny(`DOMESTIC CHARGED STANDARD NORMAL NATIONAL FRANCE (TVA)?FACTUREE`)],
  ["intra_eu", matchAny(`.*INTRA.* UE EU CEE .*DANSLUE`)],
  ["export", matchAny(`.*EXPORT.* HORSUE`)],
];

function findByPattern(patterns: readonly [string, RegExp][], text: string): string | undefined {
  const key = keepAlphanumerics(text);
  return patterns.find(([, pattern]) => pattern.test(key))?.[0];
}

export function parseCountry(text: string): string | undefined {
  return COUNTRIES_BY_KEY.get(keepAlphanumerics(text));
}

export function parseCurrency(text: string): string | undefined {
  return /^(USDOLLARS?|DOLLARS?US)$/.test(keepAlphanumerics(text)) ? "USD" : findCurrency(text);
}

export function parseLanguage(text: string): string | undefined {
  return findByPattern(LANGUAGE_PATTERNS, text);
}

export function parseVatTreatment(text: string): string | undefined {
  return findByPattern(VAT_TREATMENT_PATTERNS, text);
}

import type { PostalAddress } from "@iom/core/rules/postal-address";

const ABBREVIATIONS = new Map(
  Object.entries({
    all: "allee",
    av: "avenue",
    ave: "avenue",
    bd: "boulevard",
    bld: "boulevard",
    blvd: "boulevard",
    boul: "boulevard",
    bvd: "boulevard",
    ch: "chemin",
    chem: "chemin",
    crs: "cours",
    dr: "docteur",
    fbg: "faubourg",
    fg: "faubourg",
    gal: "general",
    gd: "grand",
    gde: "grande",
    gen: "general",
    imp: "impasse",
    mal: "marechal",
    pass: "passage",
    pdt: "president",
    pl: "place",
    r: "rue",
    rte: "route",
    sq: "square",
    st: "saint",
    ste: "sainte",
  }),
);

const ARTICLES = new Set(["d", "de", "des", "du", "l", "la", "le", "les"]);

/** "12", "12 bis," or "12-14", at the start of the text or after a comma, then the street's name. */
const NUMBERED_STREET_PATTERN =
  /(?:^|,|\s[-–]\s)\s*(\d{1,4})(?:\s?[-/]\s?\d+)?\s?(bis|ter|quater|[a-dt])?[\s,]+([^,(]+)/i;

/** Lowercase words without accents, articles or abbreviations: "Bd St-Denis" gives "boulevard saint denis". */
export function toNameKey(text: string): string {
  const plain = text.toLowerCase().replace(/œ/g, "oe").normalize("NFKD").replace(/\p{M}/gu, "");
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? [])
    .filter((word) => !ARTICLES.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(" ");
}

/** Without the district or the sorting office: "Paris 11e" and "Paris Cedex 11" give "paris". */
export function toTownKey(text: string): string {
  return toNameKey(text).replace(/ (cedex|\d).*/, "");
}

/** "bis" and "B" are the same door. */
export function toSuffixKey(suffix: string): string {
  return suffix.slice(0, 1).toLowerCase();
}

export function parseStreet(text: string): {
  number: number | null;
  suffix: string;
  nameKey: string;
} {
  const [, number, suffix = "", name = text] = NUMBERED_STREET_PATTERN.exec(text) ?? [];
  return {
    number: number === undefined ? null : Number(number),
    suffix: toSuffixKey(suffix),
    nameKey: toNameKey(name),
  };
}

export function formatAddress({
  street,
  postalCode,
  city,
}: Omit<PostalAddress, "country">): string {
  return `${street}, ${[postalCode, city].filter(Boolean).join(" ")}`;
}

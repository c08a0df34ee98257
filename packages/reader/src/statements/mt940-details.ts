// Field 86 of MT940 is free text, which each banking community structures in its own way.
import type { LineSource } from "./statement";

export type Mt940Details = Omit<LineSource, "date" | "amount" | "currency">;

const FULL_LINE_LENGTH = 65;
const FULL_SUBFIELD_LENGTH = 27;
const SUBFIELD_START = /^\s*\w{3,4}\s?([?~^<>])\d\d/;
const SEPA_KEYWORD = /(?:EREF|KREF|MREF|CRED|DEBT|SVWZ|ABWA|ABWE)\+(?:NOTPROVIDED)?/g;
const CODE_WORD =
  /\/(EREF|PREF|MARF|CSID|CNTP|REMI|NAME|ORDP|BENM|IBAN|BIC|TRTP|ISDT|ADDR|PURP|RTRN|ULTC|ULTD)(?=\/)/;
const AMOUNT_CODE_WORD = /\/(?:OCMT|CHGS|EXCH)\/(?:[A-Z]{3})? ?[\d,.]+(?:\/(?![A-Z]{4}\/))?/g;

/** A full segment was cut at its maximum length, perhaps inside a word. */
function unwrapSegments(segments: readonly string[], fullLength: number): string {
  return segments.map((text) => (text.length === fullLength ? text : `${text} `)).join("");
}

/** German, Austrian and Polish banks: "166?00GUTSCHRIFT?20SVWZ+INV-10?32DUPONT". */
function readSubfields(text: string, separator: string): Mt940Details {
  const subfields = text.split(separator).slice(1);
  function readCodes(codes: RegExp): string {
    const values = subfields.filter((field) => codes.test(field)).map((field) => field.slice(2));
    return unwrapSegments(values, FULL_SUBFIELD_LENGTH);
  }
  return {
    referenceParts: [readCodes(/^00/), readCodes(/^(2\d|6[0-3])/).replace(SEPA_KEYWORD, " ")],
    counterparty: readCodes(/^3[23]/),
  };
}

/** SWIFT's own code words, and those of Dutch banks: "/NAME/DUPONT/REMI/INV-10". */
function readCodeWords(text: string): Mt940Details {
  const [freeText, ...pairs] = text.replace(AMOUNT_CODE_WORD, " ").split(CODE_WORD);
  function getValue(code: string): string {
    const index = pairs.indexOf(code);
    return index === -1 ? "" : (pairs[index + 1] ?? "").trim().replace(/^\/|\/$/g, "");
  }
  const [, , counterpartyName] = getValue("CNTP").split("/");
  const remittance = getValue("REMI").replace(/^(USTD\/\/|STRD\/\w*\/)/, "");
  return {
    referenceParts: [freeText, remittance, getValue("EREF")],
    counterparty: [getValue("NAME"), counterpartyName, getValue("ORDP"), getValue("BENM")].find(
      Boolean,
    ),
  };
}

function readConversion(text: string, currency: string | null): Partial<Mt940Details> {
  const [original, charges, rate] = ["OCMT", "CHGS", "EXCH"].map((code) => {
    const match = new RegExp(String.raw`/${code}/([A-Z]{3})? ?(\d+(?:[,.]\d+)?)`).exec(text);
    return { currency: match?.[1], value: match?.[2]?.replace(",", ".") };
  });
  return {
    foreignCurrency: original?.currency,
    foreignAmount: original?.value,
    fxRate: rate?.value,
    fees: charges?.currency === currency ? charges.value : undefined,
  };
}

/** `supplement` is the second line of field 61. */
export function readMt940Details(
  textLines: readonly string[],
  supplement: string,
  currency: string | null,
): Mt940Details {
  const text = unwrapSegments(textLines, FULL_LINE_LENGTH);
  const separator = SUBFIELD_START.exec(text)?.[1];
  const details = separator
    ? readSubfields(textLines.join(""), separator)
    : readCodeWords(text.trim() || supplement);
  const plainText = separator ? details.referenceParts.join(" ") : text;
  return { ...details, ...readConversion(`${supplement} ${plainText}`, currency) };
}

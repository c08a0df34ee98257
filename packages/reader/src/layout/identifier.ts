import { createReading, doubtIf, type Reading } from "../evidence";
import { startsWithDate } from "../text/dates";
import { findInSpan, removePrefix, truncateSpan, type Span } from "./span";

/** The second language of a label: "/ Invoice No:". */
const LABEL_TRANSLATION = /^(?:[A-Z.' /]+: ?|[A-Z ]* (?:NO|NR|N°)\.? )/;
/** One word with a digit, after at most a short series code: "PI-266323", "FP 2026/114". */
const IDENTIFIER =
  /^(?:[A-Z]{1,4}(?:[-/][A-Z]{1,4})? (?=(?:[A-Z]\/?)?\d))?(?=[A-Z./_-]*\d)[A-Z\d](?:[A-Z\d./_-]*[A-Z\d])?(?: ?\/ ?\d{2,6}(?![\d./-]))?/;
const NOT_AN_IDENTIFIER = /^(?:TEL|FAX|DATE|PAGE|VAT|ROOM|PLOT|LOT|UNIT|BOX|NO)\b/;
const APPENDED_DATE = /[/,]\d\d?\.\d\d\.20\d\d|[.,]\d\d? [A-Z]{3}/;
const STREET_ADDRESS = /^\d{1,5},? (?!DATE|DT|DEL |DU |VOM |OF )[A-Z]{3}/;
const MIN_LENGTH = 3;

/** The document number that a span starts with. */
export function findIdentifier(span: Span): Span | undefined {
  const value = removePrefix(span, LABEL_TRANSLATION);
  if (NOT_AN_IDENTIFIER.test(span.folded) || startsWithDate(value.folded)) return undefined;
  const identifier = findInSpan(truncateSpan(value, APPENDED_DATE), IDENTIFIER);
  if (!identifier || identifier.text.length < MIN_LENGTH || /[a-z]{3}/.test(identifier.text))
    return undefined;
  return STREET_ADDRESS.test(value.folded) ? undefined : identifier;
}

/** A code has no spelling to check it by, so a recognised O or I beside a digit is doubtful. */
export function readCode(span: Span): Reading<string> {
  const hasLookalike = span.origin === "ocr" && /\d[OI]|(?<!P)[OI]\d|\bP1/.test(span.folded);
  return doubtIf(hasLookalike, createReading(span.text, span));
}

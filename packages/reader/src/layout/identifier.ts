import { createReading, doubtIf, type Reading } from "../evidence";
import { startsWithDate } from "../text/dates";
import { removePrefix, sliceSpan, type Span } from "./span";

/** The second language of a label: "/ Invoice No:". */
const LABEL_TRANSLATION = /^(?:[A-Z.' /]+: ?|[A-Z ]* (?:NO|NR|N°)\.? )/;
/** One word with a digit, after at most a short series code: "PI-266323", "FP 2026/114". */
const IDENTIFIER =
  /^(?:[A-Z]{1,4} (?=[A-Z]?\d))?(?=[A-Z./_-]*\d)[A-Z\d](?:[A-Z\d./_-]*[A-Z\d])?(?: ?\/ ?\d{2,6}(?![\d./-]))?/;
const NOT_AN_IDENTIFIER = /^(?:TEL|FAX|DATE|PAGE|VAT|ROOM|PLOT|LOT|UNIT|BOX|NO)\b/;
const MIN_LENGTH = 3;

/** The document number that a span starts with. */
export function findIdentifier(span: Span): Span | undefined {
  const value = removePrefix(span, LABEL_TRANSLATION);
  const identifier = IDENTIFIER.exec(value.folded)?.[0] ?? "";
  if (identifier.length < MIN_LENGTH || NOT_AN_IDENTIFIER.test(span.folded)) return undefined;

  const rest = value.folded.slice(identifier.length);
  const isHouseNumber =
    /^\d{1,5}$/.test(identifier) && /^,? ?(?!DATE|DT|DEL|DU|VOM|OF)[A-Z]{3}/.test(rest);
  return isHouseNumber || startsWithDate(value.folded)
    ? undefined
    : sliceSpan(value, 0, identifier.length);
}

/** A code has no spelling to check it by, so a recognised O or I beside a digit is doubtful. */
export function readCode(span: Span): Reading<string> {
  const hasLookalike = span.origin === "ocr" && /\d[OI]|(?<!P)[OI]\d/.test(span.folded);
  return doubtIf(hasLookalike, createReading(span.text, span));
}

import { countrySpecs, isValidBIC } from "ibantools";
import { createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout, type Row } from "../../layout/build-layout";
import { getRight } from "../../layout/geometry";
import { findLabels, listSpansBelow, readLabelledValues, type Label } from "../../layout/labels";
import {
  findInSpan,
  getCodeConfidence,
  getLastPart,
  removePrefix,
  sliceMatch,
  type Span,
} from "../../layout/span";
import { takeWhile } from "../../statistics";
import { startsWithDate } from "../../text/dates";
import { keepAlphanumerics, keepDigits } from "../../text/fold-text";
import { coerceToDigits, coerceToLetters } from "../../text/lookalikes";
import {
  ACCOUNT_LABEL,
  BANK_DETAILS,
  BENEFICIARY_LABEL,
  FURTHER_CREDIT,
  SWIFT_LABEL,
} from "./bank-vocabulary";

const SWIFT_CODE =
  /^[A-Z\d]{4}[ -]?[A-Z\d]{2}[ -]?[A-Z\d]{2}(?:[ -]?[A-Z\d]{3}(?![:/]| ?:| [A-Z]))?(?![A-Z\d])|^[A-Z\d]{11}\b/;
/** Under the label "Branch & SWIFT code". */
const BRANCH_PREFIX = /^[A-Z ]+ & (?=\w{8,11}$)/;
/** "Nakdong Bank (NKDGKRSE)". The name of a branch can have the same form. */
const BRACKETED_SWIFT_CODE = /(?<=BANK[^(]{0,40}\()[A-Z\d]{8,11}(?=\))/;
const MISSPACED_SWIFT_CODE = /^(?:[A-Z\d] ?){8,11}$/;
/** Digits in groups, after at most a currency and a short prefix: "USD 045.1.37", "NRA1234". */
const ACCOUNT_NUMBER =
  /^(?:(?:FOR |IN )?(?:USD|EURO?|CNY|RMB|GBP|HKD|JPY|US\$)\)?[ :-]*)?((?:(?:NRA|OSA|FTN) ?|[A-Z]{1,3})?\d(?:[\dO]|[ ./-]{1,3}(?=\d))*(?:-?[A-Z]{1,3}\d*\b)?)/;

const BANK_BLOCK_ROW_COUNT = 7;
const ACCOUNT_DIGIT_COUNT = { min: 6, max: 30 };
/** A SWIFT code has no check digit, so recognition must be all but certain of it. */
const MIN_SWIFT_CONFIDENCE = 0.85;

/** A code without a label is recognised beside an IBAN of the same country. */
export function findSwiftCodes(
  layout: Layout,
  iban: Reading<string> | undefined,
): Reading<string>[] {
  const codes = readLabelledCodes(layout, findLabels(layout.rows, SWIFT_LABEL), readSwiftCode);
  if (!iban)
    return codes.length > 0 ? codes : findUnlabelledSwiftCodes(layout.rows, BRACKETED_SWIFT_CODE);

  const { pageIndex, y, height } = iban.region;
  const domesticCode = new RegExp(String.raw`\b[A-Z]{4}${iban.value.slice(0, 2)}[A-Z\d]{2,5}\b`);
  const domesticCodes = codes.filter(({ value }) => domesticCode.test(value));
  if (codes.length > 0) return domesticCodes.length > 0 ? domesticCodes : codes;

  const nearbyRows = layout.rows.filter(
    (row) => row.pageIndex === pageIndex && Math.abs(row.y - y) < 2 * height,
  );
  return findUnlabelledSwiftCodes(nearbyRows, domesticCode);
}

function findUnlabelledSwiftCodes(rows: Row[], pattern: RegExp): Reading<string>[] {
  return listSpans(rows)
    .flatMap((span) => findInSpan(span, pattern) ?? [])
    .flatMap((span) => readSwiftCode(span) ?? [])
    .map((code) => doubtIf(true, code));
}

function readSwiftCode(value: Span): Reading<string> | undefined {
  const span = removePrefix(value, BRANCH_PREFIX);
  const source = findInSpan(span, SWIFT_CODE) ?? findInSpan(span, MISSPACED_SWIFT_CODE);
  if (!source || /[A-Z][a-z]{4}|^\d{3}/.test(source.text)) return undefined;
  // "BENEFICIARY" has the form of a Finnish code.
  if (BENEFICIARY_LABEL.test(source.folded)) return undefined;
  const printed = keepAlphanumerics(source.text);
  if (span.origin !== "ocr")
    return isValidBIC(printed) ? createReading(printed, source) : undefined;

  // ISO 9362: six letters, then a location that does not start with 0 or 1.
  const code = printed
    .replace(/^.{6}[01]?/, coerceToLetters)
    .replace(/(?<=^.{8})(?=.*\d)[\dO]{3}$/, coerceToDigits);
  const isDoubtful =
    getCodeConfidence(source) < MIN_SWIFT_CONFIDENCE || hasAmbiguousEnding(source.text);
  return isValidBIC(code) ? { ...createReading(code, source), isDoubtful } : undefined;
}

/** Letters and digits are both valid at the end of a code, so lookalikes cannot be told apart. */
function hasAmbiguousEnding(recognisedText: string): boolean {
  const swiftCode = keepAlphanumerics(recognisedText.replace(/l/g, "I"));
  const branch = swiftCode.slice(8);
  return /[O0I1]/.test(swiftCode.charAt(7)) || (/[O0I1]/.test(branch) && /\D/.test(branch));
}

export function isNearBank(layout: Layout, { row }: Label): boolean {
  return layout.rows
    .slice(Math.max(0, row.index - BANK_BLOCK_ROW_COUNT), row.index + BANK_BLOCK_ROW_COUNT)
    .some((other) => BANK_DETAILS.test(other.folded));
}

/** An "account" with no bank near it is the buyer's account in the supplier's books. */
export function findAccountNumbers(layout: Layout): Reading<string>[] {
  const lastStepIndex = layout.rows.findIndex(({ folded }) => FURTHER_CREDIT.test(folded));
  const rows = layout.rows.slice(Math.max(0, lastStepIndex));
  const labels = findLabels(rows, ACCOUNT_LABEL).filter((label) => isNearBank(layout, label));
  return readLabelledCodes(layout, labels, readAccountNumber);
}

function readAccountNumber(span: Span): Reading<string> | undefined {
  const match = ACCOUNT_NUMBER.exec(span.folded);
  const accountNumber = keepAlphanumerics(match?.[1] ?? "");
  const digitCount = keepDigits(accountNumber).length;
  const isIban =
    /^[A-Z]{2}\d/.test(accountNumber) && Boolean(countrySpecs[accountNumber.slice(0, 2)]?.chars);
  const hasValidLength =
    digitCount >= ACCOUNT_DIGIT_COUNT.min && digitCount <= ACCOUNT_DIGIT_COUNT.max;
  if (!match || isIban || !hasValidLength || startsWithDate(span.folded)) return undefined;

  // Nothing can verify a recognised account number, and one wrong digit loses the money.
  const source = sliceMatch(span, match);
  const isUnverifiable = span.origin === "ocr" || mayBeIncomplete(source, span);
  const value =
    span.origin === "ocr"
      ? accountNumber.replace(/(?<=\d)[A-Z](?=\d)/g, coerceToDigits)
      : accountNumber;
  return doubtIf(isUnverifiable, createReading(value, source));
}

function mayBeIncomplete(number: Span, line: Span): boolean {
  const isWrapped = getLastPart(number).y > number.y + getLastPart(number).height / 2;
  const isFollowedByMore = /^(?:\w|\S?\w*\d| \S{0,3}\d)/.test(
    line.folded.slice(number.text.length),
  );
  const isList = /\d{6} ?\/ ?\d{6}/.test(number.text);
  // A spreadsheet keeps only 15 digits of a number.
  const isRounded = number.origin === "sheet" && /^\d{15}0+$/.test(number.text);
  return isWrapped || isFollowedByMore || isList || isRounded;
}

/** Reads each label's value, and the further values where it heads a table's row or column. */
function readLabelledCodes(
  layout: Layout,
  labels: Label[],
  readValue: (span: Span) => Reading<string> | undefined,
): Reading<string>[] {
  return labels.flatMap((label) => {
    const [first] = readLabelledValues(layout, [label], readValue);
    if (!first || label.after.text.length > 8) return first ?? [];
    if (first.region.y >= label.term.y + label.term.height * 0.9) {
      return listSpansBelow(layout, label, 5).flatMap((span) => readValue(span) ?? []);
    }
    const nextCells = label.row.spans.filter((span) => span.x >= getRight(first.region));
    const isCode = (cell: Span): boolean =>
      readValue(cell)?.value.length === keepAlphanumerics(cell.text).length;
    return [first, ...takeWhile(nextCells, isCode).flatMap((cell) => readValue(cell) ?? [])];
  });
}

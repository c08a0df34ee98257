// How a table writes dates and numbers. The file itself settles it, or else the user does.
import type { CalendarDate } from "@iom/core/dates";
import type { Decimal, DecimalString } from "@iom/core/money/decimal";
import type { PrintedDate } from "../text/dates";
import type { DecimalMark } from "../text/numbers";
import { parseAmountCell, parseDateCell } from "./cells";

export type DateOrder = "dayFirst" | "monthFirst";

export interface Notation {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

interface AmbiguousCell {
  lineNumber: number;
  value: string;
}

export type NotationQuestion =
  | (AmbiguousCell & { kind: "dateOrder"; readings: Record<DateOrder, CalendarDate> })
  | (AmbiguousCell & { kind: "decimalMark"; readings: Record<DecimalMark, DecimalString> });

/** Stops the reading of a table until `question` is answered. */
export class AmbiguousNotationError extends Error {
  override readonly name = "AmbiguousNotationError";
  readonly question: NotationQuestion;

  constructor(question: NotationQuestion) {
    super(`notation.${question.kind} is required`);
    this.question = question;
  }
}

/** A mark is a decimal mark when the digits around it cannot be groups of thousands. */
function detectDecimalMark(cells: readonly string[]): DecimalMark | undefined {
  const hasPoint = cells.some((cell) => /\.(\d\d?|\d{4,})(?![\d.,])|^0\.\d/.test(cell));
  const hasComma = cells.some((cell) => /,(\d\d?|\d{4,})(?![\d.,])|^0,\d/.test(cell));
  if (hasPoint === hasComma) return undefined;
  return hasPoint ? "." : ",";
}

/** `suggestsDayFirst` is what the rest of the file says, and counts when no date settles it. */
function detectDateOrder(
  cells: readonly string[],
  suggestsDayFirst: boolean,
): DateOrder | undefined {
  let hasDottedDate = false;
  for (const cell of new Set(cells)) {
    const date = parseDateCell(cell);
    if (!date) continue;
    if (!date.monthFirst) return "dayFirst";
    if (!date.dayFirst) return "monthFirst";
    hasDottedDate ||= /^\d\d?\.\d+\./.test(cell);
  }
  // The month comes first only in English, with a decimal point, and never between dots.
  return suggestsDayFirst || hasDottedDate ? "dayFirst" : undefined;
}

interface NotationEvidence {
  amountCells: readonly string[];
  dateCells: readonly string[];
  /** Whether a heading is in a language that writes the day first. */
  hasDayFirstHeading: boolean;
}

/** Completes the user's `answers` with what the table itself settles. */
export function detectNotation(evidence: NotationEvidence, answers: Notation): Notation {
  const decimalMark = answers.decimalMark ?? detectDecimalMark(evidence.amountCells);
  const suggestsDayFirst = decimalMark === "," || evidence.hasDayFirstHeading;
  const dateOrder = answers.dateOrder ?? detectDateOrder(evidence.dateCells, suggestsDayFirst);
  return { decimalMark, dateOrder };
}

/** Undefined when `value` is not a number. */
export function resolveAmount(
  value: string,
  lineNumber: number,
  { decimalMark }: Notation,
): Decimal | undefined {
  const amount = decimalMark && parseAmountCell(value, decimalMark);
  if (amount) return amount;

  const withPoint = parseAmountCell(value, ".");
  const withComma = parseAmountCell(value, ",");
  if (withPoint && withComma && !withPoint.eq(withComma)) {
    const readings = { ".": withPoint.toString(), ",": withComma.toString() };
    throw new AmbiguousNotationError({ kind: "decimalMark", lineNumber, value, readings });
  }
  return withPoint ?? withComma;
}

/** Undefined when the date does not exist in the table's order. */
export function resolveDate(
  printed: PrintedDate,
  lineNumber: number,
  { dateOrder }: Notation,
): CalendarDate | undefined {
  const { dayFirst, monthFirst } = printed;
  if (!dateOrder && dayFirst && monthFirst && dayFirst !== monthFirst) {
    const [value] = printed.match;
    const readings = { dayFirst, monthFirst };
    throw new AmbiguousNotationError({ kind: "dateOrder", lineNumber, value, readings });
  }
  return printed[dateOrder ?? "dayFirst"];
}

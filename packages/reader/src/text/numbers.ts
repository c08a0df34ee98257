import type { DecimalString } from "@iom/core/money/decimal";

export type DecimalMark = "." | ",";

/** How a document writes its numbers. */
export interface NumberStyle {
  decimalMark: DecimalMark;
  /** Whether "3 982" is one number rather than two. */
  groupsWithSpaces: boolean;
}

// Groups of two digits are Indian: 1,30,279.60.
const NUMBER_FORMATS: Record<DecimalMark, RegExp> = {
  ".": /^(\d+|[1-9]\d{0,2}(?:(?:,\d{2,3})*,\d{3}|(?:[' ]\d{3})+))(?:\.(\d+))?$/,
  ",": /^(\d+|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:[' ]\d{3})+))(?:,(\d+))?$/,
};

/** Text recognition confuses the two marks: "1.175.04". */
const REPEATED_MARK_FORMAT = /^([1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3})[.,](\d{1,3})$/;

function toDecimalString([, whole = "", fraction]: RegExpExecArray): DecimalString {
  return whole.replace(/\D/g, "") + (fraction ? `.${fraction}` : "");
}

/** The value of a printed number, if it is well formed with `decimalMark`. */
export function parseNumberAs(text: string, decimalMark: DecimalMark): DecimalString | undefined {
  const match = NUMBER_FORMATS[decimalMark].exec(text);
  return match ? toDecimalString(match) : undefined;
}

/** Every value that a printed number can have, the one that suits `decimalMark` first. */
export function parseNumber(text: string, decimalMark: DecimalMark): DecimalString[] {
  const otherMark = decimalMark === "." ? "," : ".";
  const values = [NUMBER_FORMATS[decimalMark], NUMBER_FORMATS[otherMark], REPEATED_MARK_FORMAT]
    .map((format) => format.exec(text))
    .filter((match) => match !== null)
    .map(toDecimalString);
  return [...new Set(values)];
}

/** For dimensions, volumes and percentages, which never reach a thousands separator. */
export function parseMeasure(text: string): number {
  return Number(text.replace(",", "."));
}

/** Decides by the numbers that can be read in only one way. */
export function detectNumberStyle(texts: readonly string[]): NumberStyle {
  const text = texts.join("\n");
  const spacedCount =
    text.match(/^.{0,4}(?<!\d)\d{1,3}(?: \d{3})+(?:[.,]\d{2,3})?[^\d\n]{0,5}$/gm)?.length ?? 0;
  const punctuatedCount = text.match(/\d[.,']\d{3}[.,]\d\d/g)?.length ?? 0;
  const groupsWithSpaces = spacedCount > punctuatedCount;

  const numbers =
    text.match(groupsWithSpaces ? /\d+(?: \d{3}|[.,]\d+)*/g : /\d+(?:[.,]\d+)*/g) ?? [];
  const countValid = (mark: DecimalMark): number =>
    numbers.filter((number) => NUMBER_FORMATS[mark].test(number)).length;
  return { decimalMark: countValid(",") > countValid(".") ? "," : ".", groupsWithSpaces };
}

export function countDecimals(value: DecimalString): number {
  return value.split(".")[1]?.length ?? 0;
}

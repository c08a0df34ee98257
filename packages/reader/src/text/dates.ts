import { findBest } from "../statistics";
import { findMatches, terms } from "./terms";

export interface PrintedDate {
  match: RegExpExecArray;
  /** YYYY-MM-DD for each order in which the date is valid. They are equal unless it is numeric. */
  dayFirst: string | undefined;
  monthFirst: string | undefined;
}

const MONTHS = [
  terms`JAN[A-Z]*, ENE(?:RO)?, GEN(?:NAIO)?`,
  terms`[FE]E[BV][A-Z]*`,
  terms`MAR(?:CH|S|Z|ZO|CO)?, MRZ, MAART, MRT`,
  terms`A[PVB]R(?:ILE?)?`,
  terms`MA[YI]O?, MAG(?:GIO)?, MEI`,
  terms`JUN(?:E|I|IO|HO)?, JUIN, GIU(?:GNO)?`,
  terms`JUL(?:Y|I|IO|HO)?, JUIL(?:LET)?, LUG(?:LIO)?`,
  terms`AUG[A-Z]*, AOUT?, AGO(?:STO)?`,
  terms`SEP[A-Z]*, SET(?:T?EMBR[EO])?`,
  terms`O[CK]T[A-Z]*, OTT(?:OBRE)?, OUT(?:UBRO)?`,
  terms`NOV[A-Z]*`,
  terms`DE[CZ][A-Z]*, DIC(?:I?EMBRE)?`,
];

const GAP = String.raw`[ ,./'-]{0,3}`;
const MARK = String.raw` ?[./-] ?`;
const DAY = String.raw`(?<day>[0-3O]?\d)(?: ?(?:ST|ND|RD|TH|ER))?`;
const MONTH_NAME = String.raw`(?<monthName>[A-Z0][A-Z0][A-Z]{1,8})`;
const YEAR = String.raw`(?<year>1999|20\d\d|\d\d(?![\d:]))`;
const FULL_YEAR = String.raw`(?<year>20\d\d)`;

const DATE_FORMATS = [
  String.raw`${FULL_YEAR}(?:${MARK}| ?[年년] ?)(?<month>\d\d?)(?:${MARK}| ?[月월] ?)(?<day>\d\d?)`,
  String.raw`${FULL_YEAR}${GAP}${MONTH_NAME}${GAP}${DAY}(?!\d)`,
  String.raw`${DAY}(?: DE| OF| DAY OF)?${GAP}${MONTH_NAME}(?: DE)?${GAP}${YEAR}`,
  String.raw`(?<![A-Z])${MONTH_NAME}${GAP}${DAY}(?:${GAP}(?=20\d\d)|[ ,./'-]{1,3})${YEAR}`,
  String.raw`(?<first>\d\d?)${MARK}(?<second>\d\d?)${MARK}${YEAR}`,
  String.raw`(?<first>\d\d) (?<second>\d\d) ${FULL_YEAR}`,
  String.raw`(?<![A-Z/-])${FULL_YEAR}(?<month>[01]\d)(?<day>[0-3]\d)(?![\dA-Z/-])`,
].map((source) => new RegExp(String.raw`(?<!\d)${source}`));

export function findDate(foldedText: string): PrintedDate | undefined {
  const dates = DATE_FORMATS.flatMap((format) => findMatches(foldedText, format))
    .map(interpretDate)
    .filter(({ dayFirst, monthFirst }) => dayFirst ?? monthFirst);
  return findBest(dates, ({ match }) => -match.index);
}

/** Eight digits in a row are as likely to be a document number, so they do not count. */
export function startsWithDate(foldedText: string): boolean {
  const match = findDate(foldedText)?.match;
  return (
    match?.index === 0 && /\D/.test(match[0]) && !/^[\d/-]/.test(foldedText.slice(match[0].length))
  );
}

function interpretDate(match: RegExpExecArray): PrintedDate {
  const { year = "", month, monthName = "", day = "", first, second } = match.groups ?? {};
  const fullYear = Number(year.padStart(4, "20"));
  if (first && second) {
    return {
      match,
      dayFirst: buildCalendarDate(fullYear, Number(second), Number(first)),
      monthFirst: buildCalendarDate(fullYear, Number(first), Number(second)),
    };
  }
  const monthNumber = month ? Number(month) : parseMonthName(monthName);
  const date = buildCalendarDate(fullYear, monthNumber, Number(day.replace("O", "0")));
  return { match, dayFirst: date, monthFirst: date };
}

/** From 1 to 12, or 0 for any other word. */
function parseMonthName(word: string): number {
  return MONTHS.findIndex((name) => name.test(word)) + 1;
}

/** Undefined for a date that does not exist. */
export function buildCalendarDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

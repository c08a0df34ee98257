import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import { CURRENCY_MARK, isAmbiguousCurrencyMark, parseCurrencyMark } from "../text/currencies";
import { findDate, type PrintedDate } from "../text/dates";
import { foldText } from "../text/fold-text";
import { parseNumberAs, type DecimalMark } from "../text/numbers";

const MAX_VALUE_LENGTH = 48;
const TIME =
  /(?:T|,? +(?:A |- )?)\d\d?[:H]\d\d(?::\d\d(?:\.\d+)?)?(?: ?[AP]M)?(?: ?(?:Z|UTC|GMT|CES?T))?(?: ?[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(?:MON|TUE|WED|THU|FRI|SAT|SUN|LUN|MARDI|MER|JEU|VEN|SAM|DIM)[A-Z]*[.,]? /;
const SIGNED_NUMBER = /^([-+(]?) ?([.,]?\d(?:[\d.,' ]*\d)?) ?([-+)]|[CD]R?|DB|[SH])?$/;
const DEBIT_SUFFIXES = ["-", "D", "DR", "DB", "S"];

function foldCell(cell: string): string {
  return cell.length > MAX_VALUE_LENGTH ? "" : foldText(cell).replace(/\s+/g, " ");
}

/** The date of a cell that holds nothing else but a weekday or a time. */
export function parseDateCell(cell: string): PrintedDate | undefined {
  const text = foldCell(cell).replace(TIME, "").replace(WEEKDAY, "");
  const date = findDate(text);
  return date?.match[0] === text ? date : undefined;
}

/** Parses "-1 234,56 €", "(1,234.56)", "1.234,56-" and "1234.56 DR". */
export function parseAmountCell(cell: string, decimalMark: DecimalMark): Decimal | undefined {
  const text = foldCell(cell).replace(CURRENCY_MARK, "").replace(/ +/g, " ").trim();
  const [, prefix, digits = "", suffix = ""] = SIGNED_NUMBER.exec(text) ?? [];
  const magnitude = parseNumberAs(digits.replace(/^[.,]/, "0$&"), decimalMark);
  if (magnitude === undefined) return undefined;
  const isDebit = prefix === "-" || prefix === "(" || DEBIT_SUFFIXES.includes(suffix);
  return toDecimal(magnitude).times(isDebit ? -1 : 1);
}

export function isAmountCell(cell: string): boolean {
  return (parseAmountCell(cell, ".") ?? parseAmountCell(cell, ",")) !== undefined;
}

/** Spreadsheets show a dash for no amount. */
export function isBlankCell(cell: string): boolean {
  return /^[-–—]*$/.test(cell);
}

/** The currency that a cell or a heading names beyond doubt. */
export function findCurrency(text: string): string | undefined {
  const mark = CURRENCY_MARK.exec(foldCell(text))?.[0];
  return mark && !isAmbiguousCurrencyMark(mark) ? parseCurrencyMark(mark) : undefined;
}

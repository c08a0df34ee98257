import type { CalendarDate } from "@iom/core/dates";
import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import { parseTypedDecimal } from "@iom/core/money/parse-number";
import { buildCalendarDate } from "../text/dates";
import { StatementError } from "./statement-error";

/** Parses a number of an exchange format, where a lone comma or dot is the decimal mark. */
export function parseDecimalField(value: string, lineNumber: number): Decimal {
  const decimal = parseTypedDecimal(value, "fr");
  if (decimal === null) throw new StatementError({ reason: "invalid_amount", lineNumber, value });
  return toDecimal(decimal);
}

/** Parses YYYYMMDD or YYYY-MM-DD. Any time is ignored, so the date stays the bank's own. */
export function parseDateField(value: string, lineNumber: number): CalendarDate {
  const [, year, month, day] = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(value) ?? [];
  const date = buildCalendarDate(Number(year), Number(month), Number(day));
  if (!date) throw new StatementError({ reason: "invalid_date", lineNumber, value });
  return date;
}

/** SWIFT's rule: two-digit years run from 1980 to 2079. */
export function expandYear(twoDigits: string): number {
  return Number(twoDigits) + (Number(twoDigits) < 80 ? 2000 : 1900);
}

// How a table writes dates and numbers. The file itself settles it, or else the user does.
import type { CalendarDate } from "@iom/core/dates";
import type { Decimal } from "@iom/core/money/decimal";
import type { PrintedDate } from "../../text/dates";
import type { DecimalMark } from "../../text/numbers";
import { AmbiguityError, type DateOrder, type StatementAnswers } from "../questions";
import { StatementError } from "../statement-error";
import { isBlankCell, parseAmountCell, parseDateCell } from "./cells";
import type { TableLayout } from "./find-layout";
import { getCell, type TableRow } from "./rows";
import { DAY_FIRST_HEADING, toHeadingKey } from "./vocabulary";

export type Notation = Omit<StatementAnswers, "columns">;

function detectDecimalMark({ rows, columns }: TableLayout): DecimalMark | undefined {
  const { amount, debit, credit, balance } = columns;
  const cells = rows.flatMap((row) =>
    [amount, debit, credit, balance].map((index) => getCell(row, index)),
  );
  const hasPoint = cells.some((cell) => /\.\d\d?(?![\d.,])/.test(cell));
  const hasComma = cells.some((cell) => /,\d\d?(?![\d.,])/.test(cell));
  if (hasPoint === hasComma) return undefined;
  return hasPoint ? "." : ",";
}

function detectDateOrder(layout: TableLayout, decimalMark?: DecimalMark): DateOrder | undefined {
  const { preamble, headings, rows, columns } = layout;
  const dateCells = rows.map((row) => getCell(row, columns.date));
  for (const cell of new Set([...dateCells, ...preamble.flatMap((row) => row.cells)])) {
    const date = parseDateCell(cell);
    if (date && !date.monthFirst) return "dayFirst";
    if (date && !date.dayFirst) return "monthFirst";
  }
  // The month comes first only in English, with a decimal point, and never between dots.
  const isDayFirst =
    decimalMark === "," ||
    dateCells.some((cell) => /^\d+\.\d+\./.test(cell)) ||
    headings.some((heading) => DAY_FIRST_HEADING.test(toHeadingKey(heading)));
  return isDayFirst ? "dayFirst" : undefined;
}

export function detectNotation(layout: TableLayout, answers: StatementAnswers): Notation {
  const decimalMark = answers.decimalMark ?? detectDecimalMark(layout);
  return { decimalMark, dateOrder: answers.dateOrder ?? detectDateOrder(layout, decimalMark) };
}

/** Undefined for a blank cell. */
export function readAmount(
  row: TableRow,
  columnIndex: number | undefined,
  { decimalMark }: Notation,
): Decimal | undefined {
  const { lineNumber } = row;
  const value = getCell(row, columnIndex);
  if (isBlankCell(value)) return undefined;
  const amount = decimalMark && parseAmountCell(value, decimalMark);
  if (amount) return amount;

  const withPoint = parseAmountCell(value, ".");
  const withComma = parseAmountCell(value, ",");
  if (withPoint && withComma && !withPoint.eq(withComma)) {
    const readings = { ".": withPoint.toString(), ",": withComma.toString() };
    throw new AmbiguityError({ kind: "decimalMark", lineNumber, value, readings });
  }
  const onlyReading = withPoint ?? withComma;
  if (!onlyReading) throw new StatementError({ reason: "invalid_amount", lineNumber, value });
  return onlyReading;
}

export function resolveDate(
  printed: PrintedDate,
  lineNumber: number,
  { dateOrder }: Notation,
): CalendarDate {
  const { dayFirst, monthFirst } = printed;
  const [value] = printed.match;
  if (!dateOrder && dayFirst && monthFirst && dayFirst !== monthFirst) {
    const readings = { dayFirst, monthFirst };
    throw new AmbiguityError({ kind: "dateOrder", lineNumber, value, readings });
  }
  const date = printed[dateOrder ?? "dayFirst"];
  if (!date) throw new StatementError({ reason: "invalid_date", lineNumber, value });
  return date;
}

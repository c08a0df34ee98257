import type { CalendarDate } from "@iom/core/dates";
import type { Decimal } from "@iom/core/money/decimal";
import { isBlankCell } from "../../tabular/cells";
import { detectNotation, resolveAmount, resolveDate, type Notation } from "../../tabular/notation";
import { getCell, type TableRow } from "../../tabular/rows";
import type { PrintedDate } from "../../text/dates";
import { StatementError } from "../statement-error";
import type { TableLayout } from "./find-layout";
import { DAY_FIRST_HEADING, toHeadingKey } from "./vocabulary";

export function detectStatementNotation(layout: TableLayout, answers: Notation): Notation {
  const { preamble, headings, rows, columns } = layout;
  const { date, amount, debit, credit, balance } = columns;
  const amountCells = rows.flatMap((row) =>
    [amount, debit, credit, balance].map((index) => getCell(row, index)),
  );
  const dateCells = [
    ...rows.map((row) => getCell(row, date)),
    ...preamble.flatMap((row) => row.cells),
  ];

  const hasDayFirstHeading = headings.some((heading) =>
    DAY_FIRST_HEADING.test(toHeadingKey(heading)),
  );
  return detectNotation({ amountCells, dateCells, hasDayFirstHeading }, answers);
}

/** Undefined for a blank cell. */
export function readAmount(
  row: TableRow,
  columnIndex: number | undefined,
  notation: Notation,
): Decimal | undefined {
  const { lineNumber } = row;
  const value = getCell(row, columnIndex);
  if (isBlankCell(value)) return undefined;
  const amount = resolveAmount(value, lineNumber, notation);
  if (!amount) throw new StatementError({ reason: "invalid_amount", lineNumber, value });
  return amount;
}

export function readDate(
  printed: PrintedDate,
  lineNumber: number,
  notation: Notation,
): CalendarDate {
  const date = resolveDate(printed, lineNumber, notation);
  if (date) return date;
  throw new StatementError({ reason: "invalid_date", lineNumber, value: printed.match[0] });
}

import { LIMITS } from "@iom/core/limits";
import { isAmountCell, isBlankCell, parseDateCell } from "../../tabular/cells";
import { getCell, type TableRow } from "../../tabular/rows";
import type { PrintedDate } from "../../text/dates";
import { keepAlphanumerics } from "../../text/fold-text";
import { StatementError } from "../statement-error";
import { isHeadingRow, type TableLayout } from "./find-layout";
import { BALANCE_LABEL, TOTAL_LABEL, UNBOOKED_STATUS } from "./vocabulary";

export interface BookedRow extends TableRow {
  printedDate: PrintedDate;
}

/** LCL's balance rows have a date, an amount, no kind of operation, and the account's number. */
const LCL_BALANCE_ROW = /^[\d/]+\|[-\d, ]+\|\|\d{5} ?\d{5,10}[A-Z]\|*$/;

function hasLabel({ cells }: TableRow, label: RegExp): boolean {
  return cells.some((cell) => label.test(keepAlphanumerics(cell)));
}

function listAmountColumns({ columns }: TableLayout): number[] {
  const { amount, debit, credit } = columns;
  return (amount === undefined ? [debit, credit] : [amount]).filter((index) => index !== undefined);
}

/** A pending line says so, or has the date of the operation but no booking date yet. */
function isUnbooked(row: TableRow, { columns }: TableLayout): boolean {
  const date = getCell(row, columns.date);
  const labels = [getCell(row, columns.status), date].map(keepAlphanumerics);
  return (
    labels.some((label) => UNBOOKED_STATUS.test(label)) ||
    (isBlankCell(date) && row.cells.some(parseDateCell))
  );
}

/** An unquoted delimiter shifts the cells after it, and a cut row lacks its last ones. */
function assertAligned(row: TableRow, layout: TableLayout): void {
  const { cells, lineNumber } = row;
  const { headings, referenceColumns } = layout;
  const endsWithLabel = referenceColumns.includes(headings.length - 1);
  const hasExtraCells =
    headings.length > 0 && !endsWithLabel && cells.slice(headings.length).some(Boolean);
  if (hasExtraCells || cells.length <= Math.min(...listAmountColumns(layout))) {
    throw new StatementError({ reason: "misaligned_columns", lineNumber });
  }
}

/** A row without a date may be a total, a note or repeated headings, but not a line. */
function assertNotLine(row: TableRow, layout: TableLayout): void {
  const { cells, lineNumber } = row;
  if (isHeadingRow(row)) {
    const isMoved = listAmountColumns(layout).some(
      (index) => cells[index] !== layout.headings[index],
    );
    if (isMoved) throw new StatementError({ reason: "misaligned_columns", lineNumber });
  }
  const hasAmount = listAmountColumns(layout).some((index) => isAmountCell(getCell(row, index)));
  const value = getCell(row, layout.columns.date);
  const isTotal = !/^\d/.test(value) && hasLabel(row, TOTAL_LABEL);
  if (hasAmount && !isTotal)
    throw new StatementError({ reason: "invalid_date", lineNumber, value });
}

/** Counts without parsing, so that a table past the limit is refused at once. */
function assertLineCount({ rows, columns }: TableLayout): void {
  const datedRows = rows.filter((row) => /\d/.test(getCell(row, columns.date)));
  if (datedRows.length > LIMITS.statementLineCount) {
    throw new StatementError({ reason: "too_many_lines" });
  }
}

/** Separates the booked lines from pending and refused ones, balances, totals and notes. */
export function selectRows(layout: TableLayout): { rows: BookedRow[]; skippedLineCount: number } {
  assertLineCount(layout);
  const amountColumns = listAmountColumns(layout);
  const rows: BookedRow[] = [];
  let skippedLineCount = 0;
  for (const row of layout.rows) {
    if (hasLabel(row, BALANCE_LABEL) || LCL_BALANCE_ROW.test(row.cells.join("|"))) continue;
    if (isUnbooked(row, layout)) {
      skippedLineCount += 1;
      continue;
    }
    const printedDate = parseDateCell(getCell(row, layout.columns.date));
    if (!printedDate) {
      assertNotLine(row, layout);
      continue;
    }
    assertAligned(row, layout);
    if (amountColumns.some((index) => !isBlankCell(getCell(row, index)))) {
      rows.push({ ...row, printedDate });
    } else if (!row.cells.some(isAmountCell)) {
      // With a figure in another column, it would be a day's balance or a part of a batch.
      throw new StatementError({ reason: "missing_amount", lineNumber: row.lineNumber });
    }
  }
  return { rows, skippedLineCount };
}

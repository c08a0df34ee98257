import { sumDecimals, ZERO, type Decimal } from "@iom/core/money/decimal";
import { parseAmountCell } from "../../tabular/cells";
import type { Notation } from "../../tabular/notation";
import { getCell, type TableRow } from "../../tabular/rows";
import { keepAlphanumerics } from "../../text/fold-text";
import { StatementError } from "../statement-error";
import type { TableLayout } from "./find-layout";
import { readAmount } from "./notation";
import { CREDIT_WORD, DEBIT_WORD } from "./vocabulary";

/** Returns a row's amount, negative for a debit. */
export type AmountReader = (row: TableRow) => Decimal;

function countSigns(
  rows: readonly TableRow[],
  columnIndex?: number,
): Record<"negative" | "positive", number> {
  const amounts = rows
    .map((row) => getCell(row, columnIndex))
    .map((cell) => parseAmountCell(cell, ",") ?? parseAmountCell(cell, "."));
  return {
    negative: amounts.filter((amount) => amount?.lt(0)).length,
    positive: amounts.filter((amount) => amount?.gt(0)).length,
  };
}

/** Banks print debits with or without a minus. The sign that a column seldom has is a reversal. */
function createTwoColumnReader({ rows, columns }: TableLayout, notation: Notation): AmountReader {
  function getUsualSign(columnIndex?: number): number {
    const { negative, positive } = countSigns(rows, columnIndex);
    return negative > positive ? -1 : 1;
  }
  const debitFactor = -getUsualSign(columns.debit);
  const creditFactor = getUsualSign(columns.credit);
  return (row) =>
    sumDecimals([
      readAmount(row, columns.debit, notation)?.times(debitFactor) ?? 0,
      readAmount(row, columns.credit, notation)?.times(creditFactor) ?? 0,
    ]);
}

function readDirection(row: TableRow, columnIndex: number): number {
  const value = getCell(row, columnIndex);
  if (value === "-" || DEBIT_WORD.test(keepAlphanumerics(value))) return -1;
  if (value === "+" || CREDIT_WORD.test(keepAlphanumerics(value))) return 1;
  throw new StatementError({ reason: "invalid_direction", lineNumber: row.lineNumber, value });
}

export function createAmountReader(layout: TableLayout, notation: Notation): AmountReader {
  const { amount, direction } = layout.columns;
  if (amount === undefined) return createTwoColumnReader(layout, notation);

  const readPrinted: AmountReader = (row) => readAmount(row, amount, notation) ?? ZERO;
  if (direction === undefined || countSigns(layout.rows, amount).negative > 0) return readPrinted;
  return (row) => readPrinted(row).times(readDirection(row, direction));
}

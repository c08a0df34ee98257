import { groupBy } from "@iom/core/collections";
import type { Decimal } from "@iom/core/money/decimal";
import { parseTypedDecimal } from "@iom/core/money/parse-number";
import { isValidIBAN } from "ibantools";
import { findCurrency } from "../../tabular/cells";
import { getCell, type TableRow } from "../../tabular/rows";
import { keepAlphanumerics } from "../../text/fold-text";
import { AmbiguousColumnsError, isChoiceComplete, type StatementAnswers } from "../questions";
import { buildLine, type AccountStatement, type LineSource } from "../statement";
import { previewTable, type TableLayout } from "./find-layout";
import { detectStatementNotation, readAmount, readDate } from "./notation";
import { computeRunningGap } from "./running-balance";
import { selectRows } from "./select-rows";
import { createAmountReader } from "./signed-amounts";
import { FEE_EXCLUDED_HEADING, toHeadingKey } from "./vocabulary";

/** The currency printed in the amount columns of a row of cells or of headings. */
function findAmountCurrency(
  cells: readonly string[],
  { columns }: TableLayout,
): string | undefined {
  return [columns.amount, columns.debit, columns.credit]
    .map((index) => (index === undefined ? undefined : findCurrency(cells[index] ?? "")))
    .find(Boolean);
}

function readCurrency(row: TableRow, layout: TableLayout): string | undefined {
  const cell = getCell(row, layout.columns.currency).toUpperCase();
  return (
    findCurrency(cell) ?? /^[A-Z]{3}$/.exec(cell)?.[0] ?? findAmountCurrency(row.cells, layout)
  );
}

function isFeeExcluded({ headings, columns }: TableLayout): boolean {
  const keys = headings.map(toHeadingKey);
  const isTotal = keys.some((key, index) => index === columns.amount && key.includes("TOTAL"));
  return !isTotal && keys.some((key) => FEE_EXCLUDED_HEADING.test(key));
}

/** Wise prints a fee on its transfer's row even when it debits it on a row of its own. */
function listIdsWithFeeRow(rows: readonly TableRow[], { columns }: TableLayout): Set<string> {
  return new Set(
    rows.flatMap(
      (row) => /Wise Charges for: (\S+)/.exec(getCell(row, columns.reference))?.[1] ?? [],
    ),
  );
}

function readTexts(
  row: TableRow,
  { columns, referenceColumns }: TableLayout,
  amount: Decimal,
): Omit<LineSource, "date" | "amount" | "currency"> {
  const party = getCell(row, amount.lt(0) ? columns.payee : (columns.payer ?? columns.payee));
  return {
    id: getCell(row, columns.id),
    referenceParts: referenceColumns.map((index) => getCell(row, index)),
    counterparty: getCell(row, columns.counterparty) || party,
    foreignCurrency: findCurrency(getCell(row, columns.foreignCurrency ?? columns.foreignAmount)),
    // A rate has no thousands separator, so a lone mark is its decimal mark.
    fxRate: parseTypedDecimal(getCell(row, columns.fxRate), "fr") ?? undefined,
  };
}

/** Reads a CSV file or a worksheet. It gives a statement per account and currency. */
export function readTable(layout: TableLayout, answers: StatementAnswers): AccountStatement[] {
  if (!isChoiceComplete(layout.columns)) {
    throw new AmbiguousColumnsError(previewTable(layout));
  }
  const { columns, headings, preamble } = layout;
  const { rows, skippedLineCount } = selectRows(layout);
  const notation = detectStatementNotation(layout, answers);
  const readSignedAmount = createAmountReader({ ...layout, rows }, notation);
  const headingCurrency = findAmountCurrency(headings, layout);
  const deductsFee = isFeeExcluded(layout);
  const idsWithFeeRow = listIdsWithFeeRow(rows, layout);
  const iban = preamble
    .flatMap((row) => row.cells.map(keepAlphanumerics))
    .find((key) => isValidIBAN(key));

  const entries = rows.map((row) => {
    const amount = readSignedAmount(row);
    const fees = readAmount(row, columns.fees, notation)?.abs();
    const line = buildLine({
      ...readTexts(row, layout, amount),
      date: readDate(row.printedDate, row.lineNumber, notation),
      amount: deductsFee ? amount.minus(fees ?? 0) : amount,
      currency: headingCurrency ?? readCurrency(row, layout) ?? null,
      foreignAmount: readAmount(row, columns.foreignAmount, notation),
      fees: idsWithFeeRow.has(getCell(row, columns.id)) ? undefined : fees,
    });
    const accountNumber = getCell(row, columns.account) || (iban ?? null);
    return { line, accountNumber, balance: readAmount(row, columns.balance, notation) };
  });
  if (entries.length === 0) {
    return [{ accountNumber: null, currency: null, lines: [], skippedLineCount, balanceGap: null }];
  }

  const groups = groupBy(entries, ({ accountNumber, line }) => `${accountNumber} ${line.currency}`);
  return [...groups.values()].map((group, index) => ({
    accountNumber: group[0].accountNumber,
    currency: group[0].line.currency,
    lines: group.map(({ line }) => line),
    skippedLineCount: index === 0 ? skippedLineCount : 0,
    balanceGap: computeRunningGap(group),
  }));
}

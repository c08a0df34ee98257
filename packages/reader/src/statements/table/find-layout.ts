import { isCurrency } from "@iom/core/money/currency";
import { isAmountCell, parseDateCell } from "../../tabular/cells";
import { previewColumns, sampleColumns } from "../../tabular/columns";
import { getCell, isRepeatedHeading, SAMPLE_ROW_COUNT, type TableRow } from "../../tabular/rows";
import { keepAlphanumerics } from "../../text/fold-text";
import type { ColumnChoice, TablePreview } from "../questions";
import { CREDIT_WORD, DEBIT_WORD, HEADINGS, toHeadingKey, type ColumnRole } from "./vocabulary";

export type Columns = Partial<Record<ColumnRole, number>>;

export interface TableLayout {
  /** The rows above the headings. */
  preamble: TableRow[];
  /** Empty when the table has none. */
  headings: string[];
  rows: TableRow[];
  columns: Columns;
  /** Banks spread a label over several columns. */
  referenceColumns: number[];
}

const ROLES = Object.keys(HEADINGS) as ColumnRole[];
const AMOUNT_ROLES: ColumnRole[] = ["amount", "debit", "credit"];

function findIndexes<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number[] {
  return items.flatMap((item, index) => (predicate(item) ? [index] : []));
}

/** The columns whose headings suit `role`, grouped by preference. */
function matchHeadings(keys: readonly string[], role: ColumnRole): number[][] {
  return HEADINGS[role]
    .map((pattern) => findIndexes(keys, (key) => pattern.test(key)))
    .filter((indexes) => indexes.length > 0);
}

function isLineRow({ cells }: TableRow): boolean {
  return (
    cells.some(parseDateCell) && cells.some((cell) => !parseDateCell(cell) && isAmountCell(cell))
  );
}

export function isHeadingRow({ cells }: Pick<TableRow, "cells">): boolean {
  const keys = cells.map(toHeadingKey);
  const hasRole = (role: ColumnRole): boolean => matchHeadings(keys, role).length > 0;
  return hasRole("date") && AMOUNT_ROLES.some(hasRole) && !cells.some(parseDateCell);
}

/** Looks at every row: the first debit may come late, and missing it would flip its sign. */
function findDirectionColumn(rows: readonly TableRow[]): number | undefined {
  const isDebit = (cell: string): boolean => DEBIT_WORD.test(keepAlphanumerics(cell));
  const isCredit = (cell: string): boolean => CREDIT_WORD.test(keepAlphanumerics(cell));
  const columns = (rows[0]?.cells ?? []).map((_, index) =>
    rows.map((row) => getCell(row, index)).filter(Boolean),
  );
  return findIndexes(
    columns,
    (cells) =>
      cells.some((cell) => /^d[eé]bit$/i.test(cell)) ||
      (cells.every((cell) => isDebit(cell) || isCredit(cell)) && cells.some(isDebit)),
  )[0];
}

type Assignment = Pick<TableLayout, "columns" | "referenceColumns">;

function assignByHeadings(headings: string[], samples: string[][]): Assignment {
  const keys = headings.map(toHeadingKey);
  const columns: Columns = {};
  for (const role of ROLES) columns[role] = matchHeadings(keys, role)[0]?.[0];

  // "Valuta" is a date in German and a currency in Italian, so the cells have a say.
  const dateColumns = matchHeadings(keys, "date").flat();
  columns.date = dateColumns.find((index) => samples[index]?.some(parseDateCell)) ?? columns.date;
  // Two columns with equal claims to the amount are left for the user to choose between.
  if (matchHeadings(keys, "amount")[0]?.length !== 1) columns.amount = undefined;
  if (columns.debit !== undefined && columns.credit !== undefined) columns.amount = undefined;

  // Under unknown headings, every text column is kept, so that no reference is lost.
  const byContent = assignByContent(samples);
  const referenceColumns = matchHeadings(keys, "reference")[0] ?? byContent.referenceColumns;
  if (keys[byContent.columns.currency ?? -1] === "VALUTA")
    columns.currency = byContent.columns.currency;
  return { columns: { ...columns, reference: referenceColumns[0] }, referenceColumns };
}

/** Without headings, the amount is known only when a single column can be it. */
function assignByContent(samples: string[][]): Assignment {
  const isNumeric = (cell: string): boolean => isAmountCell(cell) && !parseDateCell(cell);
  const [date] = findIndexes(samples, (cells) => cells.some(parseDateCell));
  const amounts = findIndexes(
    samples,
    (cells) => cells.every(isNumeric) && cells.some((cell) => /[-.,]/.test(cell)),
  );
  const [currency] = findIndexes(samples, (cells) => cells.length > 0 && cells.every(isCurrency));
  const referenceColumns = findIndexes(samples, (cells) =>
    cells.some((cell) => /\p{L}{2}/u.test(cell) && !isCurrency(cell) && !parseDateCell(cell)),
  );
  const amount = amounts.length === 1 ? amounts[0] : undefined;
  return { columns: { date, amount, currency, reference: referenceColumns[0] }, referenceColumns };
}

function splitTable(rows: TableRow[]): Omit<TableLayout, keyof Assignment> | null {
  const firstRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const headingIndex = firstRows.findIndex(isHeadingRow);
  const start = headingIndex === -1 ? firstRows.findIndex(isLineRow) : headingIndex + 1;
  if (start === -1) return null;

  const cellsAbove = rows[start - 1]?.cells ?? [];
  const hasHeadings = headingIndex !== -1 || cellsAbove.filter(Boolean).length >= 3;
  return {
    preamble: rows.slice(0, hasHeadings ? start - 1 : start),
    headings: hasHeadings ? cellsAbove : [],
    rows: rows.slice(start),
  };
}

/** Null when `rows` hold no table of dates and amounts. */
export function findLayout(rows: TableRow[]): TableLayout | null {
  const table = splitTable(rows);
  if (!table) return null;
  const { headings } = table;
  const samples = sampleColumns(headings, table.rows);
  const assignment =
    headings.length > 0 ? assignByHeadings(headings, samples) : assignByContent(samples);
  assignment.columns.direction ??= findDirectionColumn(
    table.rows.filter((row) => !isRepeatedHeading(row, headings)),
  );
  return { ...table, ...assignment };
}

export function applyChoice(layout: TableLayout, choice: ColumnChoice): TableLayout {
  const { date, amount, debit, credit, reference, counterparty } = choice;
  const chosenReferences = reference === undefined ? [] : [reference];
  return {
    ...layout,
    columns: { ...layout.columns, date, amount, debit, credit, reference, counterparty },
    referenceColumns:
      reference === layout.columns.reference ? layout.referenceColumns : chosenReferences,
  };
}

export function previewTable({ headings, rows, columns }: TableLayout): TablePreview {
  const { date, amount, debit, credit, reference, counterparty } = columns;
  return {
    columns: previewColumns(headings, rows),
    choice: { date, amount, debit, credit, reference, counterparty },
  };
}

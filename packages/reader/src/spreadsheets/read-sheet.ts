import { LIMITS } from "@iom/core/limits";
import type { Currency } from "@iom/core/money/currency";
import {
  CELL_TYPES,
  NUMERIC_CELL_TYPES,
  SPREADSHEETS,
  type CellType,
  type RowIssue,
  type RowValues,
  type SpreadsheetField,
  type SpreadsheetKind,
  type SpreadsheetRow,
} from "@iom/core/spreadsheets";
import { previewColumns, type ColumnPreview } from "../tabular/columns";
import {
  AmbiguousNotationError,
  detectNotation,
  type Notation,
  type NotationQuestion,
} from "../tabular/notation";
import { getCell } from "../tabular/rows";
import { convertCell } from "./convert-cell";
import { findHeadingRow } from "./find-headings";
import { FRENCH_HEADING, guessColumns, toHeadingKey, type ColumnMapping } from "./headings";
import type { Sheet, SheetRow } from "./open-spreadsheet";
import { isRecordRow } from "./select-rows";

/** What the user said of a sheet. What they did not say is detected. */
export interface SheetAnswers extends Notation {
  /** Null when the sheet has no headings. */
  headingRowNumber?: number | null;
  mapping?: ColumnMapping;
  /** Values for every row, of fields that have no column. */
  constants?: RowValues;
}

export interface SheetOptions extends SheetAnswers {
  kind: SpreadsheetKind;
  /** The fields that the member may write. */
  fields: readonly SpreadsheetField[];
  baseCurrency: Currency;
}

export interface ConvertedRows {
  rows: SpreadsheetRow[];
  /** A cell with an error is left out of its row. */
  errors: RowIssue[];
  /** Subtitles, totals and footers. */
  skippedRowNumbers: number[];
}

export type SheetResult =
  | ConvertedRows
  | { question: NotationQuestion }
  | { missingFields: SpreadsheetField[] }
  | { failure: "no_rows" | "too_many_rows" };

/** Plain data, so that it can leave a worker. */
export interface SheetReading {
  headingRowNumber: number | null;
  columns: ColumnPreview[];
  mapping: ColumnMapping;
  result: SheetResult;
}

interface MappedColumn {
  field: SpreadsheetField;
  type: CellType;
  index: number;
  heading: string;
}

interface Table {
  headings: readonly string[];
  rows: readonly SheetRow[];
  columns: readonly MappedColumn[];
}

/** A workbook's numbers have no notation, so only text counts. */
function listTexts({ rows, columns }: Table, types: readonly CellType[]): string[] {
  return columns
    .filter(({ type }) => types.includes(type))
    .flatMap(({ index }) =>
      rows.filter((row) => row.numbers?.[index] === undefined).map((row) => getCell(row, index)),
    );
}

function detectSheetNotation(table: Table, answers: Notation): Notation {
  const evidence = {
    amountCells: listTexts(table, NUMERIC_CELL_TYPES),
    dateCells: listTexts(table, ["date"]),
    hasDayFirstHeading: table.headings.some((heading) =>
      FRENCH_HEADING.test(toHeadingKey(heading)),
    ),
  };
  return detectNotation(evidence, answers);
}

/** An unquoted delimiter shifts the cells of a CSV row into the wrong columns. */
function hasExtraCells({ cells, numbers }: SheetRow, { headings }: Table): boolean {
  return numbers === undefined && headings.length > 0 && cells.slice(headings.length).some(Boolean);
}

function convertRows(table: Table, options: SheetOptions): Pick<ConvertedRows, "rows" | "errors"> {
  const context = { ...detectSheetNotation(table, options), baseCurrency: options.baseCurrency };
  const errors: RowIssue[] = [];
  const rows = table.rows.map((row) => {
    const rowNumber = row.lineNumber;
    const values: RowValues = { ...options.constants };
    if (hasExtraCells(row, table)) errors.push({ rowNumber, field: null, code: "extra_cells" });

    for (const { field, type, index, heading } of table.columns) {
      const cell = { text: getCell(row, index), number: row.numbers?.[index], heading, rowNumber };
      const conversion = convertCell(cell, type, context);
      if (typeof conversion === "string") values[field] = conversion;
      else if (conversion) errors.push({ rowNumber, field, code: conversion.error });
    }
    return { rowNumber, values };
  });
  return { rows, errors };
}

function readTable(table: Table, options: SheetOptions): SheetResult {
  const givenFields = [
    ...table.columns.map(({ field }) => field),
    ...Object.keys(options.constants ?? {}),
  ];
  const missingFields = SPREADSHEETS[options.kind].requiredFields
    .filter((group) => !group.some((field) => givenFields.includes(field)))
    .map(([field]) => field);
  if (missingFields.length > 0) return { missingFields };

  const textColumns = table.columns.filter(({ type }) => !NUMERIC_CELL_TYPES.includes(type));
  const filter = { headings: table.headings, textColumns: textColumns.map(({ index }) => index) };
  const records = new Set(table.rows.filter((row) => isRecordRow(row, filter)));
  if (records.size === 0) return { failure: "no_rows" };
  if (records.size > LIMITS.spreadsheetRowCount) return { failure: "too_many_rows" };

  const skippedRowNumbers = table.rows
    .filter((row) => !records.has(row))
    .map((row) => row.lineNumber);
  try {
    return { ...convertRows({ ...table, rows: [...records] }, options), skippedRowNumbers };
  } catch (error) {
    if (error instanceof AmbiguousNotationError) return { question: error.question };
    throw error;
  }
}

/** Converts a sheet to the rows of `importSpreadsheet`, or says what stands in the way. */
export function readSheet(sheet: Sheet, options: SheetOptions): SheetReading {
  const {
    kind,
    fields,
    headingRowNumber = findHeadingRow(sheet.rows, kind)?.lineNumber ?? null,
  } = options;
  const headings = sheet.rows.find((row) => row.lineNumber === headingRowNumber)?.cells ?? [];
  const rows = sheet.rows.filter((row) => row.lineNumber > (headingRowNumber ?? 0));
  const mapping = options.mapping ?? guessColumns(kind, headings);
  const columns = fields.flatMap((field) => {
    const index = mapping[field];
    if (index === undefined) return [];
    return { field, type: CELL_TYPES[field], index, heading: headings[index] ?? "" };
  });
  return {
    headingRowNumber,
    columns: previewColumns(headings, rows),
    mapping: Object.fromEntries(columns.map(({ field, index }) => [field, index])),
    result: sheet.isTruncated
      ? { failure: "too_many_rows" }
      : readTable({ headings, rows, columns }, options),
  };
}

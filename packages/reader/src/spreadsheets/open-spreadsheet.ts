import { LIMITS } from "@iom/core/limits";
import type { DecimalString } from "@iom/core/money/decimal";
import type { SpreadsheetKind } from "@iom/core/spreadsheets";
import { normalizeLineEndings } from "../sources/csv";
import { decodeText } from "../sources/decode-text";
import { DocumentError } from "../sources/document-error";
import { inspectFile } from "../sources/inspect-file";
import { readWorkbookSheets, type WorkbookCell } from "../sources/workbook";
import { hasText, splitCsv, unquoteCell, type TableRow } from "../tabular/rows";
import { guessSheet } from "./find-headings";
import { countHeadings } from "./headings";

/** Leaves room for titles, blank rows and subtotals. */
const MAX_RECORD_COUNT = 2 * LIMITS.spreadsheetRowCount;

/** The soft hyphen, zero-width spaces and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

export interface SheetRow extends TableRow {
  /** The values of a workbook's numeric cells, by column. Absent in CSV, which is all text. */
  numbers?: (DecimalString | undefined)[];
}

export interface Sheet {
  /** Empty for CSV. */
  name: string;
  /** Without blank rows. */
  rows: SheetRow[];
  /** The sheet has more rows than were parsed. */
  isTruncated: boolean;
}

export interface OpeningFailure {
  reason: "not_a_spreadsheet" | "malformed" | "too_large" | "encrypted";
  rowNumber?: number;
}

/** Plain data, so that it can leave a worker. */
export type SpreadsheetOpening =
  { sheets: Sheet[]; guessedSheet: Sheet } | { failure: OpeningFailure };

/** One line, without the invisible characters that would make two equal names differ. */
function cleanCell(text: string): string {
  if (text === "") return text;
  return unquoteCell(
    text
      .normalize()
      .replace(INVISIBLE_CHARACTERS, "")
      .replace(/[\s\p{Cc}]+/gu, " "),
  );
}

function buildSheet(name: string, records: Omit<SheetRow, "lineNumber">[]): Sheet {
  const rows = records.map(({ cells, numbers }, index) => ({
    cells: cells.slice(0, LIMITS.spreadsheetColumnCount).map(cleanCell),
    numbers,
    lineNumber: index + 1,
  }));
  const filledRows = rows.filter(hasText);
  // Excel saves formatted empty rows too, so only text near the cut says that more may follow.
  const lastLineNumber = filledRows.at(-1)?.lineNumber ?? 0;
  const isTruncated =
    records.length >= MAX_RECORD_COUNT && lastLineNumber > LIMITS.spreadsheetRowCount;
  return { name, rows: filledRows, isTruncated };
}

function toRecord(cells: readonly WorkbookCell[]): Omit<SheetRow, "lineNumber"> {
  return {
    cells: cells.map(({ text, error }) => error ?? text),
    numbers: cells.map(({ number }) => number),
  };
}

function toOpening(allSheets: readonly Sheet[], kind: SpreadsheetKind): SpreadsheetOpening {
  const sheets = allSheets.filter(({ rows }) => rows.length > 0);
  const guessedSheet = guessSheet(sheets, kind);
  return guessedSheet ? { sheets, guessedSheet } : { failure: { reason: "not_a_spreadsheet" } };
}

function openWorkbook(bytes: Uint8Array, kind: SpreadsheetKind): SpreadsheetOpening {
  const sheets = readWorkbookSheets(bytes, MAX_RECORD_COUNT).map(({ name, rows }) =>
    buildSheet(name, rows.map(toRecord)),
  );
  return toOpening(sheets, kind);
}

function openCsv(bytes: Uint8Array, kind: SpreadsheetKind): SpreadsheetOpening {
  const { records, malformedIndex } = splitCsv(normalizeLineEndings(decodeText(bytes)), {
    maxRecordCount: MAX_RECORD_COUNT,
    scoreRecords: (sample) => Math.max(0, ...sample.map((cells) => countHeadings(kind, cells))),
  });
  if (malformedIndex !== undefined) {
    return { failure: { reason: "malformed", rowNumber: malformedIndex + 1 } };
  }
  const textRecords = records.map((cells) => ({ cells }));
  return toOpening([buildSheet("", textRecords)], kind);
}

/** Splits CSV, .xlsx or .xls into sheets of cells. The content decides the format. */
export function openSpreadsheet(bytes: Uint8Array, kind: SpreadsheetKind): SpreadsheetOpening {
  try {
    const format = inspectFile(bytes);
    if (format === "workbook") return openWorkbook(bytes, kind);
    if (format === "delimited_text") return openCsv(bytes, kind);
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    const { reason } = error;
    if (reason === "too_large" || reason === "encrypted") return { failure: { reason } };
  }
  return { failure: { reason: "not_a_spreadsheet" } };
}

import { LIMITS } from "@iom/core/limits";
import Papa from "papaparse";
import { readWorkbookRows } from "../../sources/workbook";
import { StatementError } from "../statement-error";
import { isAmountCell, parseDateCell } from "./cells";

export interface TableRow {
  cells: string[];
  lineNumber: number;
}

/** In order of preference. */
const DELIMITERS = ["\t", ";", ",", "|"];
const SAMPLE_ROW_COUNT = 60;
/** Leaves room for headings, blank rows and pending lines. */
const MAX_ROW_COUNT = 3 * LIMITS.statementLineCount;

export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (cells[columnIndex] ?? "");
}

/** Banks write `="0123"` or `'0123` to stop a spreadsheet from reading a number. */
function unquoteCell(cell: string): string {
  return cell
    .trim()
    .replace(/^=?"(.*)"$|^'(?=[\d+-])/, "$1")
    .trim();
}

function toRows(records: string[][], countLines: (cells: string[]) => number): TableRow[] {
  if (records.length > MAX_ROW_COUNT) throw new StatementError({ reason: "too_many_lines" });
  let lineNumber = 1;
  return records.map((cells) => {
    const row = { cells: cells.map(unquoteCell), lineNumber };
    lineNumber += countLines(cells);
    return row;
  });
}

function hasText(row: TableRow): boolean {
  return row.cells.some(Boolean);
}

function parseCsv(text: string, delimiter: string, rowCount: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: rowCount });
}

/** The delimiter that isolates a date and an amount on the most rows, or else the most cells. */
function chooseDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseCsv(text, delimiter, SAMPLE_ROW_COUNT).data.map((row) =>
      row.map(unquoteCell),
    );
    const lines = rows.filter((row) => row.some(parseDateCell) && row.some(isAmountCell));
    return { delimiter, lineCount: lines.length, cellCount: rows.flat().length };
  });
  scores.sort((a, b) => b.lineCount - a.lineCount || b.cellCount - a.cellCount);
  return scores[0]?.delimiter ?? ";";
}

export function readCsvRows(text: string): TableRow[] {
  const { data, errors } = parseCsv(text, chooseDelimiter(text), MAX_ROW_COUNT + 1);
  const rows = toRows(data, (cells) => cells.join("").split("\n").length);
  for (const { code, row: rowIndex = 0 } of errors) {
    // A stray quote is harmless, unless it makes its cell swallow the lines that follow.
    const row = rows[rowIndex];
    if (code === "MissingQuotes" || row?.cells.some((cell) => cell.includes("\n"))) {
      throw new StatementError({ reason: "malformed", lineNumber: row?.lineNumber });
    }
  }
  return rows.filter(hasText);
}

export function readSheetRows(bytes: Uint8Array): TableRow[][] {
  return readWorkbookRows(bytes, MAX_ROW_COUNT + 1).map((sheet) =>
    toRows(sheet, () => 1).filter(hasText),
  );
}

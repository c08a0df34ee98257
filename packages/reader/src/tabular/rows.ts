import { DELIMITERS, parseCsv } from "../sources/csv";
import { assertLineLengths } from "../sources/source-limits";

export interface TableRow {
  cells: string[];
  lineNumber: number;
}

/** How many of the first rows decide a table's delimiter, headings and columns. */
export const SAMPLE_ROW_COUNT = 60;

export function getCell({ cells }: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (cells[columnIndex] ?? "");
}

/** Exports write `="0123"` or `'0123` to stop a spreadsheet from reading a number or a formula. */
export function unquoteCell(cell: string): string {
  return cell
    .trim()
    .replace(/^=?"([^"]*)"$|^'(?='*[\d=+@-])/, "$1")
    .trim();
}

export function hasText(row: TableRow): boolean {
  return row.cells.some(Boolean);
}

export function isRepeatedHeading({ cells }: TableRow, headings: readonly string[]): boolean {
  return cells.every((cell, index) => cell === headings[index]);
}

interface CsvOptions {
  maxRecordCount: number;
  /** How much of the expected content a delimiter isolates. Ties go to the one with most cells. */
  scoreRecords: (records: string[][]) => number;
}

function chooseDelimiter(text: string, { scoreRecords }: CsvOptions): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = parseCsv(text, delimiter, SAMPLE_ROW_COUNT);
    const records = data.map((cells) => cells.map(unquoteCell));
    return { delimiter, score: scoreRecords(records), cellCount: records.flat().length };
  });
  scores.sort((a, b) => b.score - a.score || b.cellCount - a.cellCount);
  return scores[0]?.delimiter ?? ";";
}

/** `text` must have "\n" line endings. `malformedIndex` is the first record with a broken quote. */
export function splitCsv(
  text: string,
  options: CsvOptions,
): { records: string[][]; malformedIndex: number | undefined } {
  assertLineLengths(text);
  const { data, errors } = parseCsv(text, chooseDelimiter(text, options), options.maxRecordCount);
  // A stray quote is harmless, unless it makes its cell swallow the lines that follow.
  const fatalError = errors.find(
    ({ code, row = 0 }) =>
      code === "MissingQuotes" || data[row]?.some((cell) => cell.includes("\n")),
  );
  return { records: data, malformedIndex: fatalError && (fatalError.row ?? 0) };
}

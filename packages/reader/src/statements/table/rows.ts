import { LIMITS } from "@iom/core/limits";
import { readWorkbookSheets } from "../../sources/workbook";
import { isAmountCell, parseDateCell } from "../../tabular/cells";
import { hasText, splitCsv, unquoteCell, type TableRow } from "../../tabular/rows";
import { StatementError } from "../statement-error";

/** Leaves room for headings, blank rows and pending lines. */
const MAX_ROW_COUNT = 3 * LIMITS.statementLineCount;

function toRows(records: string[][], countLines: (cells: string[]) => number): TableRow[] {
  if (records.length > MAX_ROW_COUNT) throw new StatementError({ reason: "too_many_lines" });
  let lineNumber = 1;
  return records.map((cells) => {
    const row = { cells: cells.map(unquoteCell), lineNumber };
    lineNumber += countLines(cells);
    return row;
  });
}

function countBankLines(records: string[][]): number {
  return records.filter((cells) => cells.some(parseDateCell) && cells.some(isAmountCell)).length;
}

export function readCsvRows(text: string): TableRow[] {
  const { records, malformedIndex } = splitCsv(text, {
    maxRecordCount: MAX_ROW_COUNT + 1,
    scoreRecords: countBankLines,
  });
  const rows = toRows(records, (cells) => cells.join("").split("\n").length);
  if (malformedIndex !== undefined) {
    throw new StatementError({ reason: "malformed", lineNumber: rows[malformedIndex]?.lineNumber });
  }
  return rows.filter(hasText);
}

export function readSheetRows(bytes: Uint8Array): TableRow[][] {
  return readWorkbookSheets(bytes, MAX_ROW_COUNT + 1).map(({ rows }) => {
    const records = rows.map((cells) => cells.map(({ text, number }) => number ?? text));
    return toRows(records, () => 1).filter(hasText);
  });
}

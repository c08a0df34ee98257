import type { RowIssue } from "@iom/core/spreadsheets";
import type { Review } from "./use-spreadsheet-import";

function getCellKey({ rowNumber, field }: RowIssue): string {
  return `${rowNumber}/${field}`;
}

/** The reader's errors and the server's, by row. */
export function listErrors({ reading: { result }, report }: Review): RowIssue[] {
  if (!("rows" in result)) return [];
  // The reader leaves out a cell that it refuses, which the server would call missing.
  const refusedCells = new Set(result.errors.map(getCellKey));
  const serverErrors = report?.errors.filter((error) => !refusedCells.has(getCellKey(error))) ?? [];
  return [...result.errors, ...serverErrors].sort((a, b) => a.rowNumber - b.rowNumber);
}

import { isBlankCell } from "./cells";
import { getCell, SAMPLE_ROW_COUNT, type TableRow } from "./rows";

const EXAMPLE_COUNT = 2;

/** A column as it is offered to the user. */
export interface ColumnPreview {
  heading: string;
  examples: string[];
}

/** Matches a whole key against any of the patterns, which are separated by white space. */
export function matchAny(patterns: string): RegExp {
  return new RegExp(`^(?:${patterns.trim().split(/\s+/).join("|")})$`);
}

/** The filled cells of each column, in the first rows. */
export function sampleColumns(headings: readonly string[], rows: readonly TableRow[]): string[][] {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const length = Math.max(headings.length, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length }, (_, index) =>
    sample.map((row) => getCell(row, index)).filter((cell) => !isBlankCell(cell)),
  );
}

export function previewColumns(
  headings: readonly string[],
  rows: readonly TableRow[],
): ColumnPreview[] {
  return sampleColumns(headings, rows).map((cells, index) => ({
    heading: headings[index] ?? "",
    examples: cells.slice(0, EXAMPLE_COUNT),
  }));
}

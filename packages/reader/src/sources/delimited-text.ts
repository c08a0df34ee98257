import type { TextPage } from "../positioned-text";
import { DELIMITERS, normalizeLineEndings, parseCsv } from "./csv";
import { appendCell, layOutGrid, type GridCell } from "./grid";
import { assertLineLengths, PARSED_ROW_COUNT } from "./source-limits";

const SAMPLE_LENGTH = 32 * 1024;
const NUMERIC_CELL = /^[^\d\t;,|]{0,4}\d[\d., ]*[^\d\t;,|]{0,4}$/;

/** Converts rows copied from a spreadsheet, or saved by one as CSV, to a page. */
export function readDelimitedText(text: string): TextPage {
  assertLineLengths(text);
  const normalizedText = normalizeLineEndings(text);
  const delimiter = chooseDelimiter(normalizedText.slice(0, SAMPLE_LENGTH));
  const cells: GridCell[] = [];
  parseRows(normalizedText, delimiter).forEach((row, rowIndex) => {
    row.forEach((cell, columnIndex) => {
      appendCell(cells, { rowIndex, columnIndex, columnSpan: 1, text: cell });
    });
  });
  return layOutGrid(cells);
}

/**
 * The delimiter that isolates the most numbers. Papa Parse's own guess expects rows of equal
 * length, which a letterhead above the table defeats.
 */
function chooseDelimiter(sample: string): string {
  const counts = DELIMITERS.map((delimiter) => {
    const cells = parseRows(sample, delimiter).flat();
    return cells.filter((cell) => NUMERIC_CELL.test(cell.trim())).length;
  });
  return DELIMITERS[counts.indexOf(Math.max(...counts))] ?? "\t";
}

function parseRows(text: string, delimiter: string): string[][] {
  const { data, errors } = parseCsv(text, delimiter, PARSED_ROW_COUNT);
  if (errors.length === 0 || delimiter !== "\t") return data;
  // Excel copies a cell such as `"Luna" vase` unescaped, which would swallow the rows after it.
  return text.split("\n", PARSED_ROW_COUNT).map((line) => line.split(delimiter));
}

import Papa from "papaparse";
import type { TextPage } from "../positioned-text";
import { layOutGrid } from "./grid";
import { assertSize } from "./source-limits";

/** Converts rows copied from a spreadsheet, or saved by one as CSV, to a page. */
export function readDelimitedText(text: string): TextPage {
  const { data: rows } = Papa.parse<string[]>(text, { delimiter: text.includes("\t") ? "\t" : "" });
  assertSize("sheetRowCount", rows.length);
  return layOutGrid(
    rows.flatMap((row, rowIndex) =>
      row.map((cell, columnIndex) => ({ rowIndex, columnIndex, columnSpan: 1, text: cell })),
    ),
  );
}

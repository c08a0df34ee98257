import Papa from "papaparse";

/** In order of preference. */
export const DELIMITERS = ["\t", ";", ",", "|"];

export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

/** The first `rowCount` records of `text`, which must have "\n" line endings. */
export function parseCsv(
  text: string,
  delimiter: string,
  rowCount: number,
): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: "\n", preview: rowCount });
}

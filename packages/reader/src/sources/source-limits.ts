import { LIMITS } from "@iom/core/limits";
import type { TextPage } from "../positioned-text";
import { DocumentError } from "./document-error";

/** A small file can expand to exhaust memory, so its content is limited as well as its size. */
export const SOURCE_LIMITS = {
  fileBytes: LIMITS.fileBytes,
  workbookInflatedBytes: 2 * LIMITS.fileBytes,
  sheetRowCount: 10 * LIMITS.documentLineCount,
  sheetCellCount: 100 * LIMITS.documentLineCount,
  // Excel has the same two limits.
  sheetColumnCount: 16_384,
  cellLength: 32_767,
  // A hyperlink on a whole column covers 1,048,576 cells.
  rangeCellCount: 1_100_000,
  csvLineLength: 100_000,
  xmlDepth: 64,
  imagePixelCount: LIMITS.imageMegapixels * 1_000_000,
} as const;

/** Enough rows past the limit to tell a sheet that exceeds it from one that ends in empty rows. */
export const PARSED_ROW_COUNT = 2 * SOURCE_LIMITS.sheetRowCount;

export function assertSize(name: keyof typeof SOURCE_LIMITS, size: number): void {
  if (size > SOURCE_LIMITS[name]) {
    throw new DocumentError("too_large", `${name} is ${size}; the limit is ${SOURCE_LIMITS[name]}`);
  }
}

export function assertLineLengths(csv: string): void {
  for (const [line] of csv.matchAll(/[^\r\n]+/g)) assertSize("csvLineLength", line.length);
}

export function assertPageCount(pageCount: number): void {
  if (pageCount > LIMITS.documentPageCount) {
    throw new DocumentError(
      "too_many_pages",
      `pageCount is ${pageCount}; the limit is ${LIMITS.documentPageCount}`,
    );
  }
}

export function assertHasText(pages: TextPage[]): void {
  if (pages.every(({ boxes }) => boxes.length === 0)) {
    throw new DocumentError("unreadable", `No text was found on ${pages.length} page(s)`);
  }
}

import type { Row } from "../layout/build-layout";
import { getBottom } from "../layout/geometry";
import type { Span } from "../layout/span";
import { computeShare, findBest } from "../statistics";
import { CURRENCY_MARK } from "../text/currencies";
import { classifyHeading, HEADINGS } from "./headings";

const MAX_HEADER_ROW_COUNT = 6;
/** In line heights. */
const MAX_HEADER_ROW_GAP = 1.3;
/** Text that completes a heading: "(USD)", "L", "cm". */
const HEADING_FRAGMENT = /^\(.*\)$|^[^\d]{1,4}$/;
const LABELLED_VALUE = /:|\d{4}(?<!1000)|\d[.,]\d/;

/** The number of different kinds of column that a row names. */
export function countHeadings(row: Row): number {
  const text = row.spans
    .filter((span) => !LABELLED_VALUE.test(span.folded))
    .map((span) => span.folded)
    .join(" | ");
  const kindCount = Object.values(HEADINGS).filter((heading) => heading.test(text)).length;
  // A sentence can use several heading words too, but in a single span.
  return Math.min(kindCount, 2 * row.spans.length);
}

/** The consecutive rows, among `rows`, that best resemble a table's header. */
export function findHeaderRows(rows: readonly Row[]): Row[] {
  const mainRow = findBest([...rows].reverse(), countHeadings);
  if (!mainRow || countHeadings(mainRow) < 2) return [];

  const mainIndex = rows.indexOf(mainRow);
  const above = takeHeaderRows(mainRow, rows.slice(0, mainIndex).reverse());
  const below = takeHeaderRows(mainRow, rows.slice(mainIndex + 1));
  return [...above.reverse(), mainRow, ...below];
}

function takeHeaderRows(mainRow: Row, neighbours: Row[]): Row[] {
  const headerRows: Row[] = [];
  for (const row of neighbours.slice(0, MAX_HEADER_ROW_COUNT)) {
    const previous = headerRows.at(-1) ?? mainRow;
    const gap = Math.max(row.y - getBottom(previous), previous.y - getBottom(row));
    const isInterleaved = gap < -0.25 * row.height;
    if (gap > MAX_HEADER_ROW_GAP * row.height || !(isInterleaved || isHeaderRow(row))) break;
    headerRows.push(row);
  }
  return headerRows;
}

function isHeaderRow(row: Row): boolean {
  if (LABELLED_VALUE.test(row.folded)) return false;
  const isTranslation = row.spans.length >= 4 && !/\d/.test(row.folded);
  return isTranslation || computeShare(row.spans, isHeading) > 0.5;
}

function isHeading({ folded }: Span): boolean {
  if (HEADING_FRAGMENT.test(folded)) return true;
  const isShort = folded.split(" ").length <= 3 && !/\d\d/.test(folded.replace(/1000?/, ""));
  return isShort && (classifyHeading(folded) !== undefined || CURRENCY_MARK.test(folded));
}

import type { Row } from "../layout/build-layout";
import { getBottom } from "../layout/geometry";
import type { Span } from "../layout/span";
import { computeShare, findBest } from "../statistics";
import { CURRENCY_MARK } from "../text/currencies";
import { classifyHeading, HEADINGS } from "./headings";

const MAX_HEADER_ROW_COUNT = 6;
/** In line heights. */
const MAX_HEADER_ROW_GAP = 1.7;
/** Text that completes a heading: "(USD)", "L", "cm". */
const HEADING_FRAGMENT = /^\(.*\)$|^[^\d-]{1,4}$/;
/** "FOB Ningbo" can head the prices or stand outside the table, so it is no evidence either way. */
const PRICE_BASIS = /^(?:EXW|FCA|FOB|CFR|CIF) (?!.*(?:PRICE|USD|EUR))[A-Z ]+$/;
const LABELLED_VALUE = /:|\d{4}(?<!1000)|\d[.,]\d|^\d+ ?[A-Z]+\//;

/** The number of different kinds of column that a row names. */
export function countHeadings(row: Row): number {
  const spans = row.spans.filter((span) => !LABELLED_VALUE.test(span.folded));
  const text = spans.map((span) => span.folded).join(" | ");
  const kindCount = Object.values(HEADINGS).filter((heading) => heading.test(text)).length;
  // A sentence can use several heading words too, but in a single span.
  return Math.min(kindCount, 2 * spans.length);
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
  for (const [index, row] of neighbours.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const gap = measureGap(row, headerRows.at(-1) ?? mainRow);
    const nextRow = neighbours[index + 1];
    // A lone phrase that is nearer to the text beyond it belongs to that text.
    const isStray =
      row.spans.length === 1 &&
      countHeadings(row) < 2 &&
      nextRow &&
      measureGap(row, nextRow) < gap - 0.1;
    const levelRows = nextRow && measureGap(row, nextRow) < -0.2 ? [row, nextRow] : [row];
    if (levelRows.some(({ folded }) => LABELLED_VALUE.test(folded))) break;
    const isInterleaved = gap < -0.2;
    if (!isInterleaved && (gap > MAX_HEADER_ROW_GAP || isStray || !isHeaderRow(row))) break;
    headerRows.push(row);
  }
  return headerRows;
}

/** In line heights. */
function measureGap(row: Row, other: Row): number {
  return Math.max(row.y - getBottom(other), other.y - getBottom(row)) / row.height;
}

function isHeaderRow(row: Row): boolean {
  const isTranslation = row.spans.length >= 4 && !/\d/.test(row.folded);
  const spans = row.spans.filter(({ folded }) => !PRICE_BASIS.test(folded));
  return isTranslation || computeShare(spans, isHeading) > 0.5;
}

function isHeading({ folded }: Span): boolean {
  if (HEADING_FRAGMENT.test(folded)) return true;
  const isShort = folded.split(" ").length <= 3 && !/\d\d/.test(folded.replace(/1000?/, ""));
  return isShort && (classifyHeading(folded) !== undefined || CURRENCY_MARK.test(folded));
}

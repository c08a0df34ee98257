import { listSpans, type Row } from "../layout/build-layout";
import { isOverlapping, uniteExtents, type Extent } from "../layout/geometry";
import {
  joinSpans,
  removePrefix,
  sliceMatch,
  sliceSpan,
  truncateSpan,
  type Span,
} from "../layout/span";
import { computeShare, sortBy } from "../statistics";
import type { NumberStyle } from "../text/numbers";
import { embedTerms, findMatches } from "../text/terms";
import { UNITS } from "../text/units";
import { createColumn, type Column } from "./columns";
import { findFigures } from "./figures";
import { classifyHeading, HEADINGS, QUANTIFIED_DESCRIPTION } from "./headings";
import { findProduct } from "./products";
import {
  findColumn,
  getCell,
  getFigure,
  listCellLines,
  type Table,
  type TableRecord,
} from "./table";

const QUANTITY = createColumn("quantity");
const COUNT = new RegExp(
  String.raw`(?<![\dA-WYZ])\d+(?:[.,]\d+| \d{3}\b)*(?: ?${embedTerms(UNITS)}(?![A-Z])\.?)?`,
);
/** What ties a quantity to the words around it: "Mug, qty: 720", "720 x Mug", "(720 pcs)". */
const TRAILING_CONNECTOR = /[ ,;:(-]*(?:\b(?:X|QTY|QUANTITY)[ .:]*)?$/;
const LEADING_CONNECTOR = /^[ ,;:)-]*(?:(?:X|OF|DE) )?/;

/** Whether a header names prices, but nothing that they could multiply. */
export function lacksQuantityHeading(headerRows: Row[]): boolean {
  const headings = listSpans(headerRows).map(({ folded }) =>
    folded.replace(QUANTIFIED_DESCRIPTION, ""),
  );
  const namesQuantity = (heading: string): boolean =>
    HEADINGS.quantity.test(heading) || classifyHeading(heading) === "cartons";
  return headings.some((heading) => HEADINGS.price.test(heading)) && !headings.some(namesQuantity);
}

/** Unites the false columns that codes and quantities form within the descriptions. */
export function uniteDescriptionExtents(
  extents: Extent[],
  headerRows: Row[],
  keyColumns: Extent[],
): Extent[] {
  const headings = listSpans(headerRows);
  const heading = headings.find(({ folded }) => classifyHeading(folded) === "description");
  if (!heading || !lacksQuantityHeading(headerRows)) return extents;

  const neighbours = [...headings, ...keyColumns].filter((other) => !isOverlapping(other, heading));
  const parts = extents.filter(
    (extent) => !neighbours.some((other) => isOverlapping(other, uniteExtents(extent, heading))),
  );
  if (parts.length < 2) return extents;
  const description = parts.reduce((united, part) => uniteExtents(united, part));
  return sortBy(
    [...extents.filter((extent) => !parts.includes(extent)), description],
    ({ x }) => x,
  );
}

/** Gives a column of their own to quantities that are written within the descriptions. */
export function extractInlineQuantities(table: Table, style: NumberStyle): Table {
  if (!lacksQuantityHeading(table.headerRows)) return table;
  const records = table.records.map((record) => extractQuantity(record, table, style));
  const hasQuantities = computeShare(records, ({ figures }) => figures.has(QUANTITY)) >= 0.5;
  return hasQuantities ? { ...table, columns: [...table.columns, QUANTITY], records } : table;
}

/** The quantity is the number in a text cell for which quantity × price = amount. */
function extractQuantity(record: TableRecord, table: Table, style: NumberStyle): TableRecord {
  const price = getFigure(record, findColumn(table, "price"));
  const amount = getFigure(record, findColumn(table, "amount"));
  for (const column of table.columns) {
    const cell = getCell(record, column);
    if (!cell || !/[A-Z]{3}/.test(cell.folded.replace(COUNT, ""))) continue;

    for (const match of findMatches(cell.folded, COUNT)) {
      const [quantity] = findFigures(sliceMatch(cell, match), style);
      if (!quantity || !findProduct(quantity, price, amount)) continue;
      const cells = new Map(record.cells).set(column, removeQuantity(record, column, match));
      cells.set(QUANTITY, [quantity.span]);
      return { ...record, cells, figures: new Map(record.figures).set(QUANTITY, quantity) };
    }
  }
  return record;
}

/** `match` indexes the cell's lines as `getCell` joins them, and may run over two of them. */
function removeQuantity(record: TableRecord, column: Column, match: RegExpExecArray): Span[] {
  const lines: Span[] = [];
  let startIndex = match.index;
  for (const line of listCellLines(record, column)) {
    const rest = removeRange(line, startIndex, startIndex + match[0].length);
    if (rest) lines.push(rest);
    startIndex -= line.text.length + 1;
  }
  return lines;
}

function removeRange(line: Span, startIndex: number, endIndex: number): Span | undefined {
  const { length } = line.text;
  if (endIndex <= 0 || startIndex >= length) return line;
  const before = truncateSpan(sliceSpan(line, 0, Math.max(0, startIndex)), TRAILING_CONNECTOR);
  const after = removePrefix(sliceSpan(line, Math.min(endIndex, length)), LEADING_CONNECTOR);
  return joinSpans([before, after].filter((part) => part.text !== ""));
}

import { getRight, measureOverlap, type Extent } from "../layout/geometry";
import { sliceMatch, sliceSpan, type Span } from "../layout/span";
import { findBest, sortBy } from "../statistics";
import { findMatches } from "../text/terms";
import type { ColumnKind } from "./headings";

export interface Column extends Extent {
  /** The folded text of the column's own heading. */
  heading: string;
  /** The folded text of a heading that it shares with its neighbours: "Carton size (mm)". */
  groupHeading: string;
  kind: ColumnKind | undefined;
}

export function getFullHeading(column: Column | undefined): string {
  return column ? `${column.heading} ${column.groupHeading}` : "";
}

/** Recognition may lose the space after a serial number: "1WGM193". */
const WORD = /^\d{1,3}(?=[A-Z])|\S+/;

/**
 * Finds columns as the peaks of the cells' horizontal coverage. A valley separates two peaks if
 * it is at most half as high as both, so a few cells that span columns do not merge them.
 */
export function findColumnExtents(cells: readonly Span[]): Extent[] {
  const edges = cells.flatMap((cell) => {
    // Estimated positions may overlap slightly where cells nearly touch.
    const inset = Math.min(cell.height, cell.width) / 5;
    return [
      { x: cell.x + inset, step: 1 },
      { x: getRight(cell) - inset, step: -1 },
    ];
  });
  const extents: Extent[] = [];
  let [coverage, peak, left, right] = [0, 0, 0, 0];
  let valley: number | undefined = 0;

  for (const { x, step } of sortBy(edges, (edge) => edge.x)) {
    coverage += step;
    if (valley === undefined) {
      peak = Math.max(peak, coverage);
      right = x;
      if (coverage <= peak / 2) valley = coverage;
    } else if (coverage <= valley) {
      valley = coverage;
      right = x;
    } else if (coverage >= 2 * valley && (valley === 0 || coverage > valley + 1)) {
      if (peak > 0) extents.push({ x: left, width: right - left });
      [left, peak, valley] = [x, coverage, undefined];
    }
  }
  return peak > 0 ? [...extents, { x: left, width: right - left }] : extents;
}

/** Adds the columns that are empty on the anchor rows, such as descriptions wrapped around them. */
export function addMissingExtents(extents: Extent[], cells: readonly Span[]): Extent[] {
  const outsideCells = cells.filter(
    (cell) => !extents.some((extent) => liesInColumn(cell, extent)),
  );
  return sortBy([...extents, ...findColumnExtents(outsideCells)], (extent) => extent.x);
}

export function liesInColumn(cell: Extent, column: Extent): boolean {
  return measureOverlap(cell, column) > 0.4 * Math.min(cell.width, column.width);
}

export function findNearestColumn<Candidate extends Extent>(
  columns: readonly Candidate[],
  extent: Extent,
): Candidate | undefined {
  return findBest(columns, (column) => measureOverlap(column, extent));
}

/** Cuts a span that covers several columns at the word breaks nearest to their boundaries. */
export function splitAcrossColumns<Key extends Extent>(
  span: Span,
  columns: readonly Key[],
): [Key, Span][] {
  const coveredColumns = columns.filter((column) => liesInColumn(span, column));
  if (coveredColumns.length < 2 || span.origin === "sheet") {
    const column = findNearestColumn(columns, span);
    return column ? [[column, span]] : [];
  }
  const words = findMatches(span.folded, WORD).map((match) => ({
    index: match.index,
    column: findNearestColumn(coveredColumns, sliceMatch(span, match)),
  }));
  const firstWords = words.filter(({ column }, index) => column !== words[index - 1]?.column);
  return firstWords.flatMap(({ column, index }, order): [Key, Span][] =>
    column ? [[column, sliceSpan(span, index, firstWords[order + 1]?.index)]] : [],
  );
}

/** A column that the page implies without printing it. */
export function createColumn(kind: ColumnKind): Column {
  return { x: 0, width: 0, heading: "", groupHeading: "", kind };
}

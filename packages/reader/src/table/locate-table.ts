import { listSpans, type Row } from "../layout/build-layout";
import { isOverlapping, uniteExtents, type Extent } from "../layout/geometry";
import { computeShare, computeSum, findBest, sortBy } from "../statistics";
import {
  areLevel,
  countKeyFigures,
  isAnchorRow,
  listKeyFigures,
  mergeAnchorRows,
  type FigureRow,
} from "./anchor-rows";
import type { Figure } from "./figures";
import { countHeadings, findHeaderRows } from "./header";
import { classifyHeading, type ColumnKind } from "./headings";
import { lacksQuantityHeading } from "./inline-quantities";
import { findProduct, listPriceFactors } from "./products";
import { isTotalRow } from "./row-vocabulary";

/** Where a page's table is. */
export interface TableLocation {
  headerRows: Row[];
  /** The row of each record that holds its figures. */
  anchorRows: FigureRow[];
  /** The numeric columns that located the table, from left to right. */
  keyColumns: Extent[];
}

/** Rows whose figures multiply out in the same three columns. */
interface Alignment {
  columns: Extent[];
  rows: FigureRow[];
  score: number;
}

const MAX_FIGURES_PER_ROW = 20;
const ESTABLISHED_ROW_COUNT = 3;
/** Group headings and wrapped text can separate a header from the first figures. */
const HEADER_SEARCH_ROW_COUNT = 16;
const KEY_COLUMN_KINDS: (ColumnKind | undefined)[] = ["quantity", "cartons", "price", "amount"];

/** Locates by arithmetic, or by the header alone where no row multiplies out. */
export function locateTable(rows: FigureRow[]): TableLocation | undefined {
  const alignment = findBest(findAlignments(rows), ({ score }) => score);
  const location = alignment && locateByAlignment(rows, alignment);
  const isConvincing = location && (location.headerRows.length > 0 || alignment.rows.length > 1);
  return isConvincing ? location : (locateByHeader(rows) ?? location);
}

function locateByAlignment(rows: FigureRow[], alignment: Alignment): TableLocation {
  const firstIndex = rows.findIndex((row) => row === alignment.rows[0]);
  const lastIndex = rows.findIndex((row) => row === alignment.rows.at(-1));
  const rowsAbove = rows.slice(Math.max(0, firstIndex - HEADER_SEARCH_ROW_COUNT), firstIndex + 1);
  const headerRows = findHeaderRows(rowsAbove).filter((row) => row !== rows[firstIndex]);
  const headerEnd = rows.findIndex((row) => row === headerRows.at(-1));
  const startIndex = headerEnd < 0 ? firstIndex : headerEnd + 1;

  const keyColumns = alignment.columns.slice(hasInlineQuantities(alignment, headerRows) ? 1 : 0);
  const bodyRows = rows.slice(startIndex, findEndIndex(rows, lastIndex + 1));
  const anchorRows = bodyRows.filter((row) => isAnchorRow(row, keyColumns));
  return { headerRows, keyColumns, anchorRows: mergeAnchorRows(anchorRows, keyColumns) };
}

/** Quantities within descriptions may line up by chance, and are no column to cut the text at. */
function hasInlineQuantities({ rows, columns }: Alignment, headerRows: Row[]): boolean {
  const isInline = (row: FigureRow): boolean => countKeyFigures(row, columns.slice(0, 1)) === 0;
  return lacksQuantityHeading(headerRows) && computeShare(rows, isInline) > 0.5;
}

function locateByHeader(rows: FigureRow[]): TableLocation | undefined {
  const headerRows = findHeaderRows(rows);
  if (computeSum(headerRows.map(countHeadings)) < 3) return undefined;

  const headedColumns = sortBy(listSpans(headerRows), (span) => span.x)
    .filter((span) => KEY_COLUMN_KINDS.includes(classifyHeading(span.folded)))
    .map(({ x, width, height }) => ({ x: x - height, width: width + 2 * height }));
  const startIndex = rows.findIndex((row) => row === headerRows.at(-1)) + 1;
  const bodyRows = rows.slice(startIndex, findEndIndex(rows, startIndex));
  const keyColumns = headedColumns.filter((column) =>
    bodyRows.some((row) => countKeyFigures(row, [column]) > 0),
  );
  const anchorRows = mergeAnchorRows(
    bodyRows.filter((row) => countKeyFigures(row, keyColumns) > 0),
    keyColumns,
  );
  return anchorRows.length > 0 ? { headerRows, keyColumns, anchorRows } : undefined;
}

/** A table ends at its first total, or at a blank stretch, from `fromIndex` on. */
function findEndIndex(rows: FigureRow[], fromIndex: number): number {
  const endIndex = rows.findIndex((row, index) => {
    if (index < fromIndex) return false;
    return isTotalRow(row) || row.y - (rows[index - 1]?.y ?? row.y) > 9 * row.height;
  });
  return endIndex < 0 ? rows.length : endIndex;
}

function findAlignments(rows: FigureRow[]): Alignment[] {
  const alignments: Alignment[] = [];
  for (const [index, row] of rows.entries()) {
    if (extendLeader(alignments, row)) continue;
    const levelRows = rows
      .slice(Math.max(0, index - 1), index + 2)
      .filter((other) => areLevel(row, other));
    const figures = sortBy(
      levelRows.flatMap((other) => other.figures),
      ({ span }) => span.x,
    );
    for (const triple of findTriples(figures.slice(-MAX_FIGURES_PER_ROW), row)) {
      addTriple(alignments, triple, row);
    }
  }
  return alignments;
}

/** Spares a row the full search if it multiplies out in columns that are already established. */
function extendLeader(alignments: Alignment[], row: FigureRow): boolean {
  const leader = findBest(alignments, ({ score }) => score);
  if (!leader || leader.rows.length < ESTABLISHED_ROW_COUNT) return false;
  const triple = listKeyFigures(row.figures, leader.columns);
  if (triple.length !== 3 || !findProduct(triple[0], triple[1], triple[2])) return false;
  addTriple([leader], triple, row);
  return true;
}

/** The figures, from left to right, of which the last is on `row` and is the others' product. */
function findTriples(figures: Figure[], row: FigureRow): Figure[][] {
  const triples: Figure[][] = [];
  for (const [resultIndex, result] of figures.entries()) {
    if (result.isPercent || !row.figures.includes(result)) continue;
    for (const [secondIndex, second] of figures.slice(0, resultIndex).entries()) {
      const factors = listPriceFactors(figures.slice(secondIndex + 1, resultIndex).slice(0, 2));
      for (const first of figures.slice(0, secondIndex)) {
        if (first.isPercent || second.isPercent) continue;
        const holds = factors.some((factor) => findProduct(first, second, result, factor));
        if (holds) triples.push([first, second, result]);
      }
    }
  }
  // A row of ones multiplies out in every way; keeping the best few bounds the work.
  return sortBy(triples, (triple) => -scoreTriple(triple)).slice(0, 6);
}

function addTriple(alignments: Alignment[], triple: Figure[], row: FigureRow): void {
  const spans = triple.map((figure) => figure.span);
  const alignment = alignments.find(({ columns }) =>
    columns.every((column, index) => isOverlapping(column, spans[index] ?? column)),
  );
  if (!alignment) {
    alignments.push({ columns: spans, rows: [row], score: scoreTriple(triple) });
  } else if (alignment.rows.at(-1) !== row) {
    alignment.columns = alignment.columns.map((column, index) =>
      uniteExtents(column, spans[index] ?? column),
    );
    alignment.rows.push(row);
    alignment.score += scoreTriple(triple);
  }
}

/** Prefers money to cartons and weights, and cells to numbers within sentences. */
function scoreTriple(triple: Figure[]): number {
  const result = triple.at(-1);
  const isMoney = Boolean(result?.currencyMark) || /\.\d\d$/.test(result?.value ?? "");
  const standaloneCount = triple.filter((figure) => figure.isStandalone).length;
  const magnitude = Math.log10(1 + Number(result?.value));
  return standaloneCount + Number(isMoney) + magnitude / 10;
}

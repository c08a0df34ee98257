import type { Row } from "../layout/build-layout";
import { getCenterY, type Extent } from "../layout/geometry";
import { liesInColumn } from "./columns";
import type { Figure } from "./figures";
import { FREE_OF_CHARGE } from "./row-vocabulary";

export interface FigureRow extends Row {
  figures: Figure[];
}

/** In line heights. */
const MAX_LEVEL_OFFSET = 0.8;
const MAX_WRAPPED_PITCH = 1.6;

/** A cell of two lines puts its figure half a line above its neighbours'. */
export function areLevel(first: Row, second: Row): boolean {
  return measurePitch(first, second) < MAX_LEVEL_OFFSET;
}

function measurePitch(first: Row, second: Row): number {
  return Math.abs(getCenterY(first) - getCenterY(second)) / first.height;
}

export function listKeyFigures(figures: Figure[], keyColumns: Extent[]): Figure[] {
  return figures.filter(({ span }) => keyColumns.some((column) => liesInColumn(span, column)));
}

/** Numbers within phrases count only where a whole row was read as one phrase. */
export function countKeyFigures(row: FigureRow, keyColumns: Extent[]): number {
  const figures = listKeyFigures(row.figures, keyColumns);
  return figures.filter((figure) => figure.isStandalone || figures.length >= 3).length;
}

/** A lone quantity is a breakdown of the record above, unless something stands for its amount. */
export function isAnchorRow(row: FigureRow, keyColumns: Extent[]): boolean {
  const keyFigureCount = countKeyFigures(row, keyColumns);
  const resultColumn = keyColumns.at(-1);
  if (keyFigureCount !== 1 || !resultColumn) return keyFigureCount > 1;
  const hasResult = row.spans.some(
    (span) => liesInColumn(span, resultColumn) && span.width < 3 * resultColumn.width,
  );
  return hasResult || FREE_OF_CHARGE.test(row.folded);
}

/** Keeps the fullest row of a record whose wrapped cells put its figures on several lines. */
export function mergeAnchorRows(rows: FigureRow[], keyColumns: Extent[]): FigureRow[] {
  const anchorRows: FigureRow[] = [];
  for (const row of rows) {
    const previous = anchorRows.at(-1);
    if (!previous || !belongTogether(previous, row, keyColumns)) {
      anchorRows.push(row);
    } else if (countKeyFigures(row, keyColumns) > countKeyFigures(previous, keyColumns)) {
      anchorRows[anchorRows.length - 1] = row;
    }
  }
  return anchorRows;
}

function belongTogether(first: FigureRow, second: FigureRow, keyColumns: Extent[]): boolean {
  const sharesColumn = listKeyFigures(first.figures, keyColumns).some(
    ({ span }) => countKeyFigures(second, [span]) > 0,
  );
  return (
    areLevel(first, second) || (!sharesColumn && measurePitch(first, second) < MAX_WRAPPED_PITCH)
  );
}

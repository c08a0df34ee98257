import type { Row } from "../layout/build-layout";
import { getCenterY } from "../layout/geometry";
import { computeMedian, computeShare, computeSum, findBest } from "../statistics";
import { UNITS } from "../text/units";

/** The rows of text that make up one record of a table. */
export interface RowGroup {
  anchorRow: Row;
  /** The anchor row and the wrapped lines of its cells, from top to bottom. */
  cellRows: Row[];
  /** Rows of their own around it: a group heading, a note or a second row of the record. */
  rowsAbove: Row[];
  rowsBelow: Row[];
}

/** How far a record's text reaches from its anchor row, in line heights. */
interface Reach {
  above: number;
  below: number;
  /** How far the next record's text reaches above its own anchor row. */
  nextAbove: number;
}

type MeasureMisfit = (reach: Reach) => number;

/** Where figures sit in a record of several lines, each as a measure of departure from it. */
const TOP: MeasureMisfit = ({ nextAbove }) => nextAbove;
const MIDDLE: MeasureMisfit = ({ above, below }) => Math.max(0, Math.abs(above - below) - 0.3);
const BOTTOM: MeasureMisfit = ({ below }) => below;
const FIXED_LINE: MeasureMisfit = ({ above, nextAbove }) => Math.abs(above - nextAbove);

const MISFIT_WEIGHT = 0.5;
const MAX_ROWS_PER_RECORD = 40;
/** The pitch of wrapped lines lies between these, in line heights. */
const MIN_PITCH_LIMIT = 1.5;
const MAX_PITCH_LIMIT = 1.95;
const MAX_ROW_PITCH = 3;

/** The index of the first row of each record. */
interface Partition {
  startIndexes: number[];
  score: number;
}

/**
 * Shares the rows of a table's body among its anchor rows. Rules are not visible in the text, so
 * records are cut where the gaps are widest and the vertical alignment is most consistent.
 */
export function groupRecords(rows: Row[], anchorRows: Row[]): RowGroup[] {
  const lineHeight = computeMedian(anchorRows.map((row) => row.height));
  const positions = rows.map((row) => getCenterY(row) / lineHeight);
  const anchorIndexes = anchorRows.map((row) => rows.indexOf(row));
  const alignments =
    computeShare(anchorRows, hasWords) > 0.5
      ? [TOP, MIDDLE, BOTTOM]
      : [FIXED_LINE, MIDDLE, BOTTOM, TOP];
  const partitions = alignments.map((misfit) => partitionRows(positions, anchorIndexes, misfit));
  const startIndexes = findBest(partitions, ({ score }) => score)?.startIndexes ?? [];

  const recordPitch = computeMedian(
    startIndexes.slice(1).map((index) => measureDistance(positions, index - 1, index)),
  );
  const pitchLimit = Math.min(Math.max(0.88 * recordPitch, MIN_PITCH_LIMIT), MAX_PITCH_LIMIT);
  return anchorRows.map((anchorRow, index) => {
    const recordRows = rows.slice(startIndexes[index], startIndexes[index + 1]);
    const group = separateCellRows(recordRows, anchorRow, pitchLimit * lineHeight);
    // A record of two table rows has its description on the other one.
    return group.cellRows.some(hasWords)
      ? group
      : separateCellRows(recordRows, anchorRow, MAX_ROW_PITCH * lineHeight);
  });
}

function hasWords(row: Row): boolean {
  return row.folded
    .split(" ")
    .some((word) => /^(?:[A-Z]{4,},?|[\u2E80-\uD7AF]{2,})$/.test(word) && !UNITS.test(word));
}

function measureDistance(positions: number[], fromIndex: number, toIndex: number): number {
  return (positions[toIndex] ?? 0) - (positions[fromIndex] ?? 0);
}

function partitionRows(
  positions: number[],
  anchorIndexes: number[],
  misfit: MeasureMisfit,
): Partition {
  const [firstAnchor = 0] = anchorIndexes;
  let startIndex = firstAnchor;
  while (
    startIndex > 0 &&
    measureDistance(positions, startIndex - 1, startIndex) < MIN_PITCH_LIMIT
  ) {
    startIndex--;
  }
  // Text above the first figures argues against top alignment, but may be a mere subheading.
  const scores = misfit === TOP && startIndex < firstAnchor ? [-0.01] : [];
  const startIndexes = [misfit === TOP ? firstAnchor : 0];

  for (const [index, nextAnchor] of anchorIndexes.slice(1).entries()) {
    const anchor = anchorIndexes[index] ?? 0;
    const above = measureDistance(positions, startIndex, anchor);
    const scoreCut = (cut: number): number => {
      const below = measureDistance(positions, anchor, cut - 1);
      const nextAbove = measureDistance(positions, cut, nextAnchor);
      const gap = measureDistance(positions, cut - 1, cut);
      return gap - MISFIT_WEIGHT * misfit({ above, below, nextAbove });
    };
    const cuts = Array.from({ length: nextAnchor - anchor }, (_, offset) => nextAnchor - offset);
    startIndex = findBest(cuts, scoreCut) ?? nextAnchor;
    startIndexes.push(startIndex);
    scores.push(scoreCut(startIndex));
  }
  return { startIndexes, score: computeSum(scores) };
}

function separateCellRows(rows: Row[], anchorRow: Row, maxPitch: number): RowGroup {
  const positions = rows.map(getCenterY);
  const anchorIndex = rows.indexOf(anchorRow);
  const isWrapped = (index: number): boolean =>
    Math.abs(index - anchorIndex) < MAX_ROWS_PER_RECORD &&
    measureDistance(positions, index - 1, index) < maxPitch;

  let startIndex = anchorIndex;
  while (startIndex > 0 && isWrapped(startIndex)) startIndex--;
  let endIndex = anchorIndex + 1;
  while (endIndex < rows.length && isWrapped(endIndex)) endIndex++;
  return {
    anchorRow,
    cellRows: rows.slice(startIndex, endIndex),
    rowsAbove: rows.slice(0, startIndex).slice(-3),
    rowsBelow: rows.slice(endIndex, endIndex + 3),
  };
}

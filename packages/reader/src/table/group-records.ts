import type { Row } from "../layout/build-layout";
import { getCenterY, getRight } from "../layout/geometry";
import type { Span } from "../layout/span";
import { computeMedian, computeShare, computeSum, findBest } from "../statistics";
import { UNITS } from "../text/units";
import { areLevel } from "./anchor-rows";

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
/** Settles evenly spaced text, where every alignment fits as well as any other. */
const TOP_BIAS = 0.1;
const MAX_ROWS_PER_RECORD = 40;
/** The pitch of wrapped lines lies between these, in line heights. */
const MIN_PITCH_LIMIT = 1.55;
const MAX_PITCH_LIMIT = 1.95;
const MAX_ROW_PITCH = 3;

interface Body {
  /** The centre of each row, in line heights. */
  positions: number[];
  anchorIndexes: number[];
  hasLead: boolean;
}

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
  const body = { positions, anchorIndexes, hasLead: hasLeadingText(rows, anchorIndexes[0] ?? 0) };

  const partitions = listAlignments(rows, anchorRows).map((misfit) => partitionRows(body, misfit));
  const startIndexes = findBest(partitions, ({ score }) => score)?.startIndexes ?? [];
  const groupRows = (maxPitch: number): RowGroup[] =>
    anchorRows.map((anchorRow, index) => {
      const recordRows = rows.slice(startIndexes[index], startIndexes[index + 1]);
      return separateCellRows(recordRows, anchorRow, maxPitch * lineHeight);
    });

  const recordPitch = computeMedian(
    startIndexes.slice(1).map((index) => measureDistance(positions, index - 1, index)),
  );
  const groups = groupRows(
    Math.min(Math.max(0.88 * recordPitch, MIN_PITCH_LIMIT), MAX_PITCH_LIMIT),
  );
  // A record of two table rows has its description on the other one.
  const hasDescriptions = computeShare(groups, (group) => group.cellRows.some(hasWords)) >= 0.3;
  return hasDescriptions ? groups : groupRows(MAX_ROW_PITCH);
}

function listAlignments(rows: Row[], anchorRows: Row[]): MeasureMisfit[] {
  if (computeShare(anchorRows, hasWords) > 0.5) return [TOP, MIDDLE, BOTTOM];
  // With no text above or beside the first figures, each record's text follows its figures.
  if (rows[0] === anchorRows[0] && !anchorRows.some(hasWords)) return [FIXED_LINE];
  // Figures that are centred beside no text lie between two of its lines.
  const isInterleaved = rows.slice(1).some((row, index) => areLevel(row, rows[index] ?? row));
  return isInterleaved ? [FIXED_LINE, MIDDLE, BOTTOM] : [FIXED_LINE, BOTTOM];
}

/** Whether the first record has text above its figures. A subheading over the prices is none. */
function hasLeadingText(rows: Row[], anchorIndex: number): boolean {
  const [rowAbove, anchorRow] = [rows[anchorIndex - 1], rows[anchorIndex]];
  if (!rowAbove || !anchorRow) return false;
  const description = anchorRow.spans.find(hasWords);
  if (!description || areLevel(anchorRow, rowAbove)) return true;
  const isAdjacent = anchorRow.y - rowAbove.y < MIN_PITCH_LIMIT * anchorRow.height;
  return isAdjacent && rowAbove.spans.some((span) => span.x < getRight(description));
}

function hasWords({ folded }: Row | Span): boolean {
  return folded
    .split(" ")
    .some((word) => /^(?:[A-Z]{4,},?|[\u2E80-\uD7AF]{2,})$/.test(word) && !UNITS.test(word));
}

function measureDistance(positions: number[], fromIndex: number, toIndex: number): number {
  return (positions[toIndex] ?? 0) - (positions[fromIndex] ?? 0);
}

function partitionRows(
  { positions, anchorIndexes, hasLead }: Body,
  misfit: MeasureMisfit,
): Partition {
  const [firstAnchor = 0] = anchorIndexes;
  const maxPitch = misfit === FIXED_LINE ? MAX_ROW_PITCH : MIN_PITCH_LIMIT;
  let startIndex = firstAnchor;
  while (startIndex > 0 && measureDistance(positions, startIndex - 1, startIndex) < maxPitch) {
    startIndex--;
  }
  const bias = misfit === TOP ? computeTopBias(anchorIndexes, hasLead) : 0;
  const scores: number[] = [];
  const startIndexes = [misfit === TOP && !hasLead ? firstAnchor : 0];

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
    if (cuts.length > 1) scores.push(scoreCut(startIndex) + bias);
  }
  return { startIndexes, score: computeSum(scores) };
}

/** If rows follow every record's figures and none precede the first, they belong to the one above. */
function computeTopBias(anchorIndexes: number[], hasLead: boolean): number {
  if (hasLead) return -TOP_BIAS;
  const isAlwaysFollowed = anchorIndexes.every(
    (anchor, index) => anchorIndexes[index + 1] !== anchor + 1,
  );
  return isAlwaysFollowed ? 3 * TOP_BIAS : TOP_BIAS;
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

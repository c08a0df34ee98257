import { groupBy } from "@iom/core/collections";
import type { TextBox, TextPage } from "../positioned-text";
import { sortBy } from "../statistics";
import { assertSize } from "./source-limits";

export interface GridCell {
  rowIndex: number;
  columnIndex: number;
  columnSpan: number;
  text: string;
}

interface FilledCell extends GridCell {
  lines: string[];
}

const LINE_HEIGHT = 10;
const LINE_PITCH = 12;
const ROW_GAP = 8;
/** Wider than any space between words, so that adjacent cells never read as one phrase. */
const COLUMN_GAP = 24;
const CHARACTER_WIDTH = 6;
const MIN_COLUMN_WIDTH = 4 * CHARACTER_WIDTH;
const MAX_COLUMN_WIDTH = 60 * CHARACTER_WIDTH;

/** Adds `cell` unless it is blank, and refuses a sheet as soon as it exceeds a limit. */
export function appendCell(cells: GridCell[], cell: GridCell): void {
  if (cell.text.trim() === "") return;
  cells.push(cell);
  assertSize("sheetRowCount", cell.rowIndex + 1);
  assertSize("sheetColumnCount", cell.columnIndex + cell.columnSpan);
  assertSize("sheetCellCount", cells.length);
  assertSize("cellLength", cell.text.length);
}

/**
 * Lays cells out as a page. Each line of a cell becomes a box as wide as its columns, starting at
 * the top of its row. A run of empty rows takes the room of one.
 */
export function layOutGrid(cells: GridCell[]): TextPage {
  const filledCells = cells.map(splitLines);
  const columnEdges = computeColumnEdges(filledCells);
  const boxes: TextBox[] = [];
  let rowTop = ROW_GAP;
  let nextRowIndex = 0;

  for (const [rowIndex, row] of groupByRow(filledCells)) {
    if (rowIndex > nextRowIndex) rowTop += LINE_PITCH + ROW_GAP;
    boxes.push(...row.flatMap((cell) => locateLines(cell, columnEdges, rowTop)));
    rowTop += LINE_PITCH * Math.max(...row.map(({ lines }) => lines.length)) + ROW_GAP;
    nextRowIndex = rowIndex + 1;
  }
  return { origin: "sheet", width: columnEdges.at(-1) ?? 0, height: rowTop, boxes };
}

function splitLines(cell: GridCell): FilledCell {
  const lines = cell.text.split(/[\r\n]+/).map((line) => line.trim());
  return { ...cell, lines: lines.filter((line) => line !== "") };
}

function groupByRow(cells: FilledCell[]): [number, FilledCell[]][] {
  const rows = groupBy(cells, (cell) => cell.rowIndex);
  return sortBy([...rows], ([rowIndex]) => rowIndex);
}

/** The left edge of each column, followed by the right edge of the page. */
function computeColumnEdges(cells: FilledCell[]): number[] {
  const textWidths = new Map<number, number>();
  let columnCount = 0;
  for (const { columnIndex, columnSpan, lines } of cells) {
    columnCount = Math.max(columnCount, columnIndex + columnSpan);
    if (columnSpan > 1) continue;
    const textWidth = CHARACTER_WIDTH * Math.max(...lines.map((line) => line.length));
    textWidths.set(columnIndex, Math.max(textWidth, textWidths.get(columnIndex) ?? 0));
  }

  let edge = COLUMN_GAP;
  const edges = [edge];
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const textWidth = textWidths.get(columnIndex) ?? 0;
    edge += Math.min(Math.max(textWidth, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH) + COLUMN_GAP;
    edges.push(edge);
  }
  return edges;
}

function locateLines(cell: FilledCell, columnEdges: number[], rowTop: number): TextBox[] {
  const left = columnEdges[cell.columnIndex] ?? 0;
  const right = (columnEdges[cell.columnIndex + cell.columnSpan] ?? 0) - COLUMN_GAP;
  return cell.lines.map((text, lineIndex) => ({
    text,
    confidence: 1,
    x: left,
    y: rowTop + lineIndex * LINE_PITCH,
    width: right - left,
    height: LINE_HEIGHT,
  }));
}

import { groupByPage, listSpans, type Layout, type Row } from "../layout/build-layout";
import { isOverlapping, type Extent } from "../layout/geometry";
import { joinSpans, type Span } from "../layout/span";
import { computeShare, findBest } from "../statistics";
import type { NumberStyle } from "../text/numbers";
import {
  addMissingExtents,
  findColumnExtents,
  findNearestColumn,
  inheritColumns,
  nameColumns,
  splitAcrossColumns,
  type Column,
} from "./columns";
import { findFigures, splitAtFigures, type Figure } from "./figures";
import { groupRecords, type RowGroup } from "./group-records";
import { listKeyFigures, locateTable, type TableLocation } from "./locate-table";
import { isTotalRow } from "./row-vocabulary";

export interface TableRecord extends RowGroup {
  /** The lines of text in each column. */
  cells: Map<Column, Span[]>;
  figures: Map<Column, Figure>;
}

/** The part of a table that is on one page. Photographed pages do not share coordinates. */
export interface Table {
  pageIndex: number;
  headerRows: Row[];
  columns: Column[];
  records: TableRecord[];
}

const MAX_COLUMN_COUNT = 40;

export function readTables(layout: Layout): Table[] {
  const tables: Table[] = [];
  for (const pageRows of groupByPage(layout.rows)) {
    const table = readTable(pageRows, layout.numberStyle, tables.at(-1)?.columns ?? []);
    if (table) tables.push(table);
  }
  return tables;
}

export function getFigure(record: TableRecord, column: Column | undefined): Figure | undefined {
  return column && record.figures.get(column);
}

export function listCellLines(record: TableRecord, column: Column | undefined): Span[] {
  return (column && record.cells.get(column)) ?? [];
}

export function getCell(record: TableRecord, column: Column | undefined): Span | undefined {
  return joinSpans(listCellLines(record, column));
}

/** The columns in which most filled cells are figures. */
export function listNumericColumns({ columns, records }: Table): Column[] {
  return columns.filter((column) => {
    const filledRecords = records.filter((record) => record.cells.has(column));
    return computeShare(filledRecords, (record) => record.figures.has(column)) >= 0.4;
  });
}

function readTable(
  pageRows: Row[],
  style: NumberStyle,
  previousColumns: Column[],
): Table | undefined {
  const rows = pageRows.map((row) => ({
    ...row,
    figures: row.spans.flatMap((span) => findFigures(span, style)),
  }));
  const location = locateTable(rows);
  if (!location || location.anchorRows.length === 0) return undefined;

  const { headerRows, anchorRows, keyColumns } = location;
  const groups = groupRecords(selectBodyRows(rows, location), anchorRows);
  const anchorCells = anchorRows.map((row) => splitCells(row, keyColumns, style));
  const extents = addMissingExtents(
    findColumnExtents(selectFullRows(anchorCells).flat()),
    groups.flatMap((group) => listSpans(group.cellRows)),
  ).slice(0, MAX_COLUMN_COUNT);
  const columns =
    headerRows.length > 0
      ? nameColumns(extents, headerRows)
      : inheritColumns(extents, previousColumns);

  const records = groups.map((group, index) => {
    const cells = assignCells(group, anchorCells[index] ?? [], columns);
    return { ...group, cells, figures: readFigures(cells, group.anchorRow, style) };
  });
  return { pageIndex: rows[0]?.pageIndex ?? 0, headerRows, columns, records };
}

function selectBodyRows(rows: Row[], { headerRows, anchorRows }: TableLocation): Row[] {
  const headerEnd = headerRows.at(-1)?.index ?? -1;
  const lastAnchor = anchorRows.at(-1)?.index ?? -1;
  const totalRow = rows.find((row) => row.index > lastAnchor && isTotalRow(row));
  return rows.filter(({ index }) => index > headerEnd && index < (totalRow?.index ?? Infinity));
}

/** Separates the figures that the source merged with their neighbours. */
function splitCells(row: Row, keyColumns: Extent[], style: NumberStyle): Span[] {
  return row.spans.flatMap((span) => {
    if (span.origin === "sheet") return span;
    const figures = findFigures(span, style);
    const keyFigures = listKeyFigures(figures, keyColumns);
    return splitAtFigures(
      span,
      figures.filter((figure) => figure.isStandalone || keyFigures.includes(figure)),
    );
  });
}

/** Leaves out charges and subtotals, whose labels span several columns. */
function selectFullRows(rows: Span[][]): Span[][] {
  const maxCellCount = Math.max(...rows.map((cells) => cells.length));
  return rows.filter((cells) => cells.length > 0.6 * maxCellCount);
}

function assignCells(group: RowGroup, anchorCells: Span[], columns: Column[]): Map<Column, Span[]> {
  const cells = new Map<Column, Span[]>();
  const addLine = (column: Column | undefined, span: Span): void => {
    if (column) cells.set(column, [...(cells.get(column) ?? []), span]);
  };
  const findFirstColumn = (span: Span): Column | undefined =>
    columns.find((column) => isOverlapping(column, span)) ?? findNearestColumn(columns, span);

  for (const row of group.cellRows) {
    if (row !== group.anchorRow) {
      // Wrapped text may run on under the figures; it belongs to the column where it starts.
      for (const span of row.spans) addLine(findFirstColumn(span), span);
      continue;
    }
    for (const cell of anchorCells) {
      for (const [column, part] of splitAcrossColumns(cell, columns)) addLine(column, part);
    }
  }
  return cells;
}

function readFigures(
  cells: Map<Column, Span[]>,
  anchorRow: Row,
  style: NumberStyle,
): Map<Column, Figure> {
  const figures = new Map<Column, Figure>();
  for (const [column, lines] of cells) {
    const candidates = lines.flatMap((line) => findFigures(line, style));
    const figure = findBest(
      candidates.filter((candidate) => candidate.isStandalone),
      ({ span }) => -Math.round(Math.abs(span.y - anchorRow.y) / anchorRow.height),
    );
    if (figure) figures.set(column, figure);
  }
  return figures;
}

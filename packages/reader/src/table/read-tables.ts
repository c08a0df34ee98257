import { groupByPage, type Layout, type Row } from "../layout/build-layout";
import { joinSpans, type Span } from "../layout/span";
import { computeShare } from "../statistics";
import type { NumberStyle } from "../text/numbers";
import { assignCells, readCellFigures, splitPieces } from "./cells";
import {
  addMissingExtents,
  findColumnExtents,
  inheritColumns,
  nameColumns,
  type Column,
} from "./columns";
import { findFigures, type Figure } from "./figures";
import { groupRecords, type RowGroup } from "./group-records";
import { locateTable, type TableLocation } from "./locate-table";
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
    const filledRecords = records.filter(
      ({ cells, figures }) => figures.has(column) || (cells.has(column) && figures.size > 1),
    );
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
  const groups = groupRecords(selectBodyRows(rows, location), anchorRows).map((group) => ({
    ...group,
    pieces: splitPieces(group, keyColumns, style),
  }));
  const anchorPieces = groups.map(({ pieces, anchorRow }) => pieces.get(anchorRow) ?? []);
  const extents = addMissingExtents(
    findColumnExtents(selectFullRows(anchorPieces).flat()),
    groups.flatMap(({ pieces }) => [...pieces.values()].flat()),
  ).slice(0, MAX_COLUMN_COUNT);
  const columns =
    headerRows.length > 0
      ? nameColumns(extents, headerRows)
      : inheritColumns(extents, previousColumns);

  const records = groups.map(({ pieces, ...group }) => {
    const cells = assignCells(pieces, group.anchorRow, columns);
    return { ...group, cells, figures: readCellFigures(cells, group.anchorRow, style) };
  });
  return { pageIndex: rows[0]?.pageIndex ?? 0, headerRows, columns, records };
}

function selectBodyRows(rows: Row[], { headerRows, anchorRows }: TableLocation): Row[] {
  const headerEnd = headerRows.at(-1)?.index ?? -1;
  const lastAnchor = anchorRows.at(-1)?.index ?? -1;
  const totalRow = rows.find((row) => row.index > lastAnchor && isTotalRow(row));
  return rows.filter(({ index }) => index > headerEnd && index < (totalRow?.index ?? Infinity));
}

/** Leaves out charges and subtotals, whose labels span several columns. */
function selectFullRows(rows: Span[][]): Span[][] {
  const maxCellCount = Math.max(...rows.map((cells) => cells.length));
  return rows.filter((cells) => cells.length > 0.6 * maxCellCount);
}

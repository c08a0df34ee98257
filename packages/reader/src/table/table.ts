import type { Row } from "../layout/build-layout";
import { joinSpans, type Span } from "../layout/span";
import { computeShare } from "../statistics";
import type { Column } from "./columns";
import type { Figure } from "./figures";
import type { RowGroup } from "./group-records";
import type { ColumnKind } from "./headings";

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

export function findColumn({ columns }: Table, kind: ColumnKind): Column | undefined {
  return columns.find((column) => column.kind === kind);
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

/** For comparing columns only. NaN where the cell has no figure. */
export function getNumber(record: TableRecord, column: Column | undefined): number {
  return Number(getFigure(record, column)?.value);
}

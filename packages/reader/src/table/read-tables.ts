import { groupByPage, listSpans, type Layout, type Row } from "../layout/build-layout";
import type { Span } from "../layout/span";
import { computeShare, takeWhile } from "../statistics";
import type { NumberStyle } from "../text/numbers";
import { assignCells, readCellFigures, splitPieces } from "./cells";
import { addMissingExtents, findColumnExtents } from "./columns";
import { findFigures } from "./figures";
import { groupRecords } from "./group-records";
import { extractInlineQuantities, uniteDescriptionExtents } from "./inline-quantities";
import { locateTable, type TableLocation } from "./locate-table";
import { inheritColumns, nameColumns } from "./name-columns";
import { appendOverflow, findOverflowRows } from "./page-break";
import { readList } from "./read-list";
import { isTotalRow } from "./row-vocabulary";
import type { Table } from "./table";

interface PageContent {
  table: Table | undefined;
  /** The end of a description that started on the previous page. */
  overflowRows: Row[];
}

const MAX_COLUMN_COUNT = 40;
/** Some forms number their columns under the header: "(1) (2) (3) (4) (5)=(3)x(4)". */
const COLUMN_NUMBERS = /^(?:\(?[0A-D]\)? )*\(?1\)? \(?2\)? \(?3\b/;

export function readTables(layout: Layout): Table[] {
  const tables: Table[] = [];
  for (const pageRows of groupByPage(layout.rows)) {
    const previousTable = tables.pop();
    const { table, overflowRows } = readPage(pageRows, layout.numberStyle, previousTable);
    if (previousTable) tables.push(appendOverflow(previousTable, listSpans(overflowRows)));
    if (table) tables.push(table);
  }
  return tables;
}

function readPage(
  pageRows: Row[],
  style: NumberStyle,
  previousTable: Table | undefined,
): PageContent {
  const rows = pageRows
    .filter((row) => !COLUMN_NUMBERS.test(row.folded))
    .map((row) => ({
      ...row,
      figures: row.spans.flatMap((span) => findFigures(span, style)),
    }));
  const location = locateTable(rows);
  const list = location && isHeadedTable(location) ? undefined : readList(rows, style);
  if (list || !location || location.anchorRows.length === 0)
    return { table: list, overflowRows: [] };

  const { headerRows, anchorRows, keyColumns } = location;
  const bodyRows = selectBodyRows(rows, location);
  const leadingRows = takeWhile(bodyRows, (row) => row !== anchorRows[0]);
  const overflowRows = previousTable ? findOverflowRows(leadingRows, previousTable) : [];
  const ownRows = bodyRows.filter((row) => !overflowRows.includes(row));
  const groups = groupRecords(ownRows, anchorRows).map((group) => ({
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
      ? nameColumns(uniteDescriptionExtents(extents, headerRows, keyColumns), headerRows)
      : inheritColumns(extents, previousTable?.columns ?? []);

  const records = groups.map(({ pieces, ...group }) => {
    const cells = assignCells(pieces, group.anchorRow, columns);
    return { ...group, cells, figures: readCellFigures(cells, group.anchorRow, style) };
  });
  const table = { pageIndex: rows[0]?.pageIndex ?? 0, headerRows, columns, records };
  return { table: extractInlineQuantities(table, style), overflowRows };
}

/** Rows that spell out their arithmetic are sentences, whatever resembles a header above them. */
function isHeadedTable({ headerRows, anchorRows }: TableLocation): boolean {
  const isEquation = ({ spans, folded }: Row): boolean =>
    spans.length === 1 && folded.includes("=");
  return headerRows.length > 0 && computeShare(anchorRows, isEquation) < 0.5;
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

import type { Row } from "../layout/build-layout";
import { continuesPhrase } from "../layout/paragraphs";
import type { Span } from "../layout/span";
import { findBest, takeWhile } from "../statistics";
import { liesInColumn, type Column } from "./columns";
import { getCell, listCellLines, type Table } from "./table";

/** The rows, among those above a page's first figures, that end the previous page's last record. */
export function findOverflowRows(leadingRows: Row[], previousTable: Table): Row[] {
  const record = previousTable.records.at(-1);
  const column = findTextColumn(previousTable);
  const lines = record ? listCellLines(record, column) : [];
  // Where descriptions start in lower case, that is no sign of a continuation.
  if (!column || /^\p{Ll}/u.test(lines[0]?.text ?? "")) return [];

  const isTextRow = ({ spans }: Row): boolean => spans.every((span) => liesInColumn(span, column));
  const textRows = takeWhile([...leadingRows].reverse(), isTextRow).reverse();
  const continuedRows = takeWhile(textRows, ({ spans: [line] }, index) => {
    const previousLine = (textRows[index - 1]?.spans ?? lines).at(-1);
    return Boolean(line && previousLine && continuesPhrase(previousLine, line));
  });
  const isTopAligned = previousTable.records.every((each) => each.cellRows[0] === each.anchorRow);
  return isTopAligned && continuedRows.length > 0 ? textRows : continuedRows;
}

/** Adds lines from the next page to the text of a table's last record. */
export function appendOverflow(table: Table, lines: Span[]): Table {
  const record = table.records.at(-1);
  const column = findTextColumn(table);
  if (!record || !column || lines.length === 0) return table;
  const cells = new Map(record.cells).set(column, [...listCellLines(record, column), ...lines]);
  return { ...table, records: [...table.records.slice(0, -1), { ...record, cells }] };
}

/** The column of the last record's longest text. */
function findTextColumn({ columns, records }: Table): Column | undefined {
  const record = records.at(-1);
  return record && findBest(columns, (column) => getCell(record, column)?.text.length ?? 0);
}

import { removePrefix, sliceSpan, type Span } from "../layout/span";
import type { FigureRow } from "./anchor-rows";
import type { Column } from "./columns";
import type { Figure } from "./figures";
import type { ColumnKind } from "./headings";
import { findProduct } from "./products";
import type { Table, TableRecord } from "./table";

const DESCRIPTION = createColumn("description");
const QUANTITY = createColumn("quantity");
const PRICE = createColumn("price");
const AMOUNT = createColumn("amount");
const LIST_MARKER = /^(?:\d{1,3}[.)]|[-•*]) /;

/** Reads goods that are listed as sentences, "Mug 350 ml, 720 pcs x $0.62 = $446.40", as a table. */
export function readList(rows: FigureRow[]): Table | undefined {
  const records = rows.flatMap((row) => readSentence(row) ?? []);
  const pageIndex = records[0]?.anchorRow.pageIndex;
  if (pageIndex === undefined) return undefined;
  return { pageIndex, headerRows: [], columns: [DESCRIPTION, QUANTITY, PRICE, AMOUNT], records };
}

function readSentence(row: FigureRow): TableRecord | undefined {
  const [sentence, ...otherSpans] = row.spans;
  const [quantity, price, amount] = row.figures.slice(-3);
  if (!sentence || otherSpans.length > 0 || !quantity || !price || !amount) return undefined;
  if (quantity.isStandalone || !findProduct(quantity, price, amount)) return undefined;

  const description = removePrefix(sliceSpan(sentence, 0, quantity.startIndex), LIST_MARKER);
  const figures = new Map<Column, Figure>([
    [QUANTITY, quantity],
    [PRICE, price],
    [AMOUNT, amount],
  ]);
  const cells = new Map<Column, Span[]>([[DESCRIPTION, [description]]]);
  for (const [column, { span }] of figures) cells.set(column, [span]);
  return { anchorRow: row, cellRows: [row], rowsAbove: [], rowsBelow: [], cells, figures };
}

function createColumn(kind: ColumnKind): Column {
  return { x: 0, width: 0, heading: "", groupHeading: "", kind };
}

import { listSpans, type Row } from "../layout/build-layout";
import { joinSpans, removePrefix, sliceSpan, truncateSpan, type Span } from "../layout/span";
import type { NumberStyle } from "../text/numbers";
import { createColumn, type Column } from "./columns";
import { findFigures, type Figure } from "./figures";
import { findProduct } from "./products";
import type { Table, TableRecord } from "./table";

const DESCRIPTION = createColumn("description");
const QUANTITY = createColumn("quantity");
const PRICE = createColumn("price");
const AMOUNT = createColumn("amount");
const LIST_MARKER = /^(?:\d{1,3}[.)]|[-•*]) /;

/** Reads goods that are listed as sentences, "Mug 350 ml, 720 pcs x $0.62 = $446.40", as a table. */
export function readList(rows: Row[], style: NumberStyle): Table | undefined {
  const records: TableRecord[] = [];
  for (const [index, row] of rows.entries()) {
    const previousRow = rows[index - 1];
    const isWrapped =
      previousRow !== undefined &&
      previousRow !== records.at(-1)?.anchorRow &&
      LIST_MARKER.test(previousRow.folded) &&
      !LIST_MARKER.test(row.folded);
    const record = readSentence(isWrapped ? [previousRow, row] : [row], style);
    if (record) records.push(record);
  }
  const pageIndex = records[0]?.anchorRow.pageIndex;
  if (pageIndex === undefined) return undefined;
  return { pageIndex, headerRows: [], columns: [DESCRIPTION, QUANTITY, PRICE, AMOUNT], records };
}

function readSentence(cellRows: Row[], style: NumberStyle): TableRecord | undefined {
  const anchorRow = cellRows.at(-1);
  const sentence = joinSpans(listSpans(cellRows));
  if (!sentence || anchorRow?.spans.length !== 1) return undefined;
  const [quantity, price, amount] = findFigures(sentence, style).slice(-3);
  if (!quantity || !price || !amount) return undefined;
  if (quantity.isStandalone || !findProduct(quantity, price, amount)) return undefined;

  const subject = removePrefix(sliceSpan(sentence, 0, quantity.startIndex), LIST_MARKER);
  const description = truncateSpan(subject, /[,:-]$/);
  const figures = new Map<Column, Figure>([
    [QUANTITY, quantity],
    [PRICE, price],
    [AMOUNT, amount],
  ]);
  const cells = new Map<Column, Span[]>([[DESCRIPTION, [description]]]);
  for (const [column, { span }] of figures) cells.set(column, [span]);
  return { anchorRow, cellRows, rowsAbove: [], rowsBelow: [], cells, figures };
}

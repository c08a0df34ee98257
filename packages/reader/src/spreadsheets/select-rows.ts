import { isAmountCell, isBlankCell } from "../tabular/cells";
import { getCell, isRepeatedHeading, type TableRow } from "../tabular/rows";

const TOTAL_LABEL = /^(SOUS[- ]?|SUB[- ]?|GRAND )?(TOTAL|TOTALS|TOTAUX|SOMME|SUM)( .*|:)?$/i;
/** "12 articles" */
const ITEM_COUNT = /^\d+ \p{L}+$/u;

export interface RowFilter {
  headings: readonly string[];
  /** The mapped columns that hold names and codes. The first one identifies a record. */
  textColumns: readonly number[];
}

function isTotalText(cell: string): boolean {
  return cell === "" || TOTAL_LABEL.test(cell) || ITEM_COUNT.test(cell);
}

/** A store called "Total Access" has other text, and a product called so has a SKU. */
function isTotalRow(
  filledCells: readonly string[],
  [key = "", ...texts]: readonly string[],
): boolean {
  if (!isTotalText(key)) return false;
  if (filledCells.some((cell) => TOTAL_LABEL.test(cell))) {
    return texts.every((cell) => isTotalText(cell) || isAmountCell(cell));
  }
  return texts.every((cell) => cell === "") && filledCells.every(isAmountCell);
}

/** False for repeated headings, totals, and the one-cell rows of subtitles and footers. */
export function isRecordRow(row: TableRow, { headings, textColumns }: RowFilter): boolean {
  const filledCells = row.cells.filter((cell) => !isBlankCell(cell));
  const texts = textColumns.map((index) => getCell(row, index));
  const isSubtitle = filledCells.length < 2 && headings.filter(Boolean).length !== 1;
  return !isSubtitle && !isRepeatedHeading(row, headings) && !isTotalRow(filledCells, texts);
}

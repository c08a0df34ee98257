import { iterateInTimeSlices } from "../time-slices";
import { PAGE, type Cell, type Paragraph, type PdfWriter, type Row } from "./pdf-writer";

const COLUMN_GAP = 20;
const CELL_GAP = 6;
const TOTALS_WIDTH = 240;
const TOTALS_VALUE_WIDTH = 100;

export const BLOCK_GAP = 14;

export interface TableColumn<Item> {
  title: string;
  /** Right-aligned at this width. The one column without a width takes the rest. */
  width?: number;
  render: (item: Item) => string | null;
  renderNote?: (item: Item) => string | null;
}

type LabelledValue = readonly [label: string, value: string];

/** Columns of equal width, each under its own rule. */
export function writeColumns(
  writer: PdfWriter,
  columns: readonly (readonly Paragraph[])[],
  ruleAbove: Cell["ruleAbove"] = "strong",
): void {
  const step = (PAGE.width + COLUMN_GAP) / columns.length;
  const cells = columns.map((paragraphs, index) => ({
    x: index * step,
    width: step - COLUMN_GAP,
    paragraphs,
    ruleAbove,
  }));
  writer.writeRows({ cells, padding: 6 });
  writer.y += BLOCK_GAP;
}

export function writeKeyFigures(writer: PdfWriter, figures: readonly LabelledValue[]): void {
  const columns = figures.map(([label, value]): Paragraph[] => [
    ["caption", label],
    ["figure", value],
  ]);
  writeColumns(writer, columns, "heavy");
}

export function writeParagraphs(writer: PdfWriter, paragraphs: readonly Paragraph[]): void {
  if (paragraphs.every(([, text]) => !text)) return;
  writer.writeRows({ cells: [{ x: 0, width: PAGE.width, paragraphs }], padding: 0 });
  writer.y += BLOCK_GAP;
}

/** Repeats the header on every page, and never splits a row. */
export async function writeTable<Item>(
  writer: PdfWriter,
  columns: readonly TableColumn<Item>[],
  items: readonly Item[],
): Promise<void> {
  const flexibleWidth = columns.reduce((rest, { width = 0 }) => rest - width, PAGE.width);

  function layOutCells(getParagraphs: (column: TableColumn<Item>) => Paragraph[]): Cell[] {
    let right = 0;
    return columns.map((column) => {
      const width = column.width === undefined ? flexibleWidth : column.width - CELL_GAP;
      right += column.width ?? flexibleWidth;
      const align = column.width === undefined ? undefined : "right";
      return { x: right - width, width, align, paragraphs: getParagraphs(column) };
    });
  }

  const headerCells = layOutCells(({ title }) => [["caption", title]]);
  const header: Row = { cells: headerCells, padding: 4, ruleBelow: "strong" };
  writer.writeRows(header);
  for await (const item of iterateInTimeSlices(items)) {
    const cells = layOutCells(({ render, renderNote }) => [
      ["body", render(item)?.replace(/\s*\n\s*/g, " ")],
      ["caption", renderNote?.(item)?.replace(/\s*\n\s*/g, " ")],
    ]);
    const row: Row = { cells, padding: 4.5, ruleBelow: "hairline" };
    if (writer.breakPageFor([row])) writer.drawRow(header);
    writer.drawRow(row);
  }
}

/** At the right of the page. The last amount is the total. */
export function writeTotals(writer: PdfWriter, amounts: readonly LabelledValue[]): void {
  const labelCell = { x: PAGE.width - TOTALS_WIDTH, width: TOTALS_WIDTH - TOTALS_VALUE_WIDTH };
  const valueCell = { x: PAGE.width - TOTALS_VALUE_WIDTH, width: TOTALS_VALUE_WIDTH };
  const rows = amounts.map(([label, value], index): Row => {
    const isTotal = index === amounts.length - 1;
    const style = isTotal ? "heading" : "body";
    return {
      cells: [
        { ...labelCell, paragraphs: [[style, label]] },
        { ...valueCell, align: "right", paragraphs: [[style, value]] },
      ],
      padding: 4.5,
      ruleBelow: isTotal ? "heavy" : "hairline",
    };
  });
  writer.y += CELL_GAP;
  writer.writeRows(...rows);
  writer.y += 1.5 * BLOCK_GAP;
}

import { DAY_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import type { ZipEntry } from "../files/write-zip";
import { escapeXmlText, XML_DECLARATION } from "../xml/serialize-xml";
import type { Cell, Table, TableColumn } from "./table";
import {
  buildWorkbookParts,
  CELL_STYLE_NAMES,
  SHEET_NAMESPACE,
  SHEET_PATH,
  type CellStyle,
} from "./xlsx-parts";
import { toLetterCode } from "@iom/core/text";

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const COLUMN_WIDTHS = { text: 26, number: 10, money: 15, date: 12, dateTime: 18 };
const FILTER_BUTTON_WIDTH = 4;
const FROZEN_HEADINGS =
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>' +
  "</sheetView></sheetViews>";

/** Days since Excel's epoch, with the time of day as a fraction. */
function toSerialDate(dateTime: string): number {
  const [date, time = "00:00"] = dateTime.split(" ");
  return (Date.parse(`${date}T${time}Z`) - EXCEL_EPOCH_MS) / DAY_MS;
}

/** Excel reads _x0041_ as "A", unless its underscore is itself escaped. */
function escapeText(text: string): string {
  return escapeXmlText(text).replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");
}

function serializeCell(cell: Cell, style: CellStyle, address: string): string {
  if (cell === null) return "";
  const attributes = `r="${address}" s="${CELL_STYLE_NAMES.indexOf(style)}"`;
  if (style === "text" || style === "heading") {
    const text = escapeText(String(cell));
    return `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
  }
  const isDate = style === "date" || style === "dateTime";
  return `<c ${attributes}><v>${isDate ? toSerialDate(String(cell)) : cell}</v></c>`;
}

function serializeRow(row: Cell[], styles: CellStyle[], rowNumber: number): string {
  const cells = styles.map((style, index) =>
    serializeCell(row[index] ?? null, style, toLetterCode(index + 1) + rowNumber),
  );
  return `<row r="${rowNumber}">${cells.join("")}</row>`;
}

function serializeColumn({ heading, type }: TableColumn, index: number): string {
  const width = Math.max(COLUMN_WIDTHS[type], heading.length + FILTER_BUTTON_WIDTH);
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
}

async function* writeSheet({ columns, batches }: Table): AsyncGenerator<string> {
  const headings = columns.map(({ heading }) => heading);
  const headingStyles = columns.map((): CellStyle => "heading");
  const styles = columns.map(({ type }) => type);

  yield `${XML_DECLARATION}<worksheet xmlns="${SHEET_NAMESPACE}">${FROZEN_HEADINGS}`;
  yield `<cols>${columns.map(serializeColumn).join("")}</cols>`;
  yield `<sheetData>${serializeRow(headings, headingStyles, 1)}`;
  let rowCount = 1;
  for await (const rows of batches) {
    const firstRowNumber = rowCount + 1;
    rowCount += rows.length;
    if (rowCount > LIMITS.workbookRowCount) {
      throw new RangeError(`rowCount ${rowCount} exceeds ${LIMITS.workbookRowCount}`);
    }
    yield rows.map((row, index) => serializeRow(row, styles, firstRowNumber + index)).join("");
  }
  yield `</sheetData><autoFilter ref="A1:${toLetterCode(columns.length)}${rowCount}"/></worksheet>`;
}

/** The entries of an .xlsx file. Not SheetJS, which builds the whole sheet in memory. */
export function listWorkbookEntries(table: Table, sheetName: string): ZipEntry[] {
  const parts = Object.entries(buildWorkbookParts(sheetName));
  return [
    ...parts.map(([path, xml]) => ({ path, readChunks: () => [xml] })),
    { path: SHEET_PATH, readChunks: () => writeSheet(table) },
  ];
}

import { utils, writeXLSX, type CellObject } from "@e965/xlsx";
import { CELL_TYPES, type SpreadsheetField } from "@iom/core/spreadsheets";

const FORMATTED_ROW_COUNT = 2000;
const MIN_COLUMN_WIDTH = 16;
const TEXT_CELL: CellObject = { t: "s", v: "", z: "@" };

export interface TemplateColumn {
  field: SpreadsheetField;
  heading: string;
}

/** An .xlsx file of headings. Its code columns are formatted as text, so that Excel keeps their digits. */
export function buildTemplate(columns: readonly TemplateColumn[]): Uint8Array<ArrayBuffer> {
  const blankRow = columns.map(({ field }) =>
    ["code", "barcode"].includes(CELL_TYPES[field]) ? TEXT_CELL : undefined,
  );
  const blankRows = Array.from({ length: FORMATTED_ROW_COUNT }, () => blankRow);
  const sheet = utils.aoa_to_sheet([columns.map(({ heading }) => heading), ...blankRows]);
  sheet["!cols"] = columns.map(({ heading }) => ({
    wch: Math.max(MIN_COLUMN_WIDTH, heading.length + 2),
  }));
  const buffer: ArrayBuffer = writeXLSX(utils.book_new(sheet), {
    type: "array",
    compression: true,
  });
  return new Uint8Array(buffer);
}

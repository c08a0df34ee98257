import { read, utils } from "@e965/xlsx";
import { parse } from "csv-parse/sync";

export function readText({ bytes }) {
  return Buffer.from(bytes).toString();
}

/** One object per row, by heading. */
export function readCsv({ bytes }, delimiter = ",") {
  return parse(Buffer.from(bytes), { bom: true, columns: true, delimiter });
}

export function readWorksheet({ bytes }) {
  const { Sheets, SheetNames } = read(bytes, { cellNF: true });
  return Sheets[SheetNames[0]];
}

/** One object per row, by heading. */
export function readXlsx(download) {
  return utils.sheet_to_json(readWorksheet(download));
}

import type { TextPage } from "../positioned-text";
import { decodeText } from "./decode-text";
import { readDelimitedText } from "./delimited-text";
import type { SheetFormat } from "./inspect-file";
import { readWorkbook } from "./workbook";

export function convertSheets(bytes: Uint8Array, format: SheetFormat): TextPage[] {
  if (format === "workbook") return readWorkbook(bytes);
  return [readDelimitedText(decodeText(bytes))];
}

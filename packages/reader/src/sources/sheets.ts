import { Buffer } from "buffer";
import { detect } from "chardet";
import iconv from "iconv-lite";
import type { TextPage } from "../positioned-text";
import { readDelimitedText } from "./delimited-text";
import type { SheetFormat } from "./inspect-file";
import { readWorkbook } from "./workbook";

const ENCODING_SAMPLE_BYTES = 256 * 1024;

export function convertSheets(bytes: Uint8Array, format: SheetFormat): TextPage[] {
  if (format === "workbook") return readWorkbook(bytes);
  const encoding = detect(bytes.subarray(0, ENCODING_SAMPLE_BYTES)) ?? "utf-8";
  return [readDelimitedText(iconv.decode(Buffer.from(bytes), encoding))];
}

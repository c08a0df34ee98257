import type { TextPage } from "@iom/reader/positioned-text";
import type { SheetFormat } from "@iom/reader/sources/inspect-file";
import { captureOutcome, type Outcome } from "@iom/reader/sources/outcome";
import { convertSheets } from "@iom/reader/sources/sheets";
import { expose } from "comlink";

function readSheets(bytes: Uint8Array, format: SheetFormat): Promise<Outcome<TextPage[]>> {
  return captureOutcome(() => convertSheets(bytes, format));
}

const api = { readSheets };
export type SheetWorker = typeof api;
expose(api);

import type { SpreadsheetKind } from "@iom/core/spreadsheets";
import type { TemplateColumn } from "@iom/reader/spreadsheets/build-template";
import type { Sheet, SpreadsheetOpening } from "@iom/reader/spreadsheets/open-spreadsheet";
import type { SheetOptions, SheetReading } from "@iom/reader/spreadsheets/read-sheet";
import { sheetWorker } from "./read-sheets.web";

export function openSpreadsheetOnDevice(
  bytes: Uint8Array,
  kind: SpreadsheetKind,
  signal: AbortSignal,
): Promise<SpreadsheetOpening> {
  return sheetWorker.enqueueCall(signal, (api) => api.openSpreadsheet(bytes, kind));
}

export function readSheetOnDevice(
  sheet: Sheet,
  options: SheetOptions,
  signal: AbortSignal,
): Promise<SheetReading> {
  return sheetWorker.enqueueCall(signal, (api) => api.readSheet(sheet, options));
}

export function buildTemplateOnDevice(columns: TemplateColumn[]): Promise<Uint8Array<ArrayBuffer>> {
  return sheetWorker.enqueueCall(new AbortController().signal, (api) => api.buildTemplate(columns));
}

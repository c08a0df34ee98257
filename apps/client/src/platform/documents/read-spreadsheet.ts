// Evaluating the readers on first use keeps them out of the app's start-up.
import type { SpreadsheetKind } from "@iom/core/spreadsheets";
import type { TemplateColumn } from "@iom/reader/spreadsheets/build-template";
import type { Sheet, SpreadsheetOpening } from "@iom/reader/spreadsheets/open-spreadsheet";
import type { SheetOptions, SheetReading } from "@iom/reader/spreadsheets/read-sheet";
import { runUntilAborted } from "./abort";

export function openSpreadsheetOnDevice(
  bytes: Uint8Array,
  kind: SpreadsheetKind,
  signal: AbortSignal,
): Promise<SpreadsheetOpening> {
  return runUntilAborted(signal, async () => {
    const { openSpreadsheet } = await import("@iom/reader/spreadsheets/open-spreadsheet");
    return openSpreadsheet(bytes, kind);
  });
}

export function readSheetOnDevice(
  sheet: Sheet,
  options: SheetOptions,
  signal: AbortSignal,
): Promise<SheetReading> {
  return runUntilAborted(signal, async () => {
    const { readSheet } = await import("@iom/reader/spreadsheets/read-sheet");
    return readSheet(sheet, options);
  });
}

export async function buildTemplateOnDevice(
  columns: TemplateColumn[],
): Promise<Uint8Array<ArrayBuffer>> {
  const { buildTemplate } = await import("@iom/reader/spreadsheets/build-template");
  return buildTemplate(columns);
}

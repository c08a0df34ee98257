import { captureOutcome, type Outcome } from "@iom/reader/sources/outcome";
import { convertSheets } from "@iom/reader/sources/sheets";
import { buildTemplate } from "@iom/reader/spreadsheets/build-template";
import { openSpreadsheet } from "@iom/reader/spreadsheets/open-spreadsheet";
import { readSheet } from "@iom/reader/spreadsheets/read-sheet";
import { expose } from "comlink";

function wrapInOutcome<Args extends unknown[], Value>(
  task: (...args: Args) => Value,
): (...args: Args) => Promise<Outcome<Value>> {
  return (...args) => captureOutcome(() => task(...args));
}

const api = {
  readSheets: wrapInOutcome(convertSheets),
  openSpreadsheet: wrapInOutcome(openSpreadsheet),
  readSheet: wrapInOutcome(readSheet),
  buildTemplate: wrapInOutcome(buildTemplate),
};
export type SheetWorker = typeof api;
expose(api);

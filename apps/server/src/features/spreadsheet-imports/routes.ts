import type { spreadsheetImportEndpoints } from "@iom/core/contract/spreadsheet-imports";
import type { Routes } from "../../http/handler";
import { checkSpreadsheet, importSpreadsheet } from "./import-spreadsheet";
import { getSpreadsheetProgress } from "./progress";

export const spreadsheetImportRoutes: Routes<typeof spreadsheetImportEndpoints> = {
  checkSpreadsheet,
  getSpreadsheetProgress,
  importSpreadsheet,
};

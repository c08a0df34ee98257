import {
  read,
  utils,
  type CellObject,
  type ParsingOptions,
  type WorkBook,
  type WorkSheet,
} from "@e965/xlsx";
import { LIMITS } from "@iom/core/limits";
import type { DecimalString } from "@iom/core/money/decimal";
import type { TextPage } from "../positioned-text";
import { formatCell, getCellNumber } from "./cell-text";
import { assertDeclaredRanges } from "./declared-ranges";
import { DocumentError, type DocumentErrorReason } from "./document-error";
import { appendCell, layOutGrid, type GridCell } from "./grid";
import { assertInflatedSize } from "./inflated-size";
import { assertPageCount, assertSize, PARSED_ROW_COUNT } from "./source-limits";

/** Converts an .xlsx or .xls file to one page per visible worksheet that holds text. */
export function readWorkbook(bytes: Uint8Array): TextPage[] {
  // SheetJS reports hidden rows and columns only with `cellStyles`.
  const workbook = parseWorkbook(bytes, { sheetRows: PARSED_ROW_COUNT, cellStyles: true });
  const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false;
  const grids = listVisibleSheets(workbook)
    .map(({ sheet }) => listVisibleCells(sheet, { date1904 }))
    .filter((cells) => cells.length > 0);
  assertPageCount(grids.length);
  return grids.map(layOutGrid);
}

export interface WorkbookCell {
  /** As displayed, with the leading zeros that its format adds. Empty for a formula's error. */
  text: string;
  /** The value of a number, whose sign a format may show by colour alone. A date has none. */
  number?: DecimalString;
  error?: string;
}

/** The first `rowCount` rows of each visible worksheet. */
export function readWorkbookSheets(
  bytes: Uint8Array,
  rowCount: number,
): { name: string; rows: WorkbookCell[][] }[] {
  const workbook = parseWorkbook(bytes, { sheetRows: rowCount });
  const options = { date1904: workbook.Workbook?.WBProps?.date1904 ?? false };

  function toCell(cell?: CellObject): WorkbookCell {
    if (!cell) return { text: "" };
    if (cell.t === "e") return { text: "", error: cell.w ?? "#N/A" };
    return { text: formatCell(cell, options), number: getCellNumber(cell) };
  }

  function toCells(row: CellObject[] = []): WorkbookCell[] {
    return Array.from(row.slice(0, LIMITS.spreadsheetColumnCount), toCell);
  }

  return listVisibleSheets(workbook).map(({ name, sheet }) => ({
    name,
    rows: Array.from(sheet["!data"] ?? [], toCells),
  }));
}

function parseWorkbook(bytes: Uint8Array, options: ParsingOptions): WorkBook {
  try {
    assertInflatedSize(bytes);
    assertDeclaredRanges(bytes);
    return read(bytes, {
      dense: true,
      // In an HTML table saved as .xls, SheetJS would otherwise read "12,50" as 1250.
      raw: true,
      cellNF: true,
      cellFormula: false,
      cellHTML: false,
      ...options,
    });
  } catch (cause) {
    if (cause instanceof DocumentError) throw cause;
    const message = `The workbook cannot be opened: ${String(cause)}`;
    throw new DocumentError(classifyFailure(String(cause)), message, { cause });
  }
}

/** SheetJS throws plain errors, so only their messages tell the causes apart. */
function classifyFailure(message: string): DocumentErrorReason {
  if (/password|encrypt/i.test(message)) return "encrypted";
  if (/unsupported zip|(cannot|could not) find workbook|unknown namespace/i.test(message))
    return "unsupported_type";
  return "unreadable";
}

function listVisibleSheets(workbook: WorkBook): { name: string; sheet: WorkSheet }[] {
  return workbook.SheetNames.flatMap((name, sheetIndex) => {
    const sheet = workbook.Sheets[name];
    return sheet && !workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden ? [{ name, sheet }] : [];
  });
}

function listVisibleCells(sheet: WorkSheet, options: { date1904: boolean }): GridCell[] {
  const columnSpans = new Map(
    sheet["!merges"]?.map(({ s: start, e: end }) => [
      utils.encode_cell(start),
      end.c - start.c + 1,
    ]),
  );
  const cells: GridCell[] = [];
  sheet["!data"]?.forEach((row, rowIndex) => {
    if (sheet["!rows"]?.[rowIndex]?.hidden) return;
    assertSize("sheetColumnCount", row.length);
    row.forEach((cell, columnIndex) => {
      if (sheet["!cols"]?.[columnIndex]?.hidden) return;
      const columnSpan = columnSpans.get(utils.encode_cell({ r: rowIndex, c: columnIndex })) ?? 1;
      appendCell(cells, { rowIndex, columnIndex, columnSpan, text: formatCell(cell, options) });
    });
  });
  return cells;
}

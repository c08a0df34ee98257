import { SPREADSHEETS, type SpreadsheetKind } from "@iom/core/spreadsheets";
import { findBest } from "../statistics";
import { SAMPLE_ROW_COUNT, type TableRow } from "../tabular/rows";
import { foldText } from "../text/fold-text";
import { countHeadings } from "./headings";

const SHEET_NAMES: Record<SpreadsheetKind, RegExp> = {
  products: /ARTICLE|PRODUIT|PRODUCT|STOCK|INVENT|ITEM/,
  suppliers: /FOURNISSEUR|SUPPLIER|VENDOR/,
  stores: /^(LISTE (DES )?)?(MAGASIN|CLIENT|STORE|CUSTOMER)/,
  prices: /TARIF|PRIX|PRICE/,
  invoices: /FACTURE|IMPAYE|ENCOURS|INVOICE|UNPAID|RECEIVABLE/,
};

/** The first of the rows that name the most fields. Titles may come before it. */
export function findHeadingRow(
  rows: readonly TableRow[],
  kind: SpreadsheetKind,
): TableRow | undefined {
  const best = findBest(rows.slice(0, SAMPLE_ROW_COUNT), ({ cells }) => countHeadings(kind, cells));
  return best && countHeadings(kind, best.cells) > 0 ? best : undefined;
}

/** The sheet named after `kind`, or else the one whose headings name most of its fields. */
export function guessSheet<Sheet extends { name: string; rows: readonly TableRow[] }>(
  sheets: readonly Sheet[],
  kind: SpreadsheetKind,
): Sheet | undefined {
  return findBest(sheets, ({ name, rows }) => {
    const headingCount = countHeadings(kind, findHeadingRow(rows, kind)?.cells ?? []);
    const isNamed = headingCount > 0 && SHEET_NAMES[kind].test(foldText(name));
    return headingCount + (isNamed ? SPREADSHEETS[kind].fields.length : 0);
  });
}

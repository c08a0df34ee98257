import { toComparisonKey } from "@iom/core/text";
import type { Fields } from "./fields";

const SEARCHED_KEYS = [
  "name",
  "sku",
  "barcode",
  "family",
  "city",
  "ref",
  "number",
  "supplierName",
  "storeName",
  "vesselName",
];

interface RowFilter {
  /** The filter whose rows include this one's. */
  superset: string;
  matches: (row: Fields) => boolean;
}

/** The list filters that a row alone decides. The others need the server. */
export const ROW_FILTERS: Record<string, RowFilter | undefined> = {
  active: { superset: "active", matches: (row) => row.isArchived !== true },
  archived: { superset: "archived", matches: (row) => row.isArchived !== false },
  low: { superset: "active", matches: (row) => row.isLow === true },
  counted: { superset: "all", matches: (row) => row.countedQty !== null },
  uncounted: { superset: "all", matches: (row) => row.countedQty === null },
};

function getText(value: unknown): string {
  return typeof value === "string" ? value : "";
}

function matchesSearch(row: Fields, search: string): boolean {
  const text = SEARCHED_KEYS.map((key) => toComparisonKey(getText(row[key]))).join(" ");
  return search.split(/\s+/).every((word) => text.includes(toComparisonKey(word)));
}

/** A scanner may read a 12-digit UPC as a 13-digit EAN with a leading zero. */
function trimZeros(barcode: string): string {
  return barcode.replace(/^0+/, "");
}

function matchesCode({ barcode, sku }: Fields, code: string): boolean {
  const hasBarcode = typeof barcode === "string" && trimZeros(barcode) === trimZeros(code);
  return hasBarcode || getText(sku).toUpperCase() === code.toUpperCase();
}

/** Applies a list request's search, code, family and filter on the device. */
export function matchesRequest(row: Fields, { search, code, family, filter }: Fields): boolean {
  if (family && row.family !== family) return false;
  if (code && !matchesCode(row, getText(code))) return false;
  if (search && !matchesSearch(row, getText(search))) return false;
  return ROW_FILTERS[getText(filter)]?.matches(row) ?? true;
}

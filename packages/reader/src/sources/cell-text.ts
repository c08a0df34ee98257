import { SSF, type CellObject } from "@e965/xlsx";

/** Spreadsheets keep 15 significant digits; the rest of a double is binary rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_DECIMAL_COUNT = 8;
const DISPLAYED_NUMBER = /\d*\.?\d+(?:E[+-]\d+|(?: +\d+)?\/\d+)?/;

/**
 * The text of a cell as displayed, with its currency or unit, except that dates are ISO 8601 and
 * numbers have no thousands separator and keep the decimals that the cell's format hides.
 */
export function formatCell(cell: CellObject, options: { date1904: boolean }): string {
  if (cell.t === "e" || cell.v === undefined) return "";
  if (typeof cell.v !== "number") return String(cell.v);
  if (hasDateFormat(cell)) return SSF.format("yyyy-mm-dd", cell.v, options);
  return restorePrecision(cell.w ?? "", cell.v);
}

/** Undefined for text and dates. */
export function getCellNumber(cell: CellObject): string | undefined {
  if (typeof cell.v !== "number" || hasDateFormat(cell)) return undefined;
  return String(removeRoundingError(cell.v));
}

function hasDateFormat(cell: CellObject): boolean {
  return SSF.is_date(cell.z ?? "General");
}

function restorePrecision(displayed: string, value: number): string {
  const text = displayed.replace(/(\d)[,\s](?=\d{3}(?!\d))/g, "$1").trim();
  const displayedNumber = DISPLAYED_NUMBER.exec(text)?.[0];
  if (displayedNumber === undefined) return String(removeRoundingError(value));

  const magnitude = removeRoundingError(Math.abs(text.includes("%") ? value * 100 : value));
  // Such as a phone number, which its format may also pad with a zero: 04 65 71 55 66.
  const isGroupedInteger =
    !/[E/]/.test(displayedNumber) && Number(text.replace(/\D/g, "")) === magnitude;
  if (isGroupedInteger) return text;
  const isExact = !displayedNumber.includes("E") && Number(displayedNumber) === magnitude;
  return isExact ? text : text.replace(displayedNumber, String(magnitude));
}

function removeRoundingError(value: number): number {
  if (Number.isInteger(value)) return value;
  return Number(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)).toFixed(MAX_DECIMAL_COUNT));
}

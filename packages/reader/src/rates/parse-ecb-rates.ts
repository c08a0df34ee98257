import { CalendarDateInput } from "@iom/core/contract/fields";
import type { CalendarDate } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { isCurrency, type Currency } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import { unzipSync } from "fflate";
import Papa from "papaparse";
import { decodeText } from "../sources/decode-text";
import { DocumentError } from "../sources/document-error";
import { assertInflatedSize, isZipArchive } from "../sources/inflated-size";
import { findDate, type PrintedDate } from "../text/dates";

export interface EcbDay {
  date: CalendarDate;
  /** Units of each currency per euro. */
  rates: Partial<Record<Currency, DecimalString>>;
}

interface Row {
  line: number;
  dateText: string;
  rateTexts: string[];
}

type DateReadings = Partial<Pick<PrintedDate, "dayFirst" | "monthFirst">>;

/** A spreadsheet may have saved the decimal point as a comma. */
const POSITIVE_RATE_PATTERN = /^(?=.*[1-9])\d{1,13}([.,]\d{1,10})?$/;
const ABSENT_RATE_TEXTS = ["", "N/A"];

function extractText(bytes: Uint8Array): string {
  try {
    if (!isZipArchive(bytes)) return decodeText(bytes);
    assertInflatedSize(bytes);
    const entries = unzipSync(bytes, {
      filter: ({ name, originalSize }) =>
        /^(?!__MACOSX).*\.csv$/i.test(name) && originalSize <= LIMITS.fileBytes,
    });
    return decodeText(Object.values(entries)[0] ?? new Uint8Array());
  } catch (error) {
    throw new AppError(
      error instanceof DocumentError ? "payload_too_large" : "rate_file_unrecognized",
    );
  }
}

function readTable(text: string): { codes: string[]; rows: Row[] } {
  const [, delimiter] = /^"?Date"?([,;\t]) ?"?[A-Z]{3}\b/.exec(text) ?? [];
  if (!delimiter) throw new AppError("rate_file_unrecognized");
  if (text.length > LIMITS.rateFileBytes) throw new AppError("payload_too_large");

  const { data } = Papa.parse<string[]>(text, { delimiter, preview: LIMITS.rateFileLineCount + 1 });
  if (data.length > LIMITS.rateFileLineCount) throw new AppError("payload_too_large");

  const [header, ...rows] = data
    .map((cells) => cells.map((cell) => cell.trim()))
    .map(([dateText = "", ...rateTexts], index) => ({ line: index + 1, dateText, rateTexts }))
    .filter(({ dateText, rateTexts }) => dateText !== "" || rateTexts.some(Boolean));
  if (!header || rows.length === 0) throw new AppError("rate_file_unrecognized");
  return { codes: header.rateTexts, rows };
}

function createLineError({ line }: Row, text: string): AppError {
  return new AppError("rate_file_invalid_line", { line, value: text.slice(0, LIMITS.codeLength) });
}

/** The historical file prints 2026-04-13, the daily one 13 April 2026, a spreadsheet 13/04/2026. */
function readDate({ dateText }: Row): DateReadings {
  const isoDate = CalendarDateInput.safeParse(dateText).data;
  if (isoDate) return { dayFirst: isoDate, monthFirst: isoDate };
  const date = findDate(dateText.toUpperCase());
  return date?.match[0].length === dateText.length ? date : {};
}

/** The order in which the file's dates are all valid. */
function findDateOrder(rows: readonly Row[]): keyof DateReadings {
  const readings = rows.map(readDate).filter((date) => date.dayFirst !== date.monthFirst);
  if (readings.some((date) => !date.dayFirst)) return "monthFirst";
  if (readings.length === 0 || readings.some((date) => !date.monthFirst)) return "dayFirst";
  throw new AppError("rate_file_ambiguous_dates");
}

function readRates(row: Row, codes: readonly string[]): EcbDay["rates"] {
  // A truncated download would otherwise end on a rate with digits missing.
  if (row.rateTexts.length !== codes.length) throw createLineError(row, row.dateText);
  const rates: EcbDay["rates"] = {};
  for (const [index, code] of codes.entries()) {
    const text = row.rateTexts[index] ?? "";
    if (!isCurrency(code) || ABSENT_RATE_TEXTS.includes(text)) continue;
    if (!POSITIVE_RATE_PATTERN.test(text)) throw createLineError(row, text);
    rates[code] = text.replace(",", ".");
  }
  return rates;
}

/** Reads the ECB's euro reference rates, zipped or not. Withdrawn currencies are left out. */
export function parseEcbRates(bytes: Uint8Array, latestDate: CalendarDate): EcbDay[] {
  const { codes, rows } = readTable(extractText(bytes));
  const dateOrder = findDateOrder(rows);
  return rows.map((row) => {
    const date = readDate(row)[dateOrder];
    if (!date || date > latestDate) throw createLineError(row, row.dateText);
    return { date, rates: readRates(row, codes) };
  });
}

import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { read, write } from "@e965/xlsx";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { SPREADSHEETS } from "@iom/core/spreadsheets";
import { createCanvas } from "@napi-rs/canvas";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import * as pdfjs from "pdfjs-dist/legacy/build/pdf.mjs";
import { describe, expect, test } from "vitest";
import {
  checkProperty,
  damageBytes,
  damageText,
  FUZZ_OPTIONS,
} from "../../core/test/support/damage";
import { parseBillOfLading } from "../src/bill-of-lading/parse-bill-of-lading";
import { applyPackingList } from "../src/proforma/apply-packing-list";
import { parseProforma } from "../src/proforma/parse-proforma";
import { parseEcbRates } from "../src/rates/parse-ecb-rates";
import { DocumentError } from "../src/sources/document-error";
import { isZipArchive } from "../src/sources/inflated-size";
import { inspectFile } from "../src/sources/inspect-file";
import { readPdfPages } from "../src/sources/pdf-document";
import { convertSheets } from "../src/sources/sheets";
import { openSpreadsheet } from "../src/spreadsheets/open-spreadsheet";
import { readSheet } from "../src/spreadsheets/read-sheet";
import { readStatement } from "../src/statements/read-statement";
import { STATEMENT_TEXTS } from "./statements/statement-texts";

const RUN_COUNT = 20;
const RATES_TEXT = "Date,USD,JPY,\n2026-04-13,1.25,N/A,\n2026-04-10,1.2,163.5,\n";

function loadSample(name: string) {
  const bytes = readFileSync(new URL(`../../../dev/samples/${name}`, import.meta.url));
  return name.endsWith(".csv") ? bytes.toString() : new Uint8Array(bytes);
}

function toBytes(file: string | Uint8Array) {
  return typeof file === "string" ? strToU8(file) : Uint8Array.from(file);
}

function convertSample(name: string, bookType: "xls" | "xlsx") {
  const workbook = read(loadSample(name), {
    raw: true,
    type: name.endsWith(".csv") ? "string" : "array",
  });
  return new Uint8Array(write(workbook, { type: "array", bookType }));
}

async function drawPdf() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage().drawText("Stoneware mug   720   0.50   360.00\n".repeat(5), { y: 700 });
  return pdf.save({ useObjectStreams: false });
}

/** Damage to an archive's bytes seldom gets past its decompression, so its entries get some too. */
function damageFile(file: string | Uint8Array, pick) {
  if (typeof file === "string") return strToU8(damageText(file, pick));
  if (!isZipArchive(file) || pick([true, false, false])) return damageBytes(file, pick);
  const entries = unzipSync(file);
  const path = pick(Object.keys(entries).filter((name) => !/theme|docProps/.test(name)));
  return zipSync({ ...entries, [path]: damageFile(strFromU8(entries[path]), pick) });
}

async function readDocument(bytes: Uint8Array) {
  const format = inspectFile(bytes);
  if (format === "image") return { format };
  if (format === "pdf") return readPdfPages(pdfjs, { data: bytes, verbosity: 0 }, async () => null);
  const pages = convertSheets(bytes, format);
  return [applyPackingList(parseProforma(pages), pages, 1), parseBillOfLading(pages)];
}

function readRates(bytes: Uint8Array) {
  return parseEcbRates(bytes, "2026-12-31");
}

function createSheetReader(kind) {
  return (bytes: Uint8Array) => {
    const opening = openSpreadsheet(bytes, kind);
    const options = { kind, fields: SPREADSHEETS[kind].fields, baseCurrency: "EUR" };
    return opening.failure ? opening : readSheet(opening.guessedSheet, options);
  };
}

const CASES = [
  ...Object.entries(STATEMENT_TEXTS).map(([name, text]) => [name, readStatement, text]),
  ["a statement in CSV", readStatement, loadSample("statement.csv")],
  ["a statement in .xlsx", readStatement, convertSample("statement.csv", "xlsx")],
  ["rates in CSV", readRates, RATES_TEXT],
  ["rates in a ZIP archive", readRates, zipSync({ "rates.csv": strToU8(RATES_TEXT) })],
  ["a proforma in .xlsx", readDocument, loadSample("proforma-without-packing.xlsx")],
  ["a packing list in .xls", readDocument, convertSample("packing-list.xlsx", "xls")],
  ["a document in CSV", readDocument, loadSample("old-products.csv")],
  ["a PDF", readDocument, await drawPdf()],
  ["a photo", readDocument, createCanvas(4, 4).encodeSync("jpeg")],
  ["a sheet of products", createSheetReader("products"), loadSample("old-products.csv")],
  ["a sheet of suppliers", createSheetReader("suppliers"), loadSample("old-suppliers.csv")],
  ["a sheet of invoices", createSheetReader("invoices"), loadSample("old-invoices.csv")],
  ["a sheet of stores", createSheetReader("stores"), loadSample("old-stores-and-prices.xlsx")],
  ["a sheet of prices", createSheetReader("prices"), loadSample("old-stores-and-prices.xlsx")],
];

/** Null if `readFile` returns, or throws an error that the screens translate. */
async function findCrash(readFile, bytes: Uint8Array) {
  try {
    await readFile(bytes);
    return null;
  } catch (error) {
    return error instanceof DocumentError || error instanceof AppError ? null : error.stack;
  }
}

describe.for(CASES)("%s", ([name, readFile, file]) => {
  test("is read when intact", FUZZ_OPTIONS, async () => {
    expect(await readFile(toBytes(file))).not.toHaveProperty("failure");
  });

  test("is read or refused when damaged", FUZZ_OPTIONS, () =>
    checkProperty(name, RUN_COUNT, async (pick) => {
      expect.soft(await findCrash(readFile, damageFile(file, pick))).toBeNull();
    }),
  );
});

test.for([
  ["a statement", readStatement],
  ["a sheet", createSheetReader("products")],
])("%s with a line of a million cells is too large", ([, readFile]) => {
  const bytes = strToU8(`Date,Amount\n${",".repeat(1_000_000)}`);
  expect(readFile(bytes)).toEqual({ failure: { reason: "too_large" } });
});

test("a rates file past its size limit is too large", () => {
  const bytes = strToU8(RATES_TEXT.padEnd(LIMITS.rateFileBytes + 1, ","));
  expect(() => readRates(bytes)).toThrow("payload_too_large");
});

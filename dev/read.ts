// Prints what the product's readers make of each file, one JSON line per file.
import { readFile } from "node:fs/promises";
import { SPREADSHEET_KINDS, SPREADSHEETS, type SpreadsheetKind } from "@iom/core/spreadsheets";
import { parseBillOfLading } from "@iom/reader/bill-of-lading/parse-bill-of-lading";
import type { TextPage } from "@iom/reader/positioned-text";
import { parsePackingList } from "@iom/reader/proforma/parse-packing-list";
import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { DocumentError } from "@iom/reader/sources/document-error";
import { openSpreadsheet } from "@iom/reader/spreadsheets/open-spreadsheet";
import { readSheet } from "@iom/reader/spreadsheets/read-sheet";
import { readStatement } from "@iom/reader/statements/read-statement";
import { extractPages } from "./reading/extract-pages";

type Reader = (bytes: Uint8Array) => object | Promise<object>;

function createPageReader(parsePages: (pages: TextPage[]) => object): Reader {
  return async (bytes) => parsePages(await extractPages(bytes));
}

function readTransactions(bytes: Uint8Array): object {
  const reading = readStatement(bytes);
  if (!("statement" in reading)) {
    process.exitCode = 1;
    return reading;
  }
  const { accounts } = reading.statement;
  return {
    accounts: accounts.map(({ lines, ...account }) => ({ ...account, lineCount: lines.length })),
    transactions: accounts.flatMap(({ lines }) => lines),
  };
}

/** Reads the sheet that the app would open on, for a company that counts in euros. */
function readRecords(bytes: Uint8Array, kind: SpreadsheetKind): object {
  const opening = openSpreadsheet(bytes, kind);
  const options = { kind, fields: SPREADSHEETS[kind].fields, baseCurrency: "EUR" } as const;
  const result = "sheets" in opening ? readSheet(opening.guessedSheet, options).result : opening;
  if ("rows" in result && result.errors.length === 0) {
    return { rows: result.rows.map(({ values }) => values) };
  }
  process.exitCode = 1;
  return "rows" in result ? { errors: result.errors } : result;
}

const READERS: Record<string, Reader> = {
  proforma: createPageReader(parseProforma),
  "packing-list": createPageReader(parsePackingList),
  "bill-of-lading": createPageReader(parseBillOfLading),
  pages: createPageReader((pages) => ({ pages })),
  statement: readTransactions,
};
for (const kind of SPREADSHEET_KINDS) READERS[kind] = (bytes) => readRecords(bytes, kind);

const [kind = "", ...files] = process.argv.slice(2);
const readBytes = READERS[kind];
if (!readBytes || files.length === 0) {
  console.error(`Usage: npm run -s read -- ${Object.keys(READERS).join("|")} FILE…`);
  process.exit(2);
}

for (const file of files) {
  try {
    const result = await readBytes(await readFile(file));
    console.log(JSON.stringify({ file, ...result }));
  } catch (error) {
    const reason = error instanceof DocumentError ? error.reason : undefined;
    console.log(JSON.stringify({ file, error: String(error), reason }));
    if (!reason) console.error(error);
    process.exitCode = 1;
  }
}

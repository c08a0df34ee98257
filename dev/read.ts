// Prints what the product's readers make of each file, one JSON line per file.
import { readFile } from "node:fs/promises";
import { parseBillOfLading } from "@iom/reader/bill-of-lading/parse-bill-of-lading";
import type { TextPage } from "@iom/reader/positioned-text";
import { parsePackingList } from "@iom/reader/proforma/parse-packing-list";
import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { DocumentError } from "@iom/reader/sources/document-error";
import { extractPages } from "./reading/extract-pages";

const PARSERS: Record<string, (pages: TextPage[]) => object> = {
  proforma: parseProforma,
  "packing-list": parsePackingList,
  "bill-of-lading": parseBillOfLading,
  pages: (pages) => ({ pages }),
};

const [kind = "", ...files] = process.argv.slice(2);
const parsePages = PARSERS[kind];
if (!parsePages || files.length === 0) {
  console.error(`Usage: npm run -s read -- ${Object.keys(PARSERS).join("|")} FILE…`);
  process.exit(2);
}

for (const file of files) {
  try {
    const pages = await extractPages(await readFile(file));
    console.log(JSON.stringify({ file, ...parsePages(pages) }));
  } catch (error) {
    const reason = error instanceof DocumentError ? error.reason : undefined;
    console.log(JSON.stringify({ file, error: String(error), reason }));
    if (!reason) console.error(error);
    process.exitCode = 1;
  }
}

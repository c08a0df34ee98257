// Prints what the product's readers make of each file, one JSON line per file.
import { readFile } from "node:fs/promises";
import type { TextPage } from "@iom/reader/positioned-text";
import { DocumentError } from "@iom/reader/sources/document-error";
import { extractPages } from "./reading/extract-pages";

const PARSERS: Record<string, (pages: TextPage[]) => Promise<object>> = {
  proforma: async (pages) =>
    (await import("@iom/reader/proforma/parse-proforma")).parseProforma(pages),
  "bill-of-lading": async (pages) =>
    (await import("@iom/reader/bill-of-lading/parse-bill-of-lading")).parseBillOfLading(pages),
  pages: async (pages) => ({ pages }),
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
    console.log(JSON.stringify({ file, ...(await parsePages(pages)) }));
  } catch (error) {
    const reason = error instanceof DocumentError ? error.reason : undefined;
    console.log(JSON.stringify({ file, error: String(error), reason }));
    if (!reason) console.error(error);
    process.exitCode = 1;
  }
}

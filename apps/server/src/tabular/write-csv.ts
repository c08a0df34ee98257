import type { Language } from "@iom/core/language";
import { stringify } from "csv-stringify/sync";
import type { Cell, CellType, Table } from "./table";

/** What Excel expects of a double-clicked file under each language's regional settings. */
const DIALECTS = {
  en: { delimiter: ",", decimalMark: "." },
  fr: { delimiter: ";", decimalMark: "," },
};

// Both allow leading apostrophes, so that escaping can be undone.
const FORMULA_PATTERN = /^'*\s*[=+\-@＝＋－＠]/;
/** Excel drops leading zeros, shortens 12 digits to 3.76E+11, and reads 12E3 as 12000. */
const NUMERIC_CODE_PATTERN = /^'*(0\d+|\d{12,}|\d+E\d+)$/i;

/** Puts an apostrophe before text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function formatCell(cell: Cell, type: CellType, decimalMark: string): string {
  const text = String(cell ?? "");
  if (type !== "text") return text.replace(".", decimalMark);
  return NUMERIC_CODE_PATTERN.test(text) ? `'${text}` : escapeFormula(text);
}

export async function* writeCsv(
  { columns, batches }: Table,
  language: Language,
): AsyncGenerator<string> {
  const { delimiter, decimalMark } = DIALECTS[language];
  const options = { delimiter, record_delimiter: "\r\n", quoted_match: /[;\r\n]/ };

  // Without a byte order mark, Excel reads the file in the system's code page.
  yield stringify([columns.map(({ heading }) => heading)], { ...options, bom: true });
  for await (const rows of batches) {
    const records = rows.map((row) =>
      columns.map(({ type }, index) => formatCell(row[index] ?? null, type, decimalMark)),
    );
    yield stringify(records, options);
  }
}

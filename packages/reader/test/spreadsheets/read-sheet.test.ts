import { utils, write } from "@e965/xlsx";
import { LANGUAGES } from "@iom/core/language";
import { LIMITS } from "@iom/core/limits";
import { spreadsheetImports } from "@iom/core/locales/spreadsheet-imports";
import { SPREADSHEET_KINDS, SPREADSHEETS } from "@iom/core/spreadsheets";
import { describe, expect, test } from "vitest";
import { buildTemplate } from "../../src/spreadsheets/build-template";
import { guessColumns } from "../../src/spreadsheets/headings";
import { openSpreadsheet } from "../../src/spreadsheets/open-spreadsheet";
import { readSheet } from "../../src/spreadsheets/read-sheet";

function readBytes(kind, bytes, answers = {}) {
  const { guessedSheet } = openSpreadsheet(bytes, kind);
  return readSheet(guessedSheet, {
    kind,
    fields: SPREADSHEETS[kind].fields,
    baseCurrency: "EUR",
    ...answers,
  });
}

function readCsv(kind, lines, answers = {}) {
  return readBytes(kind, Buffer.from(`\uFEFF${lines.join("\r\n")}`), answers).result;
}

function listValues({ rows }, field) {
  return rows.map(({ values }) => values[field]);
}

describe.for(LANGUAGES)("in %s", (language) => {
  test.for(SPREADSHEET_KINDS)("every column of the template for %s is recognised", (kind) => {
    const { fields } = SPREADSHEETS[kind];
    const columns = fields.map((field) => ({
      field,
      heading: spreadsheetImports[language].fields[field],
    }));

    const { mapping } = readBytes(kind, buildTemplate(columns));

    expect(mapping).toEqual(Object.fromEntries(fields.map((field, index) => [field, index])));
  });
});

test("a price with VAT is not taken for one without, nor the reverse", () => {
  expect(guessColumns("products", ["Prix (TTC)", "PV TTC"])).toEqual({});
  expect(guessColumns("invoices", ["Montant HT", "Total (excl. VAT)"])).toEqual({});
});

test("rows keep the file's numbers, past titles, blanks, totals and repeated headings", () => {
  const result = readCsv("products", [
    "Stock au 31/12",
    "",
    "Réf;Désignation;Stock",
    'A;"Two\nlines";1',
    "VAISSELLE;;",
    "Réf;Désignation;Stock",
    "Total 2000;Oil;2",
    "Total général;;3",
    ";;3",
  ]);

  expect(result.rows.map((row) => row.rowNumber)).toEqual([4, 7]);
  expect(result.skippedRowNumbers).toEqual([5, 6, 8, 9]);
});

test("a total's label may be in any column, but not beside a SKU", () => {
  const result = readCsv("products", [
    "Stock;Name;SKU;Remark",
    "2;Total 2000;412;",
    "2;Subtotal;;ok",
    "2;;TOTAL;",
  ]);
  expect(result.skippedRowNumbers).toEqual([3, 4]);
});

test.for([
  ["Code-barres", "3,76E+12", "scientific_notation"],
  ["Code-barres", "3760120000000", "scientific_notation"],
  ["Prix de revient", "#N/A", "formula_error"],
  ["Prix de revient", "2,50 $", "foreign_currency"],
  ["Prix d’achat USD", "2,50", "foreign_currency"],
  ["TVA", "0,2", "ambiguous_rate"],
  ["Stock", "3 cartons", "invalid_number"],
])("under %s, %s is refused as %s", ([heading, cell, code]) => {
  expect(readCsv("products", [`Réf;${heading}`, `A;${cell}`]).errors).toMatchObject([
    { rowNumber: 2, code },
  ]);
});

test("an unquoted decimal comma between commas is refused", () => {
  expect(readCsv("products", ["SKU,Cost", "A,2,50"]).errors).toMatchObject([
    { code: "extra_cells" },
  ]);
});

test("1,200 is asked about, unless another cell shows the decimal mark", () => {
  const lines = ["SKU;Stock;Cost", "A;1,200;3"];

  expect(readCsv("products", lines).question).toMatchObject({ kind: "decimalMark", lineNumber: 2 });
  expect(listValues(readCsv("products", lines, { decimalMark: "." }), "openingQty")).toEqual([
    "1200",
  ]);
  expect(listValues(readCsv("products", [...lines, "B;5;0.125"]), "openingQty")).toEqual([
    "1200",
    "5",
  ]);
});

test("03/04/2026 is asked about under English headings only", () => {
  const line = "F1;Shop;03/04/2026;10";

  expect(readCsv("invoices", ["Invoice;Customer;Date;Balance", line]).question.kind).toBe(
    "dateOrder",
  );
  expect(listValues(readCsv("invoices", ["Facture;Client;Date;Solde", line]), "issuedOn")).toEqual([
    "2026-04-03",
  ]);
});

test.for(["3 760 123 456 000", "3.760.123.456.000", "3,760,123,456,000.00", "3760123456000,0"])(
  "the barcode %s loses its number format",
  (barcode) => {
    const result = readCsv("products", ["SKU;Name;EAN", `A;Mug;${barcode}`]);
    expect(listValues(result, "barcode")).toEqual(["3760123456000"]);
  },
);

test("a payment term that cannot be read is refused", () => {
  const result = readCsv("stores", [
    "Nom;Délai de paiement",
    "A;Net 45",
    "B;30 jours fin de mois",
    "C;selon accord",
  ]);

  expect(listValues(result, "paymentTermDays")).toEqual([
    "Net 45",
    "30 jours fin de mois",
    undefined,
  ]);
  expect(result.errors).toMatchObject([{ rowNumber: 4, code: "invalid_term" }]);
});

test("a constant stands for a missing column", () => {
  const lines = ["SKU;Price", "A;2"];

  expect(readCsv("prices", lines)).toEqual({ missingFields: ["priceList"] });
  expect(
    listValues(readCsv("prices", lines, { constants: { priceList: "Gros" } }), "priceList"),
  ).toEqual(["Gros"]);
});

test("a sheet without headings keeps its first row", () => {
  const result = readCsv("products", ["A;Mug", "B;Bowl"], { mapping: { sku: 0, name: 1 } });
  expect(listValues(result, "name")).toEqual(["Mug", "Bowl"]);
});

test.for([1, 2 * LIMITS.spreadsheetRowCount])("%d rows past the limit are refused", (excess) => {
  const lines = Array.from(
    { length: LIMITS.spreadsheetRowCount + excess },
    (_, index) => `P${index};Mug`,
  );
  expect(readCsv("products", ["SKU;Name", ...lines])).toEqual({ failure: "too_many_rows" });
});

describe.for(["xlsx", "biff8"])("a %s workbook", (bookType) => {
  function readCell(kind, heading, cell) {
    const sheet = utils.aoa_to_sheet([
      ["SKU", "Name", heading, "Base price"],
      ["A", "Mug", cell, "2,50"],
    ]);
    return readBytes(kind, write(utils.book_new(sheet), { type: "buffer", bookType })).result;
  }

  test.for([
    ["products", "Cost", { v: 1.234 }, { unitCost: "1.234" }],
    ["products", "Cost", { v: 2 / 3, z: "0.00" }, { unitCost: "0.666667" }],
    ["products", "Stock", { v: -4, z: "0;[Red]0" }, { openingQty: "-4" }],
    ["products", "VAT", { v: 0.055, z: "0%" }, { vatPct: "5.5" }],
    ["products", "Barcode", { v: 3760123456789 }, { barcode: "3760123456789" }],
    ["stores", "CP", { v: 1000, z: "00000" }, { postalCode: "01000" }],
    ["stores", "Phone", { v: 465715566, z: '0#" "##" "##" "##" "##' }, { phone: "04 65 71 55 66" }],
  ])("for %s reads under %s the number %j as %j", ([kind, heading, cell, expected]) => {
    expect(readCell(kind, heading, { t: "n", ...cell }).rows[0].values).toMatchObject(expected);
  });

  test("refuses an account number that was stored as a number of over 15 digits", () => {
    expect(readCell("suppliers", "IBAN", 6222021234567890000).errors).toMatchObject([
      { code: "scientific_notation" },
    ]);
  });
});

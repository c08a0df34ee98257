import {
  EXPORTED_LIST_NAMES,
  getExportName,
  isExportedList,
  TABLE_FORMATS,
} from "@iom/core/contract/exports";
import { LANGUAGES } from "@iom/core/language";
import { SPREADSHEETS } from "@iom/core/spreadsheets";
import { openSpreadsheet } from "@iom/reader/spreadsheets/open-spreadsheet";
import { readSheet } from "@iom/reader/spreadsheets/read-sheet";
import { describe, expect } from "vitest";
import { toPage } from "../src/features/exports/list-items";
import { listInputVariants } from "./leaks/request-variants";
import { MEMBER_ENDPOINT_NAMES, prepareSampleRequest } from "./samples/sample-requests";
import { test } from "./support/api-test";
import { addBankLine } from "./support/bank-builders";
import { addProduct, addStockedProduct, addStore, addSupplier } from "./support/builders";
import { readCsv, readText, readWorksheet, readXlsx } from "./support/read-exports";
import { addSale } from "./support/sales-builders";
import { importRecords } from "./support/spreadsheet-builders";

const UNEXPORTED_LISTS = [
  // The options of a picker or a dialog
  "listCertainMatches",
  "listFamilies",
  "listMatchTargets",
  "listRestockOrders",
  "listSupplierProducts",
  // Parts of one record's screen, and alerts about exported records
  "listImportFiles",
  "listLots",
  "listPortAlerts",
  "listPortCountdowns",
  "listRoundLinks",
  // Views of the activity log, which is exported whole
  "listActivityChanges",
  "listActivityRecords",
  "listHistory",
  "listHistoryChanges",
];

const FORMULAS = ["=1+1", "+33 6 12", "-2+3", "@SUM(A1)"];

test("every list has an export", () => {
  const listNames = MEMBER_ENDPOINT_NAMES.filter((name) => name.startsWith("list"));
  expect(listNames.filter((name) => !isExportedList(name)).toSorted()).toEqual(
    UNEXPORTED_LISTS.toSorted(),
  );
});

test.for(EXPORTED_LIST_NAMES)("the leak test asks for %s in both formats", (name) => {
  const formats = listInputVariants(getExportName(name), {}).map(({ format }) => format);
  expect(formats).toEqual(expect.arrayContaining(["csv", "xlsx"]));
});

test.for(EXPORTED_LIST_NAMES)(
  "%s exports a readable row per item",
  async (name, { server, company, api }) => {
    const input = await prepareSampleRequest(name, api, { server, company });
    const { items } = toPage(name, await api[name](input));

    const csv = await api[getExportName(name)]({ ...input, format: "csv" });
    const xlsx = await api[getExportName(name)]({ ...input, format: "xlsx" });

    expect(readCsv(csv)).toHaveLength(items.length);
    expect(readXlsx(xlsx)).toHaveLength(items.length);
    expect(readText(csv)).not.toMatch(
      /[\da-f]{8}(-[\da-f]{4}){3}|undefined|\[object|\w+\.\w+\.[a-z_]+,/,
    );
  },
);

test.for([1000, 1001])(
  "all %i rows of a search come once each, in the list's order",
  async (rowCount, { api }) => {
    const skus = Array.from({ length: rowCount }, (_, index) => `M${1000 + index}`);
    const mugs = skus.map((sku) => ({ sku, name: "Mug" }));
    await importRecords(api, "products", ...mugs, { sku: "B1", name: "Bowl" });

    const file = await api.exportProducts({
      search: "mug",
      sort: "sku",
      direction: "desc",
      format: "xlsx",
    });

    expect(readXlsx(file).map((row) => row.SKU)).toEqual(skus.toReversed());
  },
);

test("a French CSV has a byte order mark, semicolons, decimal commas and French statuses", async ({
  api,
}) => {
  await addBankLine(api, {
    date: "2026-03-04",
    amount: "-12.50",
    counterparty: "Café; thé",
    reference: "R1",
  });

  const [headings, row] = readText(await api.exportBankLines({ language: "fr" })).split("\r\n");

  expect(headings).toMatch(/^\uFEFFDate;Compte;Tiers;Référence;Statut;Montant;/);
  expect(row).toMatch(/^2026-03-04;[^;]+;"Café; thé";R1;À rapprocher;-12,50;EUR;/);
});

test("a workbook has typed dates and negative amounts", async ({ api }) => {
  await addBankLine(api, { date: "2026-03-04", amount: "-12.50" });

  const sheet = readWorksheet(await api.exportBankLines({ format: "xlsx" }));

  expect(sheet.A2).toMatchObject({ t: "n", w: "3/4/26" });
  expect(sheet.F2).toMatchObject({ t: "n", v: -12.5 });
});

test("codes keep their digits", async ({ api }) => {
  await addProduct(api, { sku: "00412", barcode: "3760123456789" });

  expect(readXlsx(await api.exportProducts({ format: "xlsx" }))).toMatchObject([
    { SKU: "00412", Barcode: "3760123456789" },
  ]);
  expect(readCsv(await api.exportProducts({}))).toMatchObject([
    { SKU: "'00412", Barcode: "'3760123456789" },
  ]);
});

test.for(FORMULAS)("%s is not a formula in CSV", async (name, { api }) => {
  await addSupplier(api, { name });
  expect(readCsv(await api.exportSuppliers({}))[0].Name).toBe(`'${name}`);
});

test.for([...FORMULAS, '<b> & "_x0041_" 茶'])(
  "%s stays text in a workbook",
  async (name, { api }) => {
    await addSupplier(api, { name });

    const { A2 } = readWorksheet(await api.exportSuppliers({ format: "xlsx" }));

    expect(A2).toMatchObject({ t: "s", v: name });
    expect(A2).not.toHaveProperty("f");
  },
);

test("a hidden figure has no column", async ({ server, company, api }) => {
  await addStockedProduct(api, 10, "7.39");
  const member = await server.addMember(company, ["costs"]);

  const [ownerRow] = readCsv(await api.exportProducts({ language: "fr" }), ";");
  const [memberRow] = readCsv(await member.api.exportProducts({ language: "fr" }), ";");

  expect(ownerRow).toEqual({ ...memberRow, "Prix de revient": "7,39", "Valeur du stock": "73,90" });
  expect(Object.keys(memberRow)).toHaveLength(Object.keys(ownerRow).length - 2);
});

test("an invoice's status does not tell a member without cash whether it is paid", async ({
  server,
  company,
  api,
}) => {
  await addSale(api);
  const member = await server.addMember(company, ["sell"]);

  const [row] = readCsv(await member.api.exportSalesDocs({ kind: "invoice" }));

  expect(row.Status).toBe("Issued");
});

test("a filter that the list refuses is refused", async ({ server, company }) => {
  const { api } = await server.addMember(company, ["sell"]);
  const request = api.exportSalesDocs({ kind: "invoice", filter: "unpaid", format: "xlsx" });
  await expect(request).rejects.toMatchObject({ code: "forbidden" });
});

const ROUND_TRIPS = {
  async products(api) {
    const productId = await addProduct(api, {
      sku: "00412",
      name: '=Tasse "Été"; 25 cl',
      family: "Vaisselle",
      barcode: "0376012345678",
      unitsPerCarton: 24,
      cartonCm3: 54_500,
      cartonKg: "12.345",
      tariffCode: "0691200",
      dutyPct: "6.5",
      threshold: 1200,
      basePrice: "3.125",
      vatPct: "5.5",
    });
    await api.addOpeningStock({ productId, qty: 1500, unitCost: "1.275" });
    await addProduct(api, { sku: "12E3", name: "Bol" });
  },
  async suppliers(api) {
    await addSupplier(api, { name: "@宁波 Trading, Ltd", email: "sales@example.com" });
  },
  async stores(api) {
    await addStore(api, {
      name: "Épicerie",
      postalCode: "06000",
      phone: "+33 6 12 34 56 78",
      siret: "73282932000074",
      isEndOfMonthTerm: true,
      daysAfterMonthEnd: 10,
    });
    await addStore(api, {
      name: "Laden",
      country: "DE",
      vatTreatment: "intra_eu",
      vatNumber: "DE136695976",
      language: "en",
    });
    await addStore(api, {
      name: "Zürich",
      country: "CH",
      vatTreatment: "export",
      paymentTermDays: 0,
    });
  },
};

const EXPORT_NAMES = {
  products: "exportProducts",
  suppliers: "exportSuppliers",
  stores: "exportStores",
};

describe.for(
  TABLE_FORMATS.flatMap((format) => LANGUAGES.map((language) => ({ format, language }))),
)("$format in $language", (options) => {
  test.for(Object.keys(ROUND_TRIPS))(
    "moves %s into another company unchanged",
    async (kind, { server, api }) => {
      await ROUND_TRIPS[kind](api);
      const exportName = EXPORT_NAMES[kind];
      const other = await server.createCompany();

      const { guessedSheet } = openSpreadsheet((await api[exportName](options)).bytes, kind);
      const { result } = readSheet(guessedSheet, {
        kind,
        fields: SPREADSHEETS[kind].fields,
        baseCurrency: "EUR",
      });
      await other.api.importSpreadsheet({ kind, rows: result.rows });

      expect(readCsv(await other.api[exportName]({}))).toEqual(readCsv(await api[exportName]({})));
    },
  );
});

import { LIMITS } from "@iom/core/limits";
import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addImport,
  addInvoice,
  addProduct,
  addStockedProduct,
  receiveAll,
} from "./support/builders";
import { checkRecords, importRecords, toSpreadsheet } from "./support/spreadsheet-builders";
import { startCount } from "./support/stock-builders";

const MUG = { sku: "MUG", name: "Mug", openingQty: "100", unitCost: "2" };

async function findProduct(api, code = "MUG") {
  const [{ id }] = (await api.listProducts({ code })).items;
  return api.getProduct({ id });
}

/** Imports `MUG`, then sells 30 at 5.00. */
async function importAndSell(api) {
  await importRecords(api, "products", MUG);
  const { id: productId } = await findProduct(api);
  return addInvoice(api, [{ productId, qty: 30, unitPrice: "5" }]);
}

test("a dry run gives the file's totals and saves nothing", async ({ api }) => {
  const report = await checkRecords(api, "products", MUG, {
    sku: "B",
    name: "Bowl",
    openingQty: "7",
  });

  expect(report).toMatchObject({
    createdCount: 2,
    openingStock: { qty: 107, value: "200.00", missingCostCount: 1 },
  });
  expect((await api.listProducts({})).items).toEqual([]);
});

test("errors name their row and field", async ({ api }) => {
  await addProduct(api, { barcode: "036000291452" });

  const { errors } = await checkRecords(
    api,
    "products",
    MUG,
    { ...MUG, sku: "mug" },
    { sku: "A" },
    { sku: "B", name: "Bowl", openingQty: "1.5", vatPct: "120" },
    { sku: "C", name: "Cup", barcode: "36000291452" },
    { ...MUG, sku: "D", stockValue: "500" },
  );

  expect(errors).toMatchObject([
    { rowNumber: 3, field: "sku", code: "duplicate_row", params: { rowNumber: 2 } },
    { rowNumber: 4, field: "name", code: "required" },
    { rowNumber: 5, field: "openingQty", code: "invalid_integer" },
    { rowNumber: 5, field: "vatPct", code: "too_large" },
    { rowNumber: 6, field: "barcode", code: "already_used" },
    { rowNumber: 7, field: "stockValue", code: "stock_value_differs" },
  ]);
});

test("one bad row stops the whole import", async ({ api }) => {
  const request = importRecords(api, "products", MUG, { sku: "A" });

  await expect(request).rejects.toMatchObject({ code: "spreadsheet_has_errors" });
  expect((await api.listProducts({})).items).toEqual([]);
});

test("a stock value is kept rather than its rounded unit cost multiplied", async ({ api }) => {
  await importRecords(api, "products", { ...MUG, unitCost: "2.00", stockValue: "200.37" });
  expect(await findProduct(api)).toMatchObject({ stockValue: "200.37", unitCost: "2.0037" });
});

test("the same file after a sale changes nothing", async ({ api }) => {
  await importAndSell(api);

  const report = await importRecords(api, "products", { ...MUG, unitCost: "2.00", vatPct: "20.0" });

  expect(report).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  expect(await findProduct(api)).toMatchObject({ onHand: 70, version: 1 });
});

test("a corrected file replaces the opening stock and revalues the sales since", async ({
  api,
}) => {
  const invoiceId = await importAndSell(api);

  await importRecords(api, "products", { ...MUG, openingQty: "80", unitCost: "3" });

  const product = await findProduct(api);
  expect(product).toMatchObject({ onHand: 50, unitCost: "3" });
  expect((await api.getSalesDoc({ id: invoiceId })).margin.amount).toBe("60.00");
  expect((await api.listStockMoves({ productId: product.id })).items).toMatchObject([
    { kind: "sale", qty: -30, onHandAfter: 50 },
    { kind: "opening", qty: 80, onHandAfter: 80 },
  ]);
});

test("opening stock cannot fall below what has been sold", async ({ api }) => {
  await importAndSell(api);
  const { errors } = await checkRecords(api, "products", { ...MUG, openingQty: "29" });
  expect(errors).toMatchObject([{ code: "already_sold", params: { minimum: 30 } }]);
});

test("an opening stock of zero removes the opening move", async ({ api }) => {
  await importRecords(api, "products", MUG);
  await importRecords(api, "products", { sku: "MUG", openingQty: "0" });
  expect(await findProduct(api)).toMatchObject({ onHand: 0, hasOpeningStock: false });
});

test("opening stock cannot change after a count", async ({ api }) => {
  await importRecords(api, "products", MUG);
  const stockCountId = await startCount(api);
  await api.saveCountLine({ stockCountId, productId: (await findProduct(api)).id, countedQty: 90 });
  await api.postStockCount({ id: stockCountId });

  const { errors } = await checkRecords(api, "products", { ...MUG, openingQty: "90" });

  expect(errors).toMatchObject([{ field: "openingQty", code: "already_counted" }]);
});

test("opening stock on top of received goods is flagged", async ({ api }) => {
  await addStockedProduct(api, 10, "1", { sku: "MUG" });
  expect((await checkRecords(api, "products", MUG)).warnings).toMatchObject([
    { code: "stock_added" },
  ]);
});

test("a blank cell keeps the stored value, the cost included", async ({ api }) => {
  await importRecords(api, "products", { ...MUG, family: "Tea", basePrice: "4.5" });

  const { updates } = await importRecords(api, "products", { sku: "MUG", openingQty: "120" });

  expect(updates).toEqual([{ rowNumber: 2, fields: ["openingQty"] }]);
  expect(await findProduct(api)).toMatchObject({
    name: "Mug",
    family: "Tea",
    basePrice: "4.5",
    onHand: 120,
    unitCost: "2",
  });
});

test("a product without stock keeps its cost", async ({ api }) => {
  await importRecords(api, "products", { ...MUG, openingQty: "0" });
  expect(await findProduct(api)).toMatchObject({ onHand: 0, unitCost: "2" });
});

test("a SKU that lost its leading zeros is the same product", async ({ api }) => {
  await importRecords(api, "products", { ...MUG, sku: "00412" });
  expect(await importRecords(api, "products", { ...MUG, sku: "412" })).toMatchObject({
    unchangedCount: 1,
  });
});

test.for([
  { formerKg: null, unitCost: "4" },
  { formerKg: "1", unitCost: "3" },
])(
  "goods received with a carton weight of $formerKg cost $unitCost after a new one",
  async ({ formerKg, unitCost }, { api }) => {
    const productIds = [
      await addProduct(api, { sku: "A", cartonKg: formerKg }),
      await addProduct(api, { sku: "B", cartonKg: "1" }),
    ];
    const importId = await addImport(api, {
      lines: productIds.map((productId) => ({ productId })),
    });
    await addCost(api, await addContainer(api, [importId]), "400", { basis: "weight" });
    await receiveAll(api, importId);

    await importRecords(api, "products", { sku: "A", cartonKg: "3" });

    expect((await findProduct(api, "A")).unitCost).toBe(unitCost);
  },
);

test.for(["openingQty", "unitCost", "stockValue"])(
  "a member without cost rights can neither check nor import %s",
  async (field, { server, company }) => {
    const { api } = await server.addMember(company, ["stock", "costs"]);
    const record = { sku: "MUG", name: "Mug", [field]: "2" };

    await expect(checkRecords(api, "products", record)).rejects.toMatchObject({
      code: "forbidden",
    });
    await expect(importRecords(api, "products", record)).rejects.toMatchObject({
      code: "forbidden",
    });
  },
);

test("a member without cost rights imports the other fields", async ({ server, company }) => {
  await importRecords(company.api, "products", MUG);
  const { api } = await server.addMember(company, ["stock"]);

  const report = await importRecords(api, "products", { sku: "MUG", family: "Tea" });

  expect(report).toMatchObject({ updatedCount: 1, openingStock: null });
});

test.for([
  ["products", ["sell"]],
  ["stores", ["stock"]],
  ["prices", ["stock"]],
  ["invoices", ["sell"]],
])("importing %s takes more than the rights %j", async ([kind, rights], { server, company }) => {
  const { api } = await server.addMember(company, rights);
  await expect(checkRecords(api, kind, {})).rejects.toMatchObject({ code: "forbidden" });
});

test("more rows than a statement has parameters for are imported", async ({ api }) => {
  const records = Array.from({ length: 8000 }, (_, index) => ({ ...MUG, sku: `P${index}` }));
  await api.importSpreadsheet(toSpreadsheet("products", records));
  expect((await api.getDashboard({})).stockValue).toBe("1600000.00");
});

test("rows beyond the limit are refused", async ({ api }) => {
  const records = Array.from({ length: LIMITS.spreadsheetRowCount + 1 }, () => ({}));
  const request = api.checkSpreadsheet(toSpreadsheet("products", records));
  await expect(request).rejects.toMatchObject({ fields: { rows: { code: "too_many_lines" } } });
});

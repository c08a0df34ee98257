import { expect, vi } from "vitest";
import { ROWS_PER_BATCH } from "../src/features/spreadsheet-imports/write-steps";
import { test } from "./support/api-test";
import { importRecords } from "./support/spreadsheet-builders";

const PRODUCTS = Array.from({ length: ROWS_PER_BATCH + 1 }, (_, index) => ({
  sku: `M${index}`,
  name: "Mug",
  openingQty: "2",
  unitCost: "1.5",
}));

/** Holds the import at its last product, whose SKU another transaction is inserting. */
async function withPausedImport({ server, company }, check: () => Promise<void>) {
  const blocker = await server.pool.connect();
  await blocker.query("begin");
  await blocker.query(
    "select set_config('app.company_id', $1, true), set_config('app.actor', 'test', true)",
    [company.id],
  );
  await blocker.query(
    "insert into products (company_id, sku, name, vat_pct) values ($1, $2, 'Mug', 0)",
    [company.id, PRODUCTS.at(-1).sku],
  );
  const report = importRecords(company.api, "products", ...PRODUCTS);
  await check().finally(() => blocker.release(true));
  await report;
}

test("an import of several batches gives each product its stock", async ({ api }) => {
  await importRecords(api, "products", ...PRODUCTS);
  expect(await importRecords(api, "products", ...PRODUCTS)).toMatchObject({
    unchangedCount: PRODUCTS.length,
    openingStock: { qty: 4002, value: "6003.00" },
  });
});

test("an import shows its progress to its member alone", async ({ server, company, api }) => {
  const colleague = await server.addMember(company, ["stock"]);

  await withPausedImport({ server, company }, async () => {
    await vi.waitUntil(async () => (await api.getSpreadsheetProgress({})).percent === 99, 20_000);
    expect(await colleague.api.getSpreadsheetProgress({})).toEqual({ percent: null });
  });
});

test("a finished import leaves no progress", async ({ api }) => {
  await importRecords(api, "products", PRODUCTS[0]);
  expect(await api.getSpreadsheetProgress({})).toEqual({ percent: null });
});

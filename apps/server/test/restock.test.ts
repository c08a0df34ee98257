import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addInvoice,
  addProduct,
  addStockedProduct,
  addSupplier,
  TIME_ZONE,
} from "./support/builders";
import { addOrderedImport } from "./support/stock-builders";

async function listSuggestions(api) {
  return (await api.listRestockSuggestions({ coverMonths: 4 })).items;
}

test("a suggestion follows the last 90 days of sales, less goods on order, in cartons", async ({
  api,
  clock,
}) => {
  clock.moveToDay(-120, TIME_ZONE);
  const productId = await addStockedProduct(api, 1000, "1", { unitsPerCarton: 24, threshold: 50 });
  await addInvoice(api, [{ productId, qty: 600 }]);
  clock.offsetMs = 0;
  await addInvoice(api, [{ productId, qty: 300 }]);
  const supplierId = await addSupplier(api, { name: "Latest supplier" });
  await addOrderedImport(api, { supplierId, lines: [{ productId, pricedQty: "120" }] });

  // 400 to sell + 50 of threshold - 100 available - 120 incoming = 230, or 10 cartons.
  expect(await listSuggestions(api)).toMatchObject([
    { monthlySales: 100, daysLeft: 30, suggestedQty: 240, supplierId },
  ]);
  expect(await api.listRestockOrders({ coverMonths: 4 })).toEqual([
    { supplierId, supplierName: "Latest supplier", productCount: 1 },
  ]);
});

test("a low product that an order covers is listed with nothing to order", async ({ api }) => {
  const productId = await addProduct(api, { threshold: 50 });
  await addOrderedImport(api, { lines: [{ productId, pricedQty: "100" }] });

  expect(await listSuggestions(api)).toMatchObject([{ isLow: true, suggestedQty: 0 }]);
  expect(await api.listRestockOrders({})).toEqual([]);
});

test("suggestions come by family, without archived or well-stocked products", async ({ api }) => {
  for (const family of [null, "Verrerie", "Éclairage"])
    await addProduct(api, { family, threshold: 5 });
  await addStockedProduct(api, 10, "1", { threshold: 5 });
  await api.archiveProduct({ id: await addProduct(api, { threshold: 5 }), isArchived: true });

  expect((await listSuggestions(api)).map(({ family }) => family)).toEqual([
    "Éclairage",
    "Verrerie",
    null,
  ]);
});

test("the import's lines are in the supplier's unit, at its latest price", async ({ api }) => {
  const supplierId = await addSupplier(api);
  const productId = await addProduct(api, { threshold: 200, unitsPerCarton: 24 });
  const dozens = { productId, pricedQty: "2", unitsPerPricedUnit: 12, unitsPerCarton: 24 };
  for (const unitPrice of ["4", "4.2"]) {
    await addOrderedImport(api, { supplierId, lines: [{ ...dozens, unitPrice }] });
  }
  expect((await api.getRestockLines({ supplierId })).lines).toMatchObject([
    { productId, qty: 168, pricedQty: "14", unitPrice: "4.2" },
  ]);
});

test("a price in another currency than the supplier's latest is left blank", async ({ api }) => {
  const supplierId = await addSupplier(api);
  const productId = await addProduct(api, { threshold: 500 });
  await addOrderedImport(api, { supplierId, currency: "CNY", lines: [{ productId }] });
  await addOrderedImport(api, {
    supplierId,
    currency: "USD",
    lines: [{ productId: await addProduct(api) }],
  });
  expect((await api.getRestockLines({ supplierId })).lines).toMatchObject([{ unitPrice: null }]);
});

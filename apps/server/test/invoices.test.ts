import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoice, addStockedProduct, addStore, getDate, STORE_FIELDS } from "./support/builders";
import { raceBehindLock } from "./support/race";
import { addOrder } from "./support/order-builders";
import { addSale } from "./support/sales-builders";

test("the suggested price is the landed cost plus the list's markup", async ({ api }) => {
  const productIds = [await addStockedProduct(api, 10, "2.35")];
  expect(await api.findOffers({ storeId: await addStore(api), productIds })).toMatchObject([
    { price: "3.29" },
  ]);
});

test("an issued invoice has its number, due date, totals and margin", async ({ api }) => {
  const productId = await addStockedProduct(api, 10, "1.50");
  const id = await addInvoice(api, [{ productId, qty: 4, unitPrice: "2.50" }]);
  expect(await api.getSalesDoc({ id })).toMatchObject({
    number: "INV-0001",
    dueOn: getDate(30),
    netTotal: "10.00",
    total: "12.00",
    margin: { amount: "4.00", pct: "40.0" },
    lines: [{ onHand: 6 }],
  });
});

test("quantities are summed per product before the stock check", async ({ api }) => {
  const line = { productId: await addStockedProduct(api, 10), qty: 6 };
  await expect(addInvoice(api, [line, line])).rejects.toMatchObject({
    code: "insufficient_stock",
    params: { name: "Mug", onHand: 10, requested: 12 },
  });
});

test("a blocked invoice uses no number", async ({ api }) => {
  const productId = await addStockedProduct(api, 10);
  await expect(addInvoice(api, [{ productId, qty: 12 }])).rejects.toThrow("insufficient_stock");
  const id = await addInvoice(api, [{ productId, qty: 10 }]);
  expect(await api.getSalesDoc({ id })).toMatchObject({ number: "INV-0001" });
});

test("concurrent invoices cannot sell more than the stock", async ({ api }) => {
  const [productId, storeId] = [await addStockedProduct(api, 10), await addStore(api)];
  await Promise.allSettled(
    Array.from({ length: 8 }, () => addInvoice(api, [{ productId, qty: 3 }], { storeId })),
  );

  const { items } = await api.listSalesDocs({});
  expect(new Set(items.map((invoice) => invoice.number))).toEqual(
    new Set(["INV-0001", "INV-0002", "INV-0003"]),
  );
  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 1 });
});

test("a draft moves no stock", async ({ api }) => {
  const productId = await addStockedProduct(api, 10);
  await addInvoice(api, [{ productId, qty: 4 }], { shouldIssue: false });
  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 10 });
});

test.for(["updateSalesDoc", "issueSalesDoc", "voidSalesDoc"])(
  "%s refuses an issued invoice",
  async (name, { api }) => {
    const id = await addInvoice(api, [{ productId: await addStockedProduct(api, 10), qty: 1 }]);
    await expect(api[name](await api.getSalesDoc({ id }))).rejects.toMatchObject({
      code: "invalid_transition",
    });
  },
);

test("an issued invoice keeps the name that it was issued to", async ({ api }) => {
  const storeId = await addStore(api);
  const id = await addInvoice(api, [{ productId: await addStockedProduct(api, 10), qty: 1 }], {
    storeId,
  });
  await api.updateStore({ ...STORE_FIELDS, id: storeId, version: 1, name: "Renamed" });
  expect(await api.getSalesDoc({ id })).toMatchObject({ storeName: "Corner Shop" });
});

test("of two invoices racing for the last units, one is issued and no number is skipped", async ({
  server,
  company,
  api,
}) => {
  const { productId, storeId } = await addSale(api, { qty: 90 });
  const invoiceLastUnits = () => addInvoice(api, [{ productId, qty: 10 }], { storeId });

  // The first holds the product while it waits for its number, so the second waits for the product.
  const [first, second] = await raceBehindLock(
    server,
    `select from document_counters where company_id = '${company.id}' for update`,
    [invoiceLastUnits, invoiceLastUnits],
  );
  await addInvoice(api, [{ description: "Delivery", qty: 1 }]);

  expect(first.status).toBe("fulfilled");
  expect(second).toMatchObject({ reason: { code: "insufficient_stock", params: { onHand: 0 } } });
  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 0 });
  const { items } = await api.listSalesDocs({});
  expect(items.map((invoice) => invoice.number)).toEqual(["INV-0003", "INV-0002", "INV-0001"]);
});

test("a line without stock has its own VAT rate, and stays out of the margin", async ({ api }) => {
  const id = await addInvoice(api, [
    { productId: await addStockedProduct(api, 10, "1"), qty: 5, unitPrice: "2" },
    { description: "Delivery", qty: 1, unitPrice: "20", vatPct: "10" },
  ]);
  expect(await api.getSalesDoc({ id })).toMatchObject({
    total: "34.00",
    margin: { amount: "5.00", pct: "50.0", missingCostCount: 0 },
  });
});

test("a line needs a product or a description", async ({ api }) => {
  await expect(addInvoice(api, [{ qty: 1 }])).rejects.toMatchObject({
    fields: { "lines.0.description": { code: "required" } },
  });
});

test("a draft takes the store's VAT treatment of the day it is issued", async ({ api }) => {
  const { id, storeId } = await addSale(api, {}, { shouldIssue: false });
  await api.updateStore({ ...STORE_FIELDS, id: storeId, version: 1, vatTreatment: "export" });
  await api.issueSalesDoc({ id });
  expect(await api.getSalesDoc({ id })).toMatchObject({ vatTotal: "0.00", total: "100.00" });
});

test("an invoice cannot fall due before it is issued", async ({ api }) => {
  await expect(addSale(api, {}, { dueOn: getDate(-1) })).rejects.toMatchObject({
    fields: { dueOn: { code: "date_in_past" } },
  });
});

test("an invoice that needs reserved units names the order", async ({ api }) => {
  const productId = await addStockedProduct(api, 100);
  const storeId = await addStore(api, { name: "Bazar" });
  await addOrder(api, { storeId, deliveryDate: getDate(2), lines: [{ productId, qty: 72 }] });

  await expect(addInvoice(api, [{ productId, qty: 29 }])).rejects.toMatchObject({
    code: "stock_reserved",
    params: {
      orderNumber: "ORD-0001",
      storeName: "Bazar",
      deliveryDate: getDate(2),
      reserved: 72,
      available: 28,
    },
  });
  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 100 });
});

test.for([
  { qty: 28, takesReservedStock: false },
  { qty: 100, takesReservedStock: true },
])(
  "$qty of 100 units with 72 reserved are sold when takesReservedStock is $takesReservedStock",
  async ({ qty, takesReservedStock }, { api }) => {
    const [productId, storeId] = [await addStockedProduct(api, 100), await addStore(api)];
    await addOrder(api, { storeId, deliveryDate: getDate(2), lines: [{ productId, qty: 72 }] });
    await addInvoice(api, [{ productId, qty }], { takesReservedStock });
    expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 100 - qty });
  },
);

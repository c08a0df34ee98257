import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoice, addStockedProduct, addStore, getDate, STORE_FIELDS } from "./support/builders";

test("the suggested price is the landed cost plus the list's markup", async ({ api }) => {
  const productIds = [await addStockedProduct(api, 10, "2.35")];
  expect(await api.findOffers({ storeId: await addStore(api), productIds })).toMatchObject([
    { price: "3.29" },
  ]);
});

test("an issued invoice has its number, due date, totals and margin", async ({ api }) => {
  const productId = await addStockedProduct(api, 10, "1.50");
  const id = await addInvoice(api, [{ productId, qty: 4, unitPrice: "2.50" }]);
  expect(await api.getInvoice({ id })).toMatchObject({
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
  expect(await api.getInvoice({ id })).toMatchObject({ number: "INV-0001" });
});

test("concurrent invoices cannot sell more than the stock", async ({ api }) => {
  const [productId, storeId] = [await addStockedProduct(api, 10), await addStore(api)];
  await Promise.allSettled(
    Array.from({ length: 8 }, () => addInvoice(api, [{ productId, qty: 3 }], { storeId })),
  );

  const { items } = await api.listInvoices({});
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

test.for(["updateInvoice", "issueInvoice", "voidInvoice"])(
  "%s refuses an issued invoice",
  async (name, { api }) => {
    const id = await addInvoice(api, [{ productId: await addStockedProduct(api, 10), qty: 1 }]);
    await expect(api[name](await api.getInvoice({ id }))).rejects.toMatchObject({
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
  expect(await api.getInvoice({ id })).toMatchObject({ storeName: "Corner Shop" });
});

import { expect } from "vitest";
import { test } from "./support/api-test";
import { addImport, addProduct, addStore, receiveAll } from "./support/builders";
import { countQueries } from "./support/count-queries";
import { addOrder } from "./support/order-builders";

const STORES = [
  { language: "fr", paymentTermDays: 0 },
  { language: "en", paymentTermDays: 45 },
  { language: "en", country: "CH", vatTreatment: "export" },
];

/** Delivered orders of different stores, which share a product whose cost does not divide evenly. */
async function addDeliveredOrders(api, orderCount: number) {
  const productId = await addProduct(api, { sku: "BOWL", name: "Bowl", basePrice: "9" });
  const lines = [{ productId, pricedQty: "30", unitPrice: "3.333333" }];
  await receiveAll(api, await addImport(api, { ref: "PI-1", lines }));
  const ids = [];
  for (const [index, store] of STORES.slice(0, orderCount).entries()) {
    const storeId = await addStore(api, { name: `Store ${index}`, ...store });
    ids.push(await addOrder(api, { storeId, lines: [{ productId, qty: 7 + index }] }));
  }
  await api.handOverOrders({ ids });
  return { ids, productId };
}

async function readFigures(api, { ids, productId }) {
  const figures = [
    await api.getProduct({ id: productId }),
    await api.listStockMoves({ productId }),
  ];
  for (const id of ids) {
    figures.push(await api.getSalesDoc({ id: (await api.getOrder({ id })).invoiceId }));
  }
  return JSON.parse(
    JSON.stringify(figures, (key, value) => (/^id$|Id$|At$/.test(key) ? null : value)),
  );
}

test("orders invoiced together get the invoices and moves that they would one by one", async ({
  server,
  api,
}) => {
  const { api: otherApi } = await server.createCompany();
  const together = await addDeliveredOrders(api, 3);
  const oneByOne = await addDeliveredOrders(otherApi, 3);

  await api.invoiceOrders({ ids: together.ids });
  for (const id of oneByOne.ids) await otherApi.invoiceOrders({ ids: [id] });

  expect(await readFigures(api, together)).toEqual(await readFigures(otherApi, oneByOne));
});

test("three orders are invoiced in as many queries as one", async ({ server }) => {
  async function countInvoicingQueries(orderCount: number) {
    const { api } = await server.createCompany();
    const { ids } = await addDeliveredOrders(api, orderCount);
    return countQueries(() => api.invoiceOrders({ ids }));
  }

  expect(await countInvoicingQueries(3)).toBe(await countInvoicingQueries(1));
});

test("one order beyond the stock blocks every invoice, and uses no number", async ({
  server,
  api,
}) => {
  const { ids, productId } = await addDeliveredOrders(api, 2);
  await server.query("update products set on_hand = 14 where id = $1", [productId]);

  await expect(api.invoiceOrders({ ids })).rejects.toMatchObject({
    code: "insufficient_stock",
    params: { onHand: 7, requested: 8 },
  });
  await api.invoiceOrders({ ids: [ids[1]] });
  expect(await api.getOrder({ id: ids[1] })).toMatchObject({ invoiceNumber: "INV-0001" });
});

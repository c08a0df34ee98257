import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addImport,
  addInvoice,
  addProduct,
  addStockedProduct,
  receiveFirstLot,
} from "./support/builders";
import { addOrderedImport, insertStoreOrder, markOrderInvoiced } from "./support/stock-builders";

test.for([
  { order: { status: "submitted" }, reserved: 0 },
  { order: { status: "confirmed" }, reserved: 96 },
  { order: { status: "prepared", pickedQty: 72 }, reserved: 72 },
  { order: { status: "out_for_delivery" }, reserved: 96 },
  { order: { status: "delivered", pickedQty: 72, deliveredQty: 48 }, reserved: 48 },
  { order: { status: "rejected" }, reserved: 0 },
  { order: { status: "cancelled" }, reserved: 0 },
])(
  "an order for 96 that is $order reserves $reserved",
  async ({ order, reserved }, { server, company, api }) => {
    const productId = await addStockedProduct(api, 250);
    await insertStoreOrder({ server, company }, { productId, qty: 96, ...order });
    expect((await api.listProducts({})).items).toMatchObject([
      { onHand: 250, reserved, available: 250 - reserved },
    ]);
  },
);

test("invoicing an order leaves the available units as they were", async ({
  server,
  company,
  api,
}) => {
  const productId = await addStockedProduct(api, 250);
  await insertStoreOrder({ server, company }, { productId, qty: 96, status: "confirmed" });
  const orderId = await insertStoreOrder(
    { server, company },
    { productId, qty: 72, status: "prepared" },
  );
  expect(await api.getProduct({ id: productId })).toMatchObject({ reserved: 168, available: 82 });

  await markOrderInvoiced(server, orderId, await addInvoice(api, [{ productId, qty: 72 }]));

  expect(await api.getProduct({ id: productId })).toMatchObject({ reserved: 96, available: 82 });
});

test("a quote is not incoming", async ({ api }) => {
  const productId = await addProduct(api);
  await addImport(api, { lines: [{ productId, pricedQty: "100" }] });
  expect(await api.getProduct({ id: productId })).toMatchObject({ incoming: 0, quoted: 100 });
});

test("after a part receipt, only what is still to come is incoming", async ({ api }) => {
  const productId = await addProduct(api);
  const importId = await addOrderedImport(api, { lines: [{ productId, pricedQty: "100" }] });

  await receiveFirstLot(api, importId, { goodQty: 60, damagedQty: 5 });

  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 60, incoming: 35 });
});

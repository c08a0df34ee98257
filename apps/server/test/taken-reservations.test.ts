import { expect } from "vitest";
import { test } from "./support/api-test";
import { addInvoice, addStockedProduct, getDate } from "./support/builders";
import { addOrder } from "./support/order-builders";

/** 100 on hand, and three orders of 30. The later an order is made, the sooner it is delivered. */
async function addReservedProduct(api) {
  const productId = await addStockedProduct(api, 100);
  for (const dayCount of [3, 2, 1]) {
    await addOrder(api, { deliveryDate: getDate(dayCount), lines: [{ productId, qty: 30 }] });
  }
  return productId;
}

function expectTakenReservations(invoicing: Promise<unknown>, reservations) {
  return expect(invoicing).rejects.toMatchObject({
    code: "stock_reserved",
    params: { reservations },
  });
}

test("an invoice names each order that loses units, from the latest deliveries", async ({
  api,
}) => {
  const productId = await addReservedProduct(api);

  await expectTakenReservations(addInvoice(api, [{ productId, qty: 45 }]), [
    { orderNumber: "ORD-0002", deliveryDate: getDate(2), reserved: 30, taken: 5, available: 10 },
    { orderNumber: "ORD-0001", deliveryDate: getDate(3), reserved: 30, taken: 30, available: 10 },
  ]);
});

test("an invoice names the orders of each of its products", async ({ api }) => {
  const lines = [];
  for (const name of ["Bowl", "Mug"]) {
    const productId = await addStockedProduct(api, 10, "1", { name });
    await addOrder(api, { lines: [{ productId, qty: 8 }] });
    lines.push({ productId, qty: 3 });
  }

  await expectTakenReservations(addInvoice(api, lines), [
    { name: "Bowl", orderNumber: "ORD-0001", taken: 1 },
    { name: "Mug", orderNumber: "ORD-0002", taken: 1 },
  ]);
});

test("an order that an earlier invoice emptied is not named again", async ({ api }) => {
  const productId = await addReservedProduct(api);
  await addInvoice(api, [{ productId, qty: 40 }], { takesReservedStock: true });

  await expectTakenReservations(addInvoice(api, [{ productId, qty: 4 }]), [
    { orderNumber: "ORD-0002", taken: 4, available: 0 },
  ]);
});

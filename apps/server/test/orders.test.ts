import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { addProduct, addStore, getDate } from "./support/builders";
import {
  addCartonProduct,
  addLinkedStore,
  addOrder,
  addSubmittedOrder,
  submitOrder,
} from "./support/order-builders";
import { raceBehindLock } from "./support/race";

/** Two submitted orders of 48 units each, for a product that has 72. */
async function addCompetingOrders(api) {
  const productId = await addCartonProduct(api, 72);
  const { token } = await addLinkedStore(api);
  const lines = [{ productId, qty: 48 }];
  return {
    productId,
    ids: [await submitOrder(api, token, lines), await submitOrder(api, token, lines)],
  };
}

describe("an order typed by a member", () => {
  test("is numbered, priced for its store and confirmed in one request", async ({ api }) => {
    const order = await api.getOrder({ id: await addOrder(api) });
    expect(order).toMatchObject({ number: "ORD-0001", status: "confirmed", netTotal: "67.20" });
    expect(order.lines).toMatchObject([{ qty: 48, unitsPerCarton: 24, available: 192 }]);
  });

  test("sums its lines per product: 6 + 6 against 10 fails", async ({ api }) => {
    const line = { productId: await addCartonProduct(api, 10), qty: 6 };
    await expect(addOrder(api, { lines: [line, line] })).rejects.toMatchObject({
      code: "not_available",
      params: { requested: 12, available: 10 },
    });
  });

  test("refuses two prices for one product", async ({ api }) => {
    const line = { productId: await addCartonProduct(api), qty: 6 };
    await expect(
      addOrder(api, { lines: [line, { ...line, unitPrice: "1" }] }),
    ).rejects.toMatchObject({
      fields: { "lines.1.unitPrice": { code: "prices_differ" } },
    });
  });

  test("gets a number of its own among concurrent ones", async ({ api }) => {
    const order = {
      storeId: await addStore(api),
      lines: [{ productId: await addCartonProduct(api), qty: 1 }],
    };
    await Promise.all([1, 2, 3, 4].map(() => addOrder(api, order)));
    const numbers = (await api.listOrders({})).items.map((item) => item.number);
    expect(numbers).toEqual(["ORD-0004", "ORD-0003", "ORD-0002", "ORD-0001"]);
  });
});

describe("confirming", () => {
  test("lets only one of two racing orders reserve the last units", async ({ server, api }) => {
    const { productId, ids } = await addCompetingOrders(api);

    const outcomes = await raceBehindLock(
      server,
      `select from products where id = '${productId}' for update`,
      ids.map((id) => () => api.confirmOrders({ ids: [id] })),
    );

    expect(outcomes).toMatchObject([
      { status: "fulfilled" },
      { reason: { code: "order_not_available" } },
    ]);
    expect(await api.getProduct({ id: productId })).toMatchObject({ reserved: 48, available: 24 });
  });

  test("in bulk confirms none when one does not fit, and names it", async ({ api }) => {
    const { ids } = await addCompetingOrders(api);
    await expect(api.confirmOrders({ ids })).rejects.toMatchObject({
      params: { number: "ORD-0002", requested: 48, available: 24 },
    });
    expect(await api.countOrders({})).toMatchObject({ submitted: 2, toDeliver: 0 });
  });

  test("one order flags the competing order that no longer fits", async ({ api }) => {
    const { ids } = await addCompetingOrders(api);
    await api.confirmOrders({ ids: [ids[0]] });
    const { items } = await api.listOrders({ filter: "submitted" });
    expect(items).toMatchObject([{ id: ids[1], obstacle: "not_available" }]);
  });

  test("a reduced order tells the store what it will get", async ({ server, api }) => {
    const { id, lineId, email, token } = await addSubmittedOrder(api);
    await api.confirmOrders({
      ids: [id],
      deliveryDate: "2099-01-06",
      lines: [{ lineId, qty: 24 }],
    });
    await server.drainJobs();

    const [mail] = server.inbox.listMails(email);
    expect(mail.subject).toBe("Order ORD-0001 confirmed");
    expect(mail.html).toMatch(/>Mug<.*>1 carton × 24 = 24, instead of the 48 ordered</);
    expect(mail.html).toMatch(/Tuesday,? 6 January/);
    expect(mail.html).toContain("€33.60");
    expect(mail.html).toContain(`/p/store/${token}#orders/${id}`);
  });

  test.for([
    { qty: 49, fields: { "lines.0.qty": { code: "too_large" } } },
    { qty: 0, fields: { lines: { code: "empty_order" } } },
  ])("refuses $qty units of an order for 48", async ({ qty, fields }, { api }) => {
    const { id, lineId } = await addSubmittedOrder(api);
    await expect(api.confirmOrders({ ids: [id], lines: [{ lineId, qty }] })).rejects.toMatchObject({
      fields,
    });
  });

  test("keeps a frozen price", async ({ api }) => {
    const { id, lineId } = await addSubmittedOrder(api);
    await api.confirmOrders({ ids: [id], lines: [{ lineId, qty: 48, unitPrice: "9" }] });
    expect(await api.getOrder({ id })).toMatchObject({ netTotal: "67.20" });
  });

  test("needs a price for a line on request", async ({ api }) => {
    const productId = await addProduct(api);
    await api.adjustStock({ productId, qty: 10, reason: "found" });
    const id = await submitOrder(api, (await addLinkedStore(api)).token, [{ productId, qty: 4 }]);
    const [line] = (await api.getOrder({ id })).lines;

    await expect(api.confirmOrders({ ids: [id] })).rejects.toMatchObject({ code: "price_missing" });
    await api.confirmOrders({ ids: [id], lines: [{ lineId: line.id, qty: 4, unitPrice: "2.5" }] });

    expect(await api.getOrder({ id })).toMatchObject({ status: "confirmed", netTotal: "10.00" });
  });
});

test("a rejection reaches the store with its reason as text", async ({ server, api }) => {
  const { id, email } = await addSubmittedOrder(api);
  await api.rejectOrders({ ids: [id], reason: "Under <b>100 €</b>" });
  await server.drainJobs();
  expect(server.inbox.listMails(email)).toMatchObject([
    { subject: "Order ORD-0001 declined", html: expect.stringContaining("Under &lt;b&gt;100") },
  ]);
});

test("cancelling an order releases its units", async ({ api }) => {
  const id = await addOrder(api);
  await api.cancelOrders({ ids: [id] });
  expect((await api.getOrder({ id })).lines).toMatchObject([{ available: 240 }]);
});

test("setting the delivery date that an order already has sends no email", async ({
  server,
  api,
}) => {
  const { storeId, email } = await addLinkedStore(api);
  const change = { ids: [await addOrder(api, { storeId })], deliveryDate: getDate(3) };
  await api.scheduleOrders(change);
  await api.scheduleOrders(change);
  await server.drainJobs();

  const subjects = server.inbox.listMails(email).map((mail) => mail.subject);
  expect(subjects.filter((subject) => subject.startsWith("Delivery date"))).toHaveLength(1);
});

test("a remainder becomes one new order, at the frozen price", async ({ api }) => {
  const productId = await addCartonProduct(api);
  const sourceOrderId = await addOrder(api, { lines: [{ productId, qty: 48, unitPrice: "3" }] });
  const [line] = (await api.getOrder({ id: sourceOrderId })).lines;
  await api.reduceOrder({ id: sourceOrderId, lines: [{ lineId: line.id, qty: 30 }] });

  const remainder = await api.getOrder(
    await api.orderRemainder({ id: randomUUID(), sourceOrderId }),
  );

  expect(remainder).toMatchObject({ status: "submitted", lines: [{ qty: 18, unitPrice: "3" }] });
  await expect(api.orderRemainder({ id: randomUUID(), sourceOrderId })).rejects.toMatchObject({
    code: "no_remainder",
  });
});

test("the counts' revision changes when an order changes within its group", async ({ api }) => {
  const id = await addOrder(api, { deliveryDate: getDate(1) });
  const before = await api.countOrders({});
  await api.scheduleOrders({ ids: [id], deliveryDate: getDate(2) });
  expect((await api.countOrders({})).revision).not.toBe(before.revision);
});

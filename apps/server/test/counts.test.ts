import { HOUR_MS } from "@iom/core/dates";
import { HIDDEN } from "@iom/core/permissions";
import { expect } from "vitest";
import { test as apiTest } from "./support/api-test";
import { addInvoice, addStockedProduct } from "./support/builders";
import { insertStoreOrder, markOrderInvoiced, startCount } from "./support/stock-builders";

/** A count in progress, and a product with 100 units on hand at 2.00. */
const test = apiTest.extend({
  async count({ api }, provide) {
    const productId = await addStockedProduct(api, 100, "2");
    const id = await startCount(api);
    await provide({
      id,
      productId,
      saveLine: (countedQty, countedAt = null) =>
        api.saveCountLine({ stockCountId: id, productId, countedQty, countedAt }),
      sellUnits: (qty) => addInvoice(api, [{ productId, qty }]),
      async postAndGetOnHand() {
        await api.postStockCount({ id });
        return (await api.getProduct({ id: productId })).onHand;
      },
    });
  },
});

test("the stock changes at posting, by the difference that the review showed", async ({
  api,
  count,
}) => {
  await count.saveLine(94);
  const review = { lineCount: 1, differenceCount: 1, value: "-12.00" };
  expect(await api.getStockCount({ id: count.id })).toMatchObject(review);
  expect(await api.getProduct({ id: count.productId })).toMatchObject({ onHand: 100 });

  expect(await count.postAndGetOnHand()).toBe(94);
  expect(await api.getStockCount({ id: count.id })).toMatchObject(review);
});

test("a blank is not a zero", async ({ count }) => {
  await count.saveLine(5);
  await count.saveLine(null);
  expect(await count.postAndGetOnHand()).toBe(100);
});

test("a zero empties the stock", async ({ count }) => {
  await count.saveLine(0);
  expect(await count.postAndGetOnHand()).toBe(0);
});

test("a sale between counting and posting is kept", async ({ count }) => {
  await count.saveLine(94);
  await count.sellUnits(30);
  expect(await count.postAndGetOnHand()).toBe(64);
});

test("a line sent late is compared with the stock at the time of counting", async ({
  clock,
  count,
}) => {
  const countedAt = clock.now().toISOString();
  clock.offsetMs = HOUR_MS;
  await count.sellUnits(30);
  await count.saveLine(94, countedAt);
  expect(await count.postAndGetOnHand()).toBe(64);
});

test("a line sent late does not replace a more recent one", async ({ clock, count }) => {
  const countedAt = clock.now().toISOString();
  clock.offsetMs = HOUR_MS;
  await count.saveLine(98);
  await count.saveLine(50, countedAt);
  expect(await count.postAndGetOnHand()).toBe(98);
});

test("a device clock in the past cannot date a line before its count", async ({ count }) => {
  await count.saveLine(100, "2020-01-01T00:00:00Z");
  expect(await count.postAndGetOnHand()).toBe(100);
});

test.for([
  { status: "confirmed", shelfQty: 100 },
  { status: "prepared", shelfQty: 76 },
  { status: "delivered", shelfQty: 76 },
])(
  "with 24 units $status but not invoiced, $shelfQty on the shelf is right",
  async ({ status, shelfQty }, { server, company, count }) => {
    await insertStoreOrder({ server, company }, { productId: count.productId, qty: 24, status });
    await count.saveLine(shelfQty);
    expect(await count.postAndGetOnHand()).toBe(100);
  },
);

test("a delivery invoiced after the counting is deducted once", async ({
  server,
  company,
  clock,
  count,
}) => {
  const order = { productId: count.productId, qty: 24, status: "delivered" };
  const orderId = await insertStoreOrder({ server, company }, order);
  const countedAt = clock.now().toISOString();
  clock.offsetMs = HOUR_MS;
  await markOrderInvoiced(server, orderId, await count.sellUnits(24));

  await count.saveLine(76, countedAt);

  expect(await count.postAndGetOnHand()).toBe(76);
});

test("selling more than was counted asks for a recount", async ({ count }) => {
  await count.saveLine(10);
  await count.sellUnits(30);
  await expect(count.postAndGetOnHand()).rejects.toMatchObject({
    code: "recount_needed",
    params: { name: "Mug" },
  });
});

test("two concurrent postings move the stock once", async ({ api, count }) => {
  await count.saveLine(94);
  const outcomes = await Promise.allSettled([count.postAndGetOnHand(), count.postAndGetOnHand()]);
  expect(outcomes.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { code: "invalid_transition" } },
  ]);
  expect(await api.getProduct({ id: count.productId })).toMatchObject({ onHand: 94 });
});

test("a posted count can be neither changed nor discarded", async ({ api, count }) => {
  await count.postAndGetOnHand();
  await expect(count.saveLine(1)).rejects.toMatchObject({ code: "invalid_transition" });
  await expect(api.discardStockCount({ id: count.id })).rejects.toMatchObject({
    code: "invalid_transition",
  });
});

test("a second count can start only once the first has ended", async ({ api, count }) => {
  await expect(startCount(api)).rejects.toMatchObject({ code: "count_in_progress" });
  await api.discardStockCount({ id: count.id });
  await expect(startCount(api)).resolves.toBeDefined();
});

test("a member without cost rights counts, and sees no value", async ({
  server,
  company,
  count,
}) => {
  const { api } = await server.addMember(company, ["stock"]);
  await api.saveCountLine({ stockCountId: count.id, productId: count.productId, countedQty: 94 });
  expect((await api.listCountLines({ stockCountId: count.id })).items).toMatchObject([
    { difference: -6, value: HIDDEN },
  ]);
});

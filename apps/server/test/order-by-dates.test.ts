import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addImport,
  addInvoice,
  addProduct,
  addSupplier,
  getDate,
  receiveAll,
  TIME_ZONE,
} from "./support/builders";
import { addShipment, setDepositDate, editContainer } from "./support/forecast-builders";
import { addLinkedStore } from "./support/order-builders";
import { addOrderedImport } from "./support/stock-builders";

/** Sells 10 a day, from a supplier with a lead time of 45 days. */
async function addSellingProduct(api, availableQty: number) {
  const supplierId = await addSupplier(api);
  const id = await addProduct(api);
  const lines = [{ productId: id, pricedQty: String(availableQty) }];
  await receiveAll(api, await addImport(api, { supplierId, lines }));
  await api.setLeadTime({ id: supplierId, leadDays: 45 });
  await api.setMonthlySales({ id, monthlySales: 300 });
  return { id, supplierId };
}

async function addReceivedOrder(api, supplierId: string, leadDays: number) {
  const id = await addOrderedImport(api, { supplierId });
  await setDepositDate(api, id, -leadDays);
  await receiveAll(api, id);
}

test("the last day to order is the run-out less the lead time", async ({ api }) => {
  const { id } = await addSellingProduct(api, 605);
  expect(await api.getProductForecast({ id })).toMatchObject({
    runsOutOn: getDate(60),
    orderBy: getDate(15),
  });
});

test("a later ETA opens a gap and moves the run-out", async ({ api }) => {
  const { id, supplierId } = await addSellingProduct(api, 200);
  const lines = [{ productId: id, pricedQty: "600" }];
  const container = await addShipment(api, { typedEta: getDate(15) }, { supplierId, lines });
  expect(await api.getProductForecast({ id })).toMatchObject({
    gaps: [],
    runsOutOn: getDate(80),
    orderBy: getDate(35),
  });

  await editContainer(api, container.id, { typedEta: getDate(32) });
  expect(await api.getProductForecast({ id })).toMatchObject({
    gaps: [{ startsOn: getDate(20), dayCount: 12 }],
    runsOutOn: getDate(20),
    coveredUntil: getDate(92),
    orderBy: getDate(47),
  });
});

test("an order without an ETA arrives one lead time after its deposit", async ({ api }) => {
  const { id, supplierId } = await addSellingProduct(api, 200);
  await setDepositDate(
    api,
    await addOrderedImport(api, { supplierId, lines: [{ productId: id }] }),
    -10,
  );

  expect((await api.getProductForecast({ id })).incomingLots).toMatchObject([
    { qty: 100, arrival: { date: getDate(35), source: "leadTime" } },
  ]);
});

test("without a lead time, an order has no date and nothing is guessed", async ({ api }) => {
  const { id, supplierId } = await addSellingProduct(api, 200);
  await api.setLeadTime({ id: supplierId, leadDays: null });
  await addOrderedImport(api, { supplierId, lines: [{ productId: id }] });

  expect(await api.getProductForecast({ id })).toMatchObject({
    runsOutOn: getDate(20),
    orderBy: null,
    incomingLots: [{ arrival: null }],
  });
});

test("days out of stock do not lower the pace", async ({ api, clock }) => {
  clock.moveToDay(-120, TIME_ZONE);
  const { id } = await addSellingProduct(api, 400);
  clock.moveToDay(-60, TIME_ZONE);
  await addInvoice(api, [{ productId: id, qty: 400 }]);
  clock.moveToDay(-10, TIME_ZONE);
  await api.adjustStock({ productId: id, reason: "found", qty: 100 });
  clock.offsetMs = 0;
  await addInvoice(api, [{ productId: id, qty: 80 }]);

  // In stock for 30 days of the window, then for 10: 480 units in 40 days.
  expect(await api.getProductForecast({ id })).toMatchObject({
    stockedDays: 40,
    monthlySales: 360,
    paceSource: "sales",
  });
});

test("each bell asks for a carton", async ({ api }) => {
  const productId = await addProduct(api, { unitsPerCarton: 24 });
  for (const { token } of [await addLinkedStore(api), await addLinkedStore(api)]) {
    await api.setRestockWatch({ token, productId, isWatched: true });
  }
  expect((await api.listRestockSuggestions({})).items).toMatchObject([
    { watcherCount: 2, suggestedQty: 48 },
  ]);
});

test("the median of past imports replaces a typed lead time", async ({ api }) => {
  const id = await addSupplier(api);
  await api.setLeadTime({ id, leadDays: 30 });
  for (const leadDays of [60, 140, 71]) await addReceivedOrder(api, id, leadDays);
  expect(await api.getLeadTime({ id })).toMatchObject({ leadDays: 71, importCount: 3 });
});

test("an import entered and received on one day measures no lead time", async ({ api }) => {
  const id = await addSupplier(api);
  await addReceivedOrder(api, id, 0);
  expect(await api.getLeadTime({ id })).toMatchObject({ leadDays: null, importCount: 0 });
});

test("the earliest order-by date comes first, not the earliest run-out", async ({ api }) => {
  const nearby = await addSellingProduct(api, 500);
  const distant = await addSellingProduct(api, 800);
  await api.setLeadTime({ id: distant.supplierId, leadDays: 100 });

  expect((await api.listRestockSuggestions({ sort: "urgency" })).items).toMatchObject([
    { id: distant.id, orderBy: getDate(-20) },
    { id: nearby.id, orderBy: getDate(5) },
  ]);
});

test("products of equal urgency are paged by name", async ({ api }) => {
  for (const name of ["Tray", "Bowl", "Mug"]) await addProduct(api, { name, threshold: 5 });
  expect(await api.listRestockSuggestions({ sort: "urgency", offset: 1, limit: 1 })).toMatchObject({
    items: [{ name: "Mug" }],
    nextOffset: 2,
  });
});

import { expect } from "vitest";
import { test } from "./support/api-test";
import { addCreditNote, addImport, addInvoice, addProduct, receiveAll } from "./support/builders";
import { addCartonProduct, addLinkedStore, addOrder } from "./support/order-builders";
import { raceBehindLock } from "./support/race";

async function addWatcher(api, ...productIds: string[]) {
  const store = await addLinkedStore(api);
  for (const productId of productIds) {
    await api.setRestockWatch({ token: store.token, productId, isWatched: true });
  }
  return store;
}

async function listSubjects(server, { email }) {
  await server.drainJobs();
  return server.inbox.listMails(email).map((mail) => mail.subject);
}

function addUnits(api, productId: string, qty: number) {
  return api.adjustStock({ productId, qty, reason: "found" });
}

test("a receipt of several watched products sends each store one email", async ({
  server,
  api,
}) => {
  const productIds = [await addProduct(api), await addProduct(api, { name: "Bowl" })];
  const first = await addWatcher(api, ...productIds);
  const second = await addWatcher(api, productIds[1]);

  await receiveAll(
    api,
    await addImport(api, { lines: productIds.map((productId) => ({ productId })) }),
  );

  expect(await listSubjects(server, first)).toEqual(["2 products are back in stock"]);
  expect(await listSubjects(server, second)).toEqual(["Back in stock: Bowl"]);
});

test("a watch is emailed once", async ({ server, api }) => {
  const productId = await addProduct(api);
  const store = await addWatcher(api, productId, productId);
  await addUnits(api, productId, 5);
  await addInvoice(api, [{ productId, qty: 5 }]);
  await addUnits(api, productId, 5);
  expect(await listSubjects(server, store)).toEqual(["Back in stock: Mug"]);
});

test("a cancelled order notifies the watchers", async ({ server, api }) => {
  const productId = await addCartonProduct(api, 48);
  const id = await addOrder(api, { lines: [{ productId, qty: 48 }] });
  const store = await addWatcher(api, productId);
  await api.cancelOrders({ ids: [id] });
  expect(await listSubjects(server, store)).toEqual(["Back in stock: Mug"]);
});

test("a return notifies the watchers", async ({ server, api }) => {
  const productId = await addCartonProduct(api, 48);
  const invoiceId = await addInvoice(api, [{ productId, qty: 48 }]);
  const store = await addWatcher(api, productId);
  await addCreditNote(api, invoiceId, [{ qty: 1 }]);
  expect(await listSubjects(server, store)).toEqual(["Back in stock: Mug"]);
});

test("units that an order already reserves notify nobody", async ({ server, api }) => {
  const productId = await addCartonProduct(api, 48);
  await addOrder(api, { lines: [{ productId, qty: 48 }] });
  await api.adjustStock({ productId, qty: 10, reason: "lost" });
  const store = await addWatcher(api, productId);

  await addUnits(api, productId, 10);

  expect(await listSubjects(server, store)).toEqual([]);
  expect((await api.getStoreCatalogue({ token: store.token })).watchedIds).toEqual([productId]);
});

test("a watch that was turned off sends nothing", async ({ server, api }) => {
  const productId = await addProduct(api);
  const store = await addWatcher(api, productId);
  await api.setRestockWatch({ token: store.token, productId, isWatched: false });
  await addUnits(api, productId, 5);
  expect(await listSubjects(server, store)).toEqual([]);
});

test("a watch that commits just before the stock arrives is not missed", async ({
  server,
  api,
}) => {
  const productId = await addProduct(api);
  const store = await addLinkedStore(api);
  await raceBehindLock(server, `select from products where id = '${productId}' for update`, [
    () => api.setRestockWatch({ token: store.token, productId, isWatched: true }),
    () => addUnits(api, productId, 5),
  ]);
  expect(await listSubjects(server, store)).toEqual(["Back in stock: Mug"]);
});

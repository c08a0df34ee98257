import { expect } from "vitest";
import { createDatabase } from "../src/db/database";
import { recordDelivery, recordPick, startDelivery } from "../src/features/orders/fulfil-orders";
import { runAsSystem } from "../src/jobs/company-scope";
import { test as apiTest } from "./support/api-test";
import {
  addCartonProduct,
  addLinkedStore,
  addOrder,
  getStoreProduct,
  submitOrder,
} from "./support/order-builders";

/** `warehouse` picks and delivers one-line orders through the functions that rounds call. */
const test = apiTest.extend({
  async warehouse({ server, company, api }, provide) {
    const services = { database: createDatabase(server.pool), ports: server.ports, settings: {} };
    const runInCompany = (work) => runAsSystem(services, company.id, work);
    const buildLines = async (id, qty) => [
      { lineId: (await api.getOrder({ id })).lines[0].id, qty, reason: "Crushed" },
    ];
    await provide({
      pickOrder: (id, qty) =>
        runInCompany(async (ctx) => recordPick(ctx, id, await buildLines(id, qty))),
      deliverOrder: (id, qty) =>
        runInCompany(async (ctx) => {
          await startDelivery(ctx, [id]);
          await recordDelivery(ctx, [id], await buildLines(id, qty));
        }),
    });
  },
});

async function getInvoice(api, orderId: string) {
  return api.getSalesDoc({ id: (await api.getOrder({ id: orderId })).invoiceId });
}

test("worked example 5: availability through submitting, confirming, delivering and invoicing", async ({
  api,
  warehouse,
}) => {
  const productId = await addCartonProduct(api, 250);
  const [first, second] = [await addLinkedStore(api), await addLinkedStore(api)];
  const buildLines = (cartonCount) => [{ productId, qty: cartonCount * 24 }];
  const countCartons = async () =>
    (await getStoreProduct(api, first.token, productId)).orderableQty / 24;
  const confirmedId = await addOrder(api, { lines: buildLines(4) });
  const preparedId = await addOrder(api, { lines: buildLines(3) });
  await warehouse.pickOrder(preparedId, 72);
  expect(await countCartons()).toBe(3);

  const firstId = await submitOrder(api, first.token, buildLines(2));
  const secondId = await submitOrder(api, second.token, buildLines(2));
  expect(await countCartons()).toBe(3);

  await api.confirmOrders({ ids: [firstId] });
  expect(await countCartons()).toBe(1);
  await expect(api.confirmOrders({ ids: [secondId] })).rejects.toMatchObject({
    code: "order_not_available",
  });

  await api.invoiceOrders({ ids: [preparedId] });
  expect(await countCartons()).toBe(1);
  await warehouse.deliverOrder(confirmedId, 96);
  expect(await countCartons()).toBe(1);
});

test("a short pick releases the missing units and leaves a remainder", async ({
  api,
  warehouse,
}) => {
  const id = await addOrder(api);
  await warehouse.pickOrder(id, 40);
  expect(await api.getOrder({ id })).toMatchObject({
    status: "prepared",
    hasRemainder: true,
    lines: [{ qty: 40, available: 200, shortPickReason: "Crushed" }],
  });
});

test("an order of which nothing is delivered stays reserved", async ({ api, warehouse }) => {
  const id = await addOrder(api);
  await warehouse.deliverOrder(id, 0);
  expect(await api.getOrder({ id })).toMatchObject({
    status: "prepared",
    lines: [{ qty: 48, available: 192 }],
  });
});

test("an order is invoiced for what was delivered", async ({ api, warehouse }) => {
  const id = await addOrder(api);
  await warehouse.pickOrder(id, 40);
  await warehouse.deliverOrder(id, 30);
  await api.invoiceOrders({ ids: [id] });
  expect(await getInvoice(api, id)).toMatchObject({
    number: "INV-0001",
    netTotal: "42.00",
    total: "50.40",
    lines: [{ qty: 30 }],
  });
});

test("orders that reserve the whole stock are invoiced together", async ({ api }) => {
  const productId = await addCartonProduct(api, 96);
  const lines = [{ productId, qty: 48 }];
  const ids = [await addOrder(api, { lines }), await addOrder(api, { lines })];
  await api.handOverOrders({ ids });

  await api.invoiceOrders({ ids });

  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 0, reserved: 0 });
  expect(await getInvoice(api, ids[1])).toMatchObject({ number: "INV-0002" });
  expect(await api.countOrders({})).toMatchObject({ toInvoice: 0 });
});

test.for(["invoiceOrders", "cancelOrders"])(
  "%s refuses an invoiced order",
  async (name, { api, warehouse }) => {
    const id = await addOrder(api);
    await warehouse.pickOrder(id, 48);
    await api.invoiceOrders({ ids: [id] });
    await expect(api[name]({ ids: [id] })).rejects.toMatchObject({ code: "order_invoiced" });
  },
);

test("a short delivery after the invoice asks for a credit note", async ({ api, warehouse }) => {
  const id = await addOrder(api);
  await warehouse.pickOrder(id, 48);
  await api.invoiceOrders({ ids: [id] });
  expect(await api.getOrder({ id })).toMatchObject({ needsCredit: false });
  await warehouse.deliverOrder(id, 24);
  expect(await api.getOrder({ id })).toMatchObject({ needsCredit: true });
});

test("a short pick notifies the stores that watch the product", async ({
  server,
  api,
  warehouse,
}) => {
  const productId = await addCartonProduct(api, 48);
  const id = await addOrder(api, { lines: [{ productId, qty: 48 }] });
  const { token, email } = await addLinkedStore(api);
  await api.setRestockWatch({ token, productId, isWatched: true });

  await warehouse.pickOrder(id, 24);
  await server.drainJobs();

  expect(server.inbox.listMails(email)).toMatchObject([{ subject: "Back in stock: Mug" }]);
});

import { randomUUID } from "node:crypto";
import { LIMITS } from "@iom/core/limits";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { addStockedProduct } from "./support/builders";
import {
  addCartonProduct,
  addLinkedStore,
  addOrder,
  addStoreLink,
  addSubmittedOrder,
  getStoreProduct,
  submitOrder,
} from "./support/order-builders";
import { addSale } from "./support/sales-builders";
import { addPriceList } from "./support/stock-builders";

describe("a store's link", () => {
  test("stops working once it is replaced", async ({ api }) => {
    const { storeId, token } = await addLinkedStore(api);
    const replacement = await addStoreLink(api, storeId);
    await expect(api.getStoreCatalogue({ token })).rejects.toMatchObject({ code: "link_invalid" });
    expect(await api.getStoreCatalogue({ token: replacement.token })).toMatchObject({ storeId });
  });

  test("does not work while its store is archived", async ({ api }) => {
    const { storeId, token } = await addLinkedStore(api);
    await api.archiveStore({ id: storeId, isArchived: true });
    await expect(api.getPortal({ token })).rejects.toMatchObject({ code: "link_invalid" });
  });

  test("is emailed in the store's language", async ({ server, api }) => {
    const { storeId, token, email } = await addLinkedStore(api, { language: "fr" });
    await api.sendStoreLink({ storeId, to: email });
    await server.drainJobs();
    expect(server.inbox.listMails(email)).toMatchObject([
      {
        subject: "Votre lien pour commander chez Test Imports",
        html: expect.stringContaining(`/p/store/${token}`),
      },
    ]);
  });

  test("reaches no order or invoice of another store", async ({ api }) => {
    const order = await addSubmittedOrder(api);
    const invoice = await addSale(api, {}, { storeId: order.storeId });
    const { token } = await addLinkedStore(api);
    const notFound = { code: "not_found" };

    expect((await api.listPortalOrders({ token })).items).toEqual([]);
    expect((await api.listPortalInvoices({ token })).items).toEqual([]);
    await expect(api.getPortalOrder({ token, id: order.id })).rejects.toMatchObject(notFound);
    await expect(api.withdrawOrder({ token, id: order.id })).rejects.toMatchObject(notFound);
    await expect(api.downloadPortalInvoice({ token, id: invoice.id })).rejects.toMatchObject(
      notFound,
    );
  });

  test("shows no draft invoice", async ({ api }) => {
    const { storeId, token } = await addLinkedStore(api);
    await addSale(api, {}, { storeId, shouldIssue: false });
    expect((await api.listPortalInvoices({ token })).items).toEqual([]);
  });

  test("gives no cost in any response", async ({ api }) => {
    const productId = await addStockedProduct(api, 100, "7.77");
    const { storeId, token } = await addLinkedStore(api);
    const id = await addOrder(api, { storeId, lines: [{ productId, qty: 1 }] });
    await api.handOverOrders({ ids: [id] });
    await api.invoiceOrders({ ids: [id] });

    const responses = JSON.stringify([
      await api.getStoreCatalogue({ token }),
      await api.listPortalOrders({ token }),
      await api.getPortalOrder({ token, id }),
      await api.listPortalInvoices({ token }),
      await submitOrder(api, token, [{ productId, qty: 500 }]).catch((error) => error),
    ]);

    expect(responses).toContain("10.88");
    // After a digit, it would be the seconds of a timestamp.
    expect(responses).not.toMatch(/(?<!\d)7\.77/);
  });
});

test("each store sees the price of its own list", async ({ api }) => {
  const productId = await addCartonProduct(api);
  const usual = await addLinkedStore(api);
  const keyAccount = await addLinkedStore(api, { priceListId: await addPriceList(api, "25") });
  expect(await getStoreProduct(api, usual.token, productId)).toMatchObject({ price: "1.4" });
  expect(await getStoreProduct(api, keyAccount.token, productId)).toMatchObject({ price: "1.25" });
});

describe("submitting an order", () => {
  test("cannot exceed what is available", async ({ api }) => {
    const productId = await addCartonProduct(api, 48);
    await addOrder(api, { lines: [{ productId, qty: 24 }] });
    const { token } = await addLinkedStore(api);
    await expect(submitOrder(api, token, [{ productId, qty: 48 }])).rejects.toMatchObject({
      code: "not_available",
      params: { available: 24 },
    });
  });

  test.for([["1.39"], [null]])(
    "at a price of %s instead of 1.40 is refused",
    async ([unitPrice], { api }) => {
      const { token } = await addLinkedStore(api);
      const line = { productId: await addCartonProduct(api), qty: 24, unitPrice };
      await expect(submitOrder(api, token, [line])).rejects.toMatchObject({
        code: "cart_outdated",
      });
    },
  );

  test("freezes its prices", async ({ api }) => {
    const { id, token, productId } = await addSubmittedOrder(api);
    const [priceList] = (await api.listPriceLists({})).items;
    await api.setPriceOverride({ priceListId: priceList.id, productId, price: "2" });
    await api.confirmOrders({ ids: [id] });
    expect(await api.getPortalOrder({ token, id })).toMatchObject({ netTotal: "67.20" });
  });

  test("several times under one key makes one order", async ({ api }) => {
    const { token } = await addLinkedStore(api);
    const lines = [{ productId: await addCartonProduct(api), qty: 24, unitPrice: "1.40" }];
    const order = { id: randomUUID(), token, lines };
    await Promise.all([1, 2, 3].map(() => api.submitOrder(order, order.id)));
    expect((await api.listPortalOrders({ token })).items).toHaveLength(1);
  });

  test("is refused past the limit of unanswered orders", async ({ api }) => {
    const { token } = await addLinkedStore(api);
    const lines = [{ productId: await addCartonProduct(api), qty: 24 }];
    for (let count = 0; count < LIMITS.submittedOrdersPerStore; count++)
      await submitOrder(api, token, lines);
    await expect(submitOrder(api, token, lines)).rejects.toMatchObject({
      code: "too_many_open_orders",
    });
  });
});

test("a store cannot withdraw a confirmed order", async ({ api }) => {
  const { id, token } = await addSubmittedOrder(api);
  await api.confirmOrders({ ids: [id] });
  await expect(api.withdrawOrder({ token, id })).rejects.toMatchObject({
    code: "invalid_transition",
  });
});

import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { parseLinkUrl } from "@iom/core/links";
import { addStockedProduct, addStore, getDate } from "./builders";

/** By default 240 on hand, in cartons of 24. */
export function addCartonProduct(api: ApiClient, onHand = 240, fields = {}) {
  return addStockedProduct(api, onHand, "1", { unitsPerCarton: 24, ...fields });
}

/** A confirmed order. By default two cartons of a new product, for a new store, due today. */
export async function addOrder(api: ApiClient, fields = {}) {
  const storeId = fields.storeId ?? (await addStore(api));
  const lines = fields.lines ?? [{ productId: await addCartonProduct(api), qty: 48 }];
  const order = { id: randomUUID(), deliveryDate: getDate(0), ...fields, storeId, lines };
  return (await api.createOrder(order)).id;
}

/** A store with its link and an email address of its own, who reads English. */
export async function addLinkedStore(api: ApiClient, fields = {}) {
  const email = `${randomUUID()}@example.com`;
  const storeId = await addStore(api, { email, language: "en", ...fields });
  return { storeId, email, ...(await addStoreLink(api, storeId)) };
}

export async function addStoreLink(api: ApiClient, storeId: string) {
  await api.createStoreLink({ id: randomUUID(), storeId });
  const { id: linkId, url } = (await api.getStoreLink({ storeId })).link;
  return { linkId, path: new URL(url).pathname, token: parseLinkUrl(url).token };
}

export async function getStoreProduct(api: ApiClient, token: string, productId: string) {
  const { products } = await api.getStoreCatalogue({ token });
  return products.find((product) => product.id === productId);
}

/** Submits `lines` through the store's link, at the prices that the link shows. */
export async function submitOrder(api: ApiClient, token: string, lines) {
  const pricedLines = [];
  for (const line of lines) {
    const { price } = await getStoreProduct(api, token, line.productId);
    pricedLines.push({ unitPrice: price, ...line });
  }
  return (await api.submitOrder({ id: randomUUID(), token, lines: pricedLines })).id;
}

/** Two cartons at 1.40 a unit, out of ten, from a new store. */
export async function addSubmittedOrder(api: ApiClient) {
  const store = await addLinkedStore(api);
  const productId = await addCartonProduct(api);
  const id = await submitOrder(api, store.token, [{ productId, qty: 48 }]);
  const { lines } = await api.getOrder({ id });
  return { ...store, id, productId, lineId: lines[0].id };
}

import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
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

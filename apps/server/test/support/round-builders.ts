import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { parseLinkUrl } from "@iom/core/links";
import { addStore, getDate } from "./builders";
import { addCartonProduct, addOrder } from "./order-builders";

export const SIGNATURE = "M40 200L120 60L200 220L320 90L520 180";

export const DEPOT_PIN = { lat: 48.9, lng: 2.37 };

/** A store with an order of two cartons for each name, on a line going south from the depot. */
export async function addStopOrders(api: ApiClient, names = ["Corner Shop"], fields = {}) {
  const productId = await addCartonProduct(api, 48 * (names.length + 1));
  await api.setPin(DEPOT_PIN);
  const stops = [];
  for (const [index, name] of names.entries()) {
    const storeId = await addStore(api, { name });
    const pin = { lat: (48_881 - 20 * index) / 1000, lng: 2.372 };
    await api.setPin({ storeId, ...pin });
    const orderId = await addOrder(api, { storeId, lines: [{ productId, qty: 48 }], ...fields });
    stops.push({ storeId, orderId, productId, pin });
  }
  return stops;
}

export function planRound(api: ApiClient, fields = {}) {
  const round = { date: getDate(), departureTime: "08:00", unloadMinutes: 15, ...fields };
  return api.planRound({ id: randomUUID(), ...round });
}

/** A draft that visits new stores in the order of `names`. */
export async function addDraftRound(api: ApiClient, names?: string[], date = getDate()) {
  const orders = await addStopOrders(api, names, { deliveryDate: date });
  const { id } = await planRound(api, { date });
  const storeIds = orders.map((order) => order.storeId);
  for (const { storeId } of (await api.getRound({ id })).stops) {
    if (!storeIds.includes(storeId)) await api.removeStop({ id, storeId });
  }
  await api.reorderStops({ id, storeIds });
  const { stops } = await api.getRound({ id });
  return { id, stops: orders.map((order, index) => ({ ...order, stopId: stops[index].id })) };
}

export async function publishRound(api: ApiClient, id: string) {
  await api.publishRound({ id });
  const links = await api.listRoundLinks({ id });
  const [picker, driver] = ["picker", "driver"].map((kind) => {
    const { url } = links.find((link) => link.kind === kind);
    return { path: new URL(url).pathname, token: parseLinkUrl(url).token };
  });
  return { picker, driver };
}

export async function addPublishedRound(api: ApiClient, names?: string[], date?: string) {
  const round = await addDraftRound(api, names, date);
  return { ...round, ...(await publishRound(api, round.id)) };
}

export async function addActiveRound(api: ApiClient, names?: string[]) {
  const round = await addPublishedRound(api, names);
  await api.startRound({ ...round.driver, startedAt: new Date().toISOString() });
  return round;
}

/** By default, a signed delivery of the stop at `index`. */
export function buildStopReport(round, index: number, fields = {}) {
  return {
    token: round.driver.token,
    stopId: round.stops[index].stopId,
    outcome: "delivered",
    endedAt: new Date().toISOString(),
    signerName: "Inès Marchal",
    signature: SIGNATURE,
    ...fields,
  };
}

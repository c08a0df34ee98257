import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { parseLinkUrl } from "@iom/core/links";
import { toDemoDate, type DemoSchedule } from "./demo-schedule";

/** The stores around Paris come first, and they alone are on the van's rounds. */
const LOCAL_STORE_COUNT = 6;

const MESSAGES = ["Livraison avant 11 h si possible.", null, "Sonner à la réserve, cour à gauche."];

async function getToken(api: ApiClient, storeId: string): Promise<string> {
  const { link } = await api.getStoreLink({ storeId });
  const address = parseLinkUrl(link?.url ?? "");
  if (!address) throw new Error(`demo store ${storeId} has no link`);
  return address.token;
}

/** `variant` varies the products and the quantities from one order to the next. */
async function submitOrder(api: ApiClient, storeId: string, variant: number): Promise<string> {
  const token = await getToken(api, storeId);
  const { products } = await api.getStoreCatalogue({ token });
  const lines = products
    .filter((product) => product.orderableQty > 0 && product.price !== null)
    .filter((_, index) => (index + variant) % 3 === 0)
    .map(({ id, name, price, unitsPerCarton, orderableQty }) => {
      const qty = (1 + ((name.length + variant) % 3)) * (unitsPerCarton ?? 1);
      return { productId: id, qty: Math.min(qty, orderableQty), unitPrice: price };
    });
  const notes = MESSAGES[variant % (2 * MESSAGES.length)];
  return (await api.submitOrder({ id: randomUUID(), token, notes, lines })).id;
}

async function addConfirmedOrder(
  api: ApiClient,
  storeId: string,
  variant: number,
  deliveryDay: number,
): Promise<string> {
  const id = await submitOrder(api, storeId, variant);
  await api.confirmOrders({ ids: [id], deliveryDate: toDemoDate(deliveryDay) });
  return id;
}

async function watchSoldOutProduct(api: ApiClient, storeId: string): Promise<void> {
  const token = await getToken(api, storeId);
  const { products } = await api.getStoreCatalogue({ token });
  const soldOut = products.find((product) => product.orderableQty === 0);
  if (soldOut) await api.setRestockWatch({ token, productId: soldOut.id, isWatched: true });
}

export function scheduleOrders(
  schedule: DemoSchedule,
  api: ApiClient,
  storeIds: readonly string[],
): void {
  for (const [index, storeId] of storeIds.slice(0, LOCAL_STORE_COUNT).entries()) {
    const pastDay = index - 8;
    schedule.addStep(-14, () => api.createStoreLink({ id: randomUUID(), storeId }));
    schedule.addStep(pastDay, async () => {
      const ids = [await addConfirmedOrder(api, storeId, index + 1, pastDay)];
      await api.handOverOrders({ ids });
      if (index < 3) await api.invoiceOrders({ ids });
    });
    schedule.addStep(-2, () => addConfirmedOrder(api, storeId, index + 2, 0));
    if (index > 0) schedule.addStep(-1, () => addConfirmedOrder(api, storeId, index + 4, 1));
    if (index % 2 === 0) {
      schedule.addStep(0, () => submitOrder(api, storeId, index));
      schedule.addStep(0, () => watchSoldOutProduct(api, storeId));
    }
  }
}

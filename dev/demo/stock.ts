import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import type { DemoSchedule } from "./demo-schedule";

const COUNT_DIFFERENCES = [0, -6, 0, 2, -1];

const FIXED_PRICES = { "TAB-101": "1.05", "CUI-201": "5.5", "CUI-203": "19.9" };

async function findProductId(api: ApiClient, sku: string): Promise<string> {
  const [product] = (await api.listProducts({ code: sku })).items;
  if (!product) throw new Error(`the demo has no product with SKU ${sku}`);
  return product.id;
}

async function countFamily(api: ApiClient, family: string): Promise<{ id: string }> {
  const count = await api.startStockCount({ id: randomUUID() });
  const { items: products } = await api.listProducts({ family });
  for (const [index, product] of products.entries()) {
    const countedQty = Math.max(product.onHand + (COUNT_DIFFERENCES[index] ?? 0), 0);
    await api.saveCountLine({ stockCountId: count.id, productId: product.id, countedQty });
  }
  return count;
}

async function shareCatalogue(api: ApiClient): Promise<void> {
  await api.createCatalogueLink({ id: randomUUID() });
  for (const { id: priceListId, isDefault } of (await api.listPriceLists({})).items) {
    if (isDefault) await api.createCatalogueLink({ id: randomUUID(), priceListId });
    else await setPriceOverrides(api, priceListId);
  }
}

async function setPriceOverrides(api: ApiClient, priceListId: string): Promise<void> {
  for (const [sku, price] of Object.entries(FIXED_PRICES)) {
    await api.setPriceOverride({ priceListId, productId: await findProductId(api, sku), price });
  }
}

export function scheduleStock(
  schedule: DemoSchedule,
  api: ApiClient,
  storekeeper: ApiClient,
): void {
  schedule.addStep(-75, async () => {
    const productId = await findProductId(api, "LIN-402");
    await api.addOpeningStock({ productId, qty: 640, unitCost: "6.85" });
  });
  schedule.addStep(-20, async () =>
    storekeeper.postStockCount(await countFamily(storekeeper, "Art de la table")),
  );
  schedule.addStep(-10, () => shareCatalogue(api));
  schedule.addStep(-8, async () => {
    const productId = await findProductId(api, "TAB-101");
    await storekeeper.adjustStock({
      productId,
      reason: "damaged",
      qty: 14,
      note: "Carton tombé du transpalette",
    });
  });
  schedule.addStep(0, () => countFamily(storekeeper, "Cuisson"));
}

import { randomUUID } from "node:crypto";
import { getRequired } from "@iom/core/collections";
import type { ApiClient } from "@iom/core/contract/client";
import type { Catalogue } from "./catalogue";
import type { DemoSchedule } from "./demo-schedule";

/** By supplier code: two prices fall, one rises a little, and the wok's rises a lot. */
const NEW_PRICES: Record<string, string> = {
  "CN-201": "3.35",
  "CN-202": "3.95",
  "CN-203": "15.8",
  "CN-204": "7.9",
};
const WOK = { supplierCode: "CN-204", sellingPrice: "7.5" };

/** A quote on which the wok would sell at a loss, at the price that the default list fixes for it. */
export function scheduleLosingQuote(
  schedule: DemoSchedule,
  api: ApiClient,
  catalogue: Catalogue,
): void {
  const order = getRequired(catalogue, "cookware");
  const lines = order.lines.map((line) => ({
    ...line,
    unitPrice: NEW_PRICES[line.supplierCode ?? ""] ?? line.unitPrice,
  }));

  schedule.addStep(0, async () => {
    const productId = lines.find((line) => line.supplierCode === WOK.supplierCode)?.productId;
    const priceList = (await api.listPriceLists({})).items.find((list) => list.isDefault);
    if (!productId || !priceList) throw new Error(`the demo cannot price ${WOK.supplierCode}`);
    await api.setPriceOverride({ priceListId: priceList.id, productId, price: WOK.sellingPrice });
    const terms = { ref: "HY0624", incoterm: "FOB", depositPct: "30" } as const;
    const assumptions = { order: { ft20Cost: "2150" } };
    await api.createImport({ ...order, ...terms, id: randomUUID(), assumptions, lines });
  });
}

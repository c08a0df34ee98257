import { randomUUID } from "node:crypto";
import { getRequired, listUnique } from "@iom/core/collections";
import type { ApiClient } from "@iom/core/contract/client";
import type { Catalogue } from "./catalogue";
import type { DemoSchedule } from "./demo-schedule";
import { listOffers, payInvoice, PAYMENT_HABITS } from "./sales";

const SALE_DAYS = [-101, -94, -87, -80, -73];

/** Sells out the first shipment of glassware, which so pays for itself. */
export function scheduleSoldOutShipment(
  schedule: DemoSchedule,
  api: ApiClient,
  catalogue: Catalogue,
  storeIds: readonly string[],
): void {
  const { lines: glassLines } = getRequired(catalogue, "glass");
  const productIds = listUnique(glassLines.map((line) => line.productId ?? null));
  const [habit] = PAYMENT_HABITS;

  for (const [index, storeId] of storeIds.entries()) {
    const day = SALE_DAYS[index];
    if (day === undefined) break;
    const id = randomUUID();
    const paymentDay = day + habit.delayDays;
    schedule.addStep(day, async () => {
      const offers = await listOffers(api, storeId, productIds);
      const lines = offers.flatMap(({ id: productId, price, onHand }) =>
        price ? { productId, unitPrice: price, qty: onHand / (SALE_DAYS.length - index) } : [],
      );
      await api.createSalesDoc({ id, storeId, lines, shouldIssue: true });
    });
    schedule.addStep(paymentDay, () => payInvoice(api, id, habit, paymentDay));
  }
}

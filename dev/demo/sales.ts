import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import type { DemoSchedule } from "./demo-schedule";

const FIRST_SALE_DAY = -57;
const DAYS_BETWEEN_SALES = 3;

/** `saleIndex` varies the products and the quantities from one invoice to the next. */
async function invoiceStore(api: ApiClient, storeId: string, saleIndex: number): Promise<string> {
  const { items: products } = await api.listProducts({});
  const chosen = products.filter((_, index) => (index + saleIndex) % 3 === 0);
  const offers = await api.findOffers({ storeId, productIds: chosen.map((product) => product.id) });

  const lines = offers.flatMap(({ id, name, price, unitsPerCarton, onHand }) => {
    const qty = (2 + ((name.length + saleIndex) % 4)) * (unitsPerCarton ?? 1);
    return price !== null && qty <= onHand ? [{ productId: id, qty, unitPrice: price }] : [];
  });
  const { id } = await api.createInvoice({ id: randomUUID(), storeId, lines });
  return id;
}

export function scheduleSales(
  schedule: DemoSchedule,
  api: ApiClient,
  storeIds: readonly string[],
): void {
  for (const [storeIndex, storeId] of storeIds.entries()) {
    for (let round = 0; round < 4; round++) {
      const saleIndex = round * storeIds.length + storeIndex;
      const day = FIRST_SALE_DAY + saleIndex * DAYS_BETWEEN_SALES;
      schedule.addStep(day, async () => {
        const id = await invoiceStore(api, storeId, saleIndex + round);
        // Today's invoice stays a draft.
        if (day < 0) await api.issueInvoice({ id });
      });
    }
  }
}

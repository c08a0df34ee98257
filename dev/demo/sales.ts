import { randomUUID } from "node:crypto";
import type { RequestOf } from "@iom/core/contract/api";
import type { ApiClient } from "@iom/core/contract/client";
import type { Offer } from "@iom/core/contract/pricing";
import { toMoneyString } from "@iom/core/money/currency";
import { applyPercent } from "@iom/core/money/decimal";
import { omitHidden } from "@iom/core/permissions";
import { toDemoDate, type DemoSchedule } from "./demo-schedule";

const FIRST_SALE_DAY = -57;
const DAYS_BETWEEN_SALES = 3;
const SALE_COUNT = 20;
const CREDITED_SALE_INDEX = 9;

/** How each store pays, in the order of the stores. */
export const PAYMENT_HABITS = [
  { method: "transfer", delayDays: 12, sharePct: 100 },
  { method: "transfer", delayDays: 28, sharePct: 100 },
  { method: "cheque", delayDays: 20, sharePct: 50 },
  { method: "cheque", delayDays: 75, sharePct: 100 },
  { method: "transfer", delayDays: 18, sharePct: 100 },
  { method: "transfer", delayDays: 50, sharePct: 100 },
  { method: "transfer", delayDays: 25, sharePct: 100 },
] as const;

const DELIVERY_CHARGE = { description: "Frais de livraison", qty: 1, unitPrice: "18" };

/** Sorted by SKU, because the API's order follows the products' random ids. */
export async function listOffers(
  api: ApiClient,
  storeId: string,
  productIds: string[],
): Promise<Offer[]> {
  const offers = await api.findOffers({ storeId, productIds });
  return offers.sort((first, second) => first.sku.localeCompare(second.sku));
}

/** `variant` varies the products and the quantities from one document to the next. */
async function buildSale(
  api: ApiClient,
  storeId: string,
  variant: number,
): Promise<RequestOf<"createSalesDoc">> {
  const { items: products } = await api.listProducts({});
  const chosen = products.filter((_, index) => (index + variant) % 3 === 0);
  const productIds = chosen.map((product) => product.id);
  const offers = await listOffers(api, storeId, productIds);

  const discountPct = variant % 5 === 4 ? "3" : null;
  const goods = offers.flatMap(({ id, name, price, unitsPerCarton, onHand }) => {
    const qty = (2 + ((name.length + variant) % 4)) * (unitsPerCarton ?? 1);
    const isSellable = price !== null && qty <= onHand;
    return isSellable ? [{ productId: id, qty, unitPrice: price, discountPct }] : [];
  });
  const lines = variant % 4 === 1 ? [...goods, DELIVERY_CHARGE] : goods;
  return { id: randomUUID(), storeId, lines };
}

export async function payInvoice(
  api: ApiClient,
  id: string,
  habit: (typeof PAYMENT_HABITS)[number],
  day: number,
): Promise<void> {
  const { storeId, number, settlement } = await api.getSalesDoc({ id });
  const balance = omitHidden(settlement)?.balance ?? 0;
  const amount = toMoneyString(applyPercent(balance, habit.sharePct), "EUR");
  await api.recordPayment({
    id: randomUUID(),
    storeId,
    method: habit.method,
    paidOn: toDemoDate(day),
    reference: habit.method === "cheque" ? `Chèque ${4_100_200 + day}` : `VIR ${number}`,
    amount,
    allocations: [{ invoiceId: id, amount }],
  });
}

async function creditInvoice(api: ApiClient, invoiceId: string): Promise<void> {
  const { lines } = await api.getCreditable({ id: invoiceId });
  await api.issueCreditNote({
    id: randomUUID(),
    invoiceId,
    notes: "Un carton livré en trop, et de la casse constatée à la livraison.",
    lines: lines.slice(0, 2).map((line, index) => ({
      invoiceLineId: line.id,
      qty: index === 0 ? (line.unitsPerCarton ?? 1) : 2,
      reason: index === 0 ? "returned" : "not_returned",
    })),
  });
}

/** One quote in each state: expired, declined, invoiced, accepted and awaiting an answer. */
function scheduleQuotes(schedule: DemoSchedule, api: ApiClient, storeIds: readonly string[]): void {
  const quotes: { day: number; answerQuote?: (id: string) => Promise<unknown> }[] = [
    { day: -40 },
    { day: -25, answerQuote: (id) => api.voidSalesDoc({ id }) },
    {
      day: -10,
      answerQuote: async (quoteId) =>
        api.issueSalesDoc(await api.convertQuote({ id: randomUUID(), quoteId })),
    },
    { day: -4, answerQuote: (id) => api.acceptQuote({ id }) },
    { day: -1 },
  ];
  for (const [index, storeId] of storeIds.entries()) {
    const quote = quotes[index];
    if (!quote) break;
    schedule.addStep(quote.day, async () => {
      const sale = await buildSale(api, storeId, index);
      await api.createSalesDoc({ ...sale, kind: "quote", shouldIssue: true });
      await quote.answerQuote?.(sale.id);
    });
  }
}

export function scheduleSales(
  schedule: DemoSchedule,
  api: ApiClient,
  storeIds: readonly string[],
): void {
  for (const [storeIndex, storeId] of storeIds.entries()) {
    const habit = PAYMENT_HABITS[storeIndex] ?? PAYMENT_HABITS[0];
    for (let saleIndex = storeIndex; saleIndex < SALE_COUNT; saleIndex += storeIds.length) {
      const id = randomUUID();
      const day = FIRST_SALE_DAY + saleIndex * DAYS_BETWEEN_SALES;
      const paymentDay = day + habit.delayDays;
      schedule.addStep(day, async () => {
        // Today's invoice stays a draft.
        await api.createSalesDoc({
          ...(await buildSale(api, storeId, saleIndex)),
          id,
          shouldIssue: day < 0,
        });
      });
      if (saleIndex === CREDITED_SALE_INDEX)
        schedule.addStep(day + 2, () => creditInvoice(api, id));
      schedule.addStep(paymentDay, () => payInvoice(api, id, habit, paymentDay));
    }
  }
  scheduleQuotes(schedule, api, storeIds);
}

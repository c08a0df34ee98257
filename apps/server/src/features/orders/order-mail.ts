import { getRequired, listUnique } from "@iom/core/collections";
import type { CalendarDate } from "@iom/core/dates";
import { Formatter } from "@iom/core/format";
import { describeQuantity } from "@iom/core/locales/cartons";
import { getTranslator } from "@iom/core/locales/translator";
import { computeOrderTotal } from "@iom/core/rules/store-orders";
import type { Context } from "../../context";
import type { MailBlock } from "../../mail/render-mail";
import {
  loadStoreContacts,
  mailStores,
  type StoreContact,
  type StoreLetter,
} from "../store-links/store-contacts";
import type { NewOrderLine } from "./insert-order";

type OrderEvent = "confirmed" | "reduced" | "scheduled" | "rejected" | "cancelled";

type AnnouncedLine = NewOrderLine & { orderedQty?: number };

/** An order as it is after the event. */
interface AnnouncedOrder {
  id: string;
  number: string;
  storeId: string;
  deliveryDate: CalendarDate | null;
  closingReason?: string | null;
  lines: readonly AnnouncedLine[];
}

function describeSuppliedQuantity(line: AnnouncedLine, formatter: Formatter): string {
  const t = getTranslator(formatter.language);
  const { qty, orderedQty = qty } = line;
  if (qty === 0) return t("orderMail.missingLine");
  const quantity = describeQuantity(line, formatter);
  return qty < orderedQty ? t("orderMail.reducedLine", { quantity, orderedQty }) : quantity;
}

function describeContents(
  ctx: Context,
  { lines, deliveryDate }: AnnouncedOrder,
  formatter: Formatter,
): (string | MailBlock)[] {
  const t = getTranslator(formatter.language);
  const { baseCurrency } = ctx.company;
  const total = formatter.formatMoney(computeOrderTotal(lines, baseCurrency), baseCurrency);
  const rows = lines.map((line) => ({
    label: line.name,
    value: describeSuppliedQuantity(line, formatter),
  }));
  return [
    deliveryDate === null
      ? t("orderMail.noDelivery")
      : t("orderMail.delivery", { date: formatter.formatWeekday(deliveryDate) }),
    { kind: "table", rows, total: { label: t("orderMail.total"), value: total } },
  ];
}

export function composeOrderLetter(
  ctx: Context,
  store: StoreContact,
  event: OrderEvent,
  order: AnnouncedOrder,
): StoreLetter {
  const t = getTranslator(store.language);
  const { id, number, closingReason = null } = order;
  const isClosed = event === "rejected" || event === "cancelled";
  const details = isClosed
    ? [closingReason]
    : describeContents(ctx, order, new Formatter(store.language));
  return {
    store,
    subject: t(`orderMail.${event}.subject`, { number }),
    paragraphs: [t(`orderMail.${event}.body`, { number }), ...details],
    portalPath: `orders/${id}`,
  };
}

export async function announceOrders(
  ctx: Context,
  event: OrderEvent,
  orders: readonly AnnouncedOrder[],
): Promise<void> {
  const stores = await loadStoreContacts(ctx, listUnique(orders.map((order) => order.storeId)));
  const letters = orders.map((order) =>
    composeOrderLetter(ctx, getRequired(stores, order.storeId), event, order),
  );
  await mailStores(ctx, letters);
}

import type { OrderSummary } from "../contract/orders";
import type { SalesDocSummary } from "../contract/sales-docs";
import type { CalendarDate } from "../dates";
import type { orders } from "../locales/orders";
import type { sales } from "../locales/sales";
import { omitHidden } from "../permissions";

export type SalesDocState = keyof typeof sales.en.state;

type OrderState = keyof typeof orders.en.state;

/** What a document's status, dates and payments mean together. */
export function getSalesDocState(doc: SalesDocSummary, today: CalendarDate): SalesDocState {
  const isPastDue = doc.dueOn !== null && doc.dueOn < today;
  if (doc.status === "void") return doc.number === null ? "discarded" : "declined";
  if (doc.isConverted) return "converted";
  if (doc.status !== "sent") return doc.status;
  if (doc.kind === "quote") return isPastDue ? "expired" : "awaiting";
  if (doc.kind === "credit") return "applied";

  const status = omitHidden(doc.settlement)?.status ?? "issued";
  return isPastDue && (status === "unpaid" || status === "part_paid") ? "overdue" : status;
}

export function getOrderState({ status, obstacle, invoiceId }: OrderSummary): OrderState {
  return status === "delivered" && invoiceId !== null ? "invoiced" : (obstacle ?? status);
}

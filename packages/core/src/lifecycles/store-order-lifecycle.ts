import { Lifecycle } from "./lifecycle";

export const STORE_ORDER_STATUSES = [
  "submitted",
  "confirmed",
  "prepared",
  "out_for_delivery",
  "delivered",
  "rejected",
  "cancelled",
] as const;

export type StoreOrderStatus = (typeof STORE_ORDER_STATUSES)[number];

const TRANSITIONS = {
  confirm: { from: ["submitted"], to: "confirmed" },
  reject: { from: ["submitted"], to: "rejected" },
  // By the store itself.
  withdraw: { from: ["submitted"], to: "cancelled" },
  reduce: { from: ["confirmed"] },
  schedule: { from: ["confirmed", "prepared"] },
  cancel: { from: ["confirmed", "prepared"], to: "cancelled" },
  pick: { from: ["confirmed"], to: "prepared" },
  // A driver may load an order that no picker validated.
  startDelivery: { from: ["confirmed", "prepared"], to: "out_for_delivery" },
  deliver: { from: ["confirmed", "prepared", "out_for_delivery"], to: "delivered" },
  // Outside a round: the store collected the order, or a carrier took it.
  handOver: { from: ["confirmed", "prepared"], to: "delivered" },
  returnUndelivered: { from: ["out_for_delivery"], to: "prepared" },
  orderRemainder: { from: ["confirmed", "prepared", "out_for_delivery", "delivered", "cancelled"] },
  invoice: { from: ["prepared", "out_for_delivery", "delivered"] },
} as const;

export type StoreOrderAction = keyof typeof TRANSITIONS;

export const storeOrderLifecycle = new Lifecycle(STORE_ORDER_STATUSES, TRANSITIONS);

export function isOffShelf(status: StoreOrderStatus): boolean {
  return status === "prepared" || status === "out_for_delivery" || status === "delivered";
}

/** An order holds its units from its confirmation until its invoice. */
export function reservesUnits({
  status,
  invoiceId,
}: {
  status: StoreOrderStatus;
  invoiceId: string | null;
}): boolean {
  return invoiceId === null && (status === "confirmed" || isOffShelf(status));
}

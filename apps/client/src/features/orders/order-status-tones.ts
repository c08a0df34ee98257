import type { StoreOrderStatus } from "@iom/core/lifecycles/store-order-lifecycle";
import type { Tone } from "../../ui/theme";

export const ORDER_STATUS_TONES: Record<StoreOrderStatus, Tone | undefined> = {
  submitted: "warning",
  confirmed: "info",
  prepared: "info",
  out_for_delivery: "info",
  delivered: "success",
  rejected: undefined,
  cancelled: undefined,
};

import type { OrderCounts } from "@iom/core/contract/orders";
import { useQuery } from "../../data/use-query";
import { useRefreshOnChange } from "../../ui/use-refresh-on-change";

const POLL_INTERVAL_MS = 5000;

/** Polled while the app is in view. */
export function useOrderCounts(): OrderCounts | undefined {
  return useQuery("countOrders", {}, { refreshInterval: POLL_INTERVAL_MS }).data;
}

/** Refetches what is on screen when an order arrives or changes. */
export function useLiveOrders(): OrderCounts | undefined {
  const counts = useOrderCounts();
  useRefreshOnChange(counts?.revision);
  return counts;
}

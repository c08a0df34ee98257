import type { OrderCounts } from "@iom/core/contract/orders";
import { useEffect, useRef } from "react";
import { refreshQueries } from "../../data/query-cache";
import { useQuery } from "../../data/use-query";

const POLL_INTERVAL_MS = 5000;

/** Polled while the app is in view. */
export function useOrderCounts(): OrderCounts | undefined {
  return useQuery("countOrders", {}, { refreshInterval: POLL_INTERVAL_MS }).data;
}

/** Refetches what is on screen when an order arrives or changes. */
export function useLiveOrders(): OrderCounts | undefined {
  const counts = useOrderCounts();
  const revision = counts?.revision;
  const shownRevision = useRef(revision);
  useEffect(() => {
    const isOutdated = shownRevision.current !== undefined && shownRevision.current !== revision;
    shownRevision.current = revision;
    if (isOutdated) void refreshQueries();
  }, [revision]);
  return counts;
}

import type { AppError } from "@iom/core/errors";
import { useEffect } from "react";

/** For a query that updates by itself while the page is in view. */
export const LIVE_QUERY = { refreshInterval: 10_000 };

/** The server failed or was unreachable, so the same request may succeed later. */
export function isRetryableError(error: AppError): boolean {
  return error.status >= 500;
}

type Refresh = () => Promise<unknown>;

// SWR's own filter-based revalidation skips paged queries, so every query registers here.
const mountedQueries = new Set<Refresh>();

export function useRefreshAfterWrites(refresh: Refresh): void {
  useEffect(() => {
    mountedQueries.add(refresh);
    return () => void mountedQueries.delete(refresh);
  }, [refresh]);
}

/** Refetches what is on screen. Other cached queries refetch when they are next shown. */
export async function refreshQueries(): Promise<void> {
  await Promise.allSettled([...mountedQueries].map((refresh) => refresh()));
}

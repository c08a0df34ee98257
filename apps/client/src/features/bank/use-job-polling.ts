import { useEffect } from "react";
import { refreshQueries } from "../../data/query-cache";

const POLL_INTERVAL_MS = 1000;

/** Refreshes the screen while a background job runs, and once more when it has ended. */
export function useJobPolling(isRunning: boolean): void {
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => void refreshQueries(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void refreshQueries();
    };
  }, [isRunning]);
}

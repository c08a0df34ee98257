import { useEffect, useState } from "react";
import { api } from "../../data/api";

const POLL_INTERVAL_MS = 250;

/** How far the server is with the member's dry run or import, from 0 to 1. It never goes back. */
export function useServerProgress(isEnabled: boolean): number {
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isWaiting = false;
    const timer = setInterval(async () => {
      if (isWaiting) return;
      isWaiting = true;
      // The request that does the work reports any failure.
      const progress = await api.getSpreadsheetProgress({}).catch(() => null);
      setPercent((previous) => Math.max(previous, progress?.percent ?? 0));
      isWaiting = false;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);

  return percent / 100;
}

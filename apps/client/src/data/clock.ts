import { MINUTE_MS } from "@iom/core/dates";
import { useSyncExternalStore } from "react";

export function subscribeToMinutes(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Whole minutes elapsed, kept current. */
export function useMinutesSince(timestamp: string): number {
  return useSyncExternalStore(subscribeToMinutes, () =>
    Math.floor((Date.now() - Date.parse(timestamp)) / MINUTE_MS),
  );
}

/** Whole hours elapsed, kept current. */
export function useHoursSince(timestamp: string): number {
  return Math.floor(useMinutesSince(timestamp) / 60);
}

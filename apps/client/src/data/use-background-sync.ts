import { MINUTE_MS } from "@iom/core/dates";
import { useEffect } from "react";
import { AppState } from "react-native";
import { keepBackOfficeOffline } from "../platform/app-update";
import { subscribeToOtherTabs } from "../platform/browser-tabs";
import { serverStatus } from "./api";
import { useIsOffline } from "./offline-status";
import { WRITE_TOPIC } from "./outbox-ports";
import { prefetchWorkingSet, schedulePrefetch } from "./prefetch";
import { refreshQueries } from "./query-cache";
import { refreshSession } from "./session";

const PROBE_INTERVAL_MS = 5000;
const PREFETCH_INTERVAL_MS = 15 * MINUTE_MS;

/** Bounds the refetch rate when some requests get through and others do not. */
const RECONNECTION_DELAY_MS = 500;

function startProbing(): () => void {
  const timer = setInterval(() => void refreshSession(), PROBE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    if (serverStatus.getValue() !== "reachable") return;
    setTimeout(() => void refreshQueries(), RECONNECTION_DELAY_MS);
  };
}

function prepareForOffline(): Promise<void> {
  keepBackOfficeOffline();
  return prefetchWorkingSet();
}

function startPrefetching(): () => void {
  let cancelPrefetch = schedulePrefetch(prepareForOffline);
  const repeatTimer = setInterval(() => {
    if (AppState.currentState === "active") cancelPrefetch = schedulePrefetch(prepareForOffline);
  }, PREFETCH_INTERVAL_MS);
  return () => {
    cancelPrefetch();
    clearInterval(repeatTimer);
  };
}

/** Online, keeps the device ready to go offline. Offline, watches for the server. */
export function useBackgroundSync(): void {
  const isOffline = useIsOffline();
  useEffect(() => (isOffline ? startProbing() : startPrefetching()), [isOffline]);
  useEffect(() => subscribeToOtherTabs(WRITE_TOPIC, () => void refreshQueries()), []);
}

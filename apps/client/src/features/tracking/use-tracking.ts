import type { ContainerSummary } from "@iom/core/contract/containers";
import type { Tracking } from "@iom/core/contract/tracking";
import { MINUTE_MS } from "@iom/core/dates";
import { useQuery } from "../../data/use-query";
import { useRefreshOnChange } from "../../ui/use-refresh-on-change";

const FIRST_POSITION_INTERVAL_MS = 5000;

/** The first position comes moments after the IMO number is saved. Later ones come hourly. */
function getRefreshInterval(tracking: Tracking | undefined): number {
  const awaitsPosition = tracking?.isConnected && tracking.positions.length === 0;
  return awaitsPosition ? FIRST_POSITION_INTERVAL_MS : 5 * MINUTE_MS;
}

export function useTracking({ id, vesselImo, arrivedOn }: ContainerSummary): Tracking | undefined {
  const isTracked = vesselImo !== null && arrivedOn === null;
  const { data } = useQuery(
    "getTracking",
    { id },
    { refreshInterval: isTracked ? getRefreshInterval : 0 },
  );

  // A new ETA also changes the container, which is not polled.
  useRefreshOnChange(data?.etas.length);

  return data;
}

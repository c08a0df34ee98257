import type { Coordinates } from "@iom/core/contract/maps";
import { DAY_MS, HOUR_MS } from "@iom/core/dates";
import { findSeaPort } from "@iom/server/features/tracking/sea-ports";
import type { Clock, VesselTracker } from "@iom/server/ports";
import { measureDistance, planSeaRoute } from "./sea-lanes";

const SHANGHAI = { lat: 31.23, lng: 121.49 };
const LE_HAVRE = { lat: 49.47, lng: 0.14 };
/** 12.5 knots, port calls included. */
const DEGREES_PER_DAY = 5;

interface Leg {
  start: Coordinates;
  end: Coordinates;
  length: number;
}

function listLegs(route: readonly Coordinates[]): Leg[] {
  return route.flatMap((start, index) => {
    const end = route[index + 1];
    return end ? { start, end, length: measureDistance(start, end) } : [];
  });
}

/** Undefined past the end of the last leg. */
function findPointAt(legs: readonly Leg[], distance: number): Coordinates | undefined {
  let remaining = Math.max(distance, 0);
  for (const { start, end, length } of legs) {
    if (remaining < length) {
      const fraction = remaining / length;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
    }
    remaining -= length;
  }
  return undefined;
}

function toNoonMs(date: string | null): number | null {
  return date === null ? null : Date.parse(date) + 12 * HOUR_MS;
}

/** Sails any vessel between its container's ports, from the ETD to the ETA where they are known. */
export function createSimulatedTracker(clock: Clock): VesselTracker {
  return {
    async fetchReport({ imo, portLoading, portDischarge, etd, eta }) {
      const now = clock.now();
      const destination = findSeaPort(portDischarge) ?? LE_HAVRE;
      const legs = listLegs(planSeaRoute(findSeaPort(portLoading) ?? SHANGHAI, destination));
      const length = legs.reduce((total, leg) => total + leg.length, 0);
      const durationMs = (length / DEGREES_PER_DAY) * DAY_MS;

      const arrivalMs = toNoonMs(eta) ?? (toNoonMs(etd) ?? now.getTime()) + durationMs;
      const departureMs = toNoonMs(etd) ?? arrivalMs - durationMs;
      const progress = (now.getTime() - departureMs) / (arrivalMs - departureMs);
      const { lat, lng } = findPointAt(legs, progress * length) ?? destination;
      return {
        imo,
        lat,
        lng,
        eta: new Date(arrivalMs).toISOString(),
        updatedAt: now.toISOString(),
      };
    },
  };
}

import { measureDistanceKm } from "@iom/core/geography";
import type { Routing } from "@iom/server/ports";

// Speeds along the straight line, so they allow for the detours that roads make.
const TOWN_SPEED_KMH = 16;
const OPEN_ROAD_SPEED_KMH = 55;
const TOWN_DISTANCE_KM = 8;

function estimateSeconds(distanceKm: number): number {
  const townKm = Math.min(distanceKm, TOWN_DISTANCE_KM);
  const hours = townKm / TOWN_SPEED_KMH + (distanceKm - townKm) / OPEN_ROAD_SPEED_KMH;
  return Math.round(hours * 3600);
}

export const straightLineRouting: Routing = {
  isApproximate: true,
  fetchDurations: async (points) =>
    points.map((from) => points.map((to) => estimateSeconds(measureDistanceKm(from, to)))),
};

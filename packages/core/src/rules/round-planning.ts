import type { Coordinates } from "../contract/maps";
import {
  MINUTE_MS,
  toCalendarDate,
  toClockTime,
  type CalendarDate,
  type ClockTime,
} from "../dates";
import { measureBearing } from "../geography";
import { LIMITS } from "../limits";
import { Durations, type DurationMatrix } from "./durations";

const USUAL_DEPARTURE_TIME = "08:00";
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export interface Itinerary {
  durations: DurationMatrix;
  unloadMinutes: number;
  /** The index in `durations` of the point that the van leaves at `leavesAt`. */
  origin: number;
  leavesAt: Date;
  /** Indexes in `durations`, in the order of the visits. */
  points: readonly number[];
  /** For a round under way: no stop that is still open can end before this time. */
  now?: Date;
}

/** The arrival at each of `points`, to the second: driving, plus unloading at the stops before. */
export function computeEtas(itinerary: Itinerary): Date[] {
  const { unloadMinutes, origin, leavesAt, points, now = leavesAt } = itinerary;
  const durations = new Durations(itinerary.durations);
  let departureMs = leavesAt.getTime();
  return points.map((point, index) => {
    const arrivalMs = departureMs + 1000 * durations.getLeg(points[index - 1] ?? origin, point);
    departureMs = Math.max(arrivalMs + unloadMinutes * MINUTE_MS, now.getTime());
    return new Date(Math.max(arrivalMs, now.getTime()));
  });
}

/** The usual time, or the next quarter of an hour once that has passed. */
export function suggestDepartureTime(date: CalendarDate, now: Date, timeZone: string): ClockTime {
  const next = new Date(Math.ceil(now.getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
  const time = toClockTime(next, timeZone);
  const isPastUsualTime = toCalendarDate(next, timeZone) === date && time > USUAL_DEPARTURE_TIME;
  return isPastUsualTime ? time : USUAL_DEPARTURE_TIME;
}

/** As many stores as a round holds, from one sector around the depot: the rest lie together too. */
export function selectSector<Store extends { pin: Coordinates }>(
  depot: Coordinates,
  stores: readonly Store[],
): Store[] {
  const sorted = stores
    .map((store) => ({ store, bearing: measureBearing(depot, store.pin) }))
    .sort((a, b) => a.bearing - b.bearing);
  const gaps = sorted.map(({ bearing }, index) => {
    const previous = sorted.at(index - 1)?.bearing ?? bearing;
    return bearing - previous + (index === 0 ? 2 * Math.PI : 0);
  });
  const start = gaps.indexOf(Math.max(...gaps));
  return [...sorted.slice(start), ...sorted.slice(0, start)]
    .slice(0, LIMITS.roundStopCount)
    .map(({ store }) => store);
}

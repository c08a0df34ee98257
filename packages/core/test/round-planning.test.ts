import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseCoordinates } from "../src/geography";
import { isOutsideHours } from "../src/rules/opening-hours";
import { orderStops } from "../src/rules/order-stops";
import { computeEtas, selectSector } from "../src/rules/round-planning";

const matrices = fc.integer({ min: 1, max: 11 }).chain((length) => {
  const size = { minLength: length, maxLength: length };
  return fc.array(fc.array(fc.nat(3600), size), size);
});

function measureTour(durations, tour) {
  return tour.reduce((sum, to, index) => sum + durations[tour.at(index - 1)][to], 0);
}

/** Held–Karp: exact, and exponential in the number of points. */
function findShortestDuration(durations) {
  const cache = new Map();
  function measureRemainingTour(from, visited) {
    if (visited === 2 ** durations.length - 1) return durations[from][0];
    const key = visited * durations.length + from;
    if (!cache.has(key)) {
      const totals = durations[from].map((seconds, to) =>
        visited & (1 << to) ? Infinity : seconds + measureRemainingTour(to, visited | (1 << to)),
      );
      cache.set(key, Math.min(...totals));
    }
    return cache.get(key);
  }
  return measureRemainingTour(0, 1);
}

describe("orderStops", () => {
  test("visits each stop once, as quickly as an exact solver, on one-way durations", () => {
    const property = fc.property(matrices, (durations) => {
      const tour = [0, ...orderStops(durations)];
      expect(tour.toSorted((a, b) => a - b)).toEqual([...durations.keys()]);
      expect(measureTour(durations, tour)).toBe(findShortestDuration(durations));
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  test("goes around 26 points of a circle that are listed out of order", () => {
    const steps = Array.from({ length: 26 }, (_, index) => (index * 7) % 26);
    const measureChord = (stepCount) => 1000 * Math.abs(Math.sin((Math.PI * stepCount) / 26));
    const durations = steps.map((from) => steps.map((to) => measureChord(to - from)));

    expect(measureTour(durations, [0, ...orderStops(durations)])).toBeCloseTo(26 * measureChord(1));
  });
});

test("a van that is overdue pushes back the ETAs of all its open stops", () => {
  const etas = computeEtas({
    durations: Array.from({ length: 3 }, () => [600, 600, 600]),
    unloadMinutes: 15,
    origin: 0,
    leavesAt: new Date("2027-01-08T08:00Z"),
    points: [1, 2],
    now: new Date("2027-01-08T09:00Z"),
  });
  expect(etas).toEqual([new Date("2027-01-08T09:00Z"), new Date("2027-01-08T09:10Z")]);
});

test.each([
  ["08:59", "09:00", "19:00", true],
  ["09:00", "09:00", "19:00", false],
  ["19:00", null, "19:00", true],
  ["03:00", null, null, false],
  ["23:00", "18:00", "02:00", false],
  ["12:00", "18:00", "02:00", true],
])("%s is outside %s–%s: %s", (time, opensAt, closesAt, expected) => {
  expect(isOutsideHours(time, { opensAt, closesAt })).toBe(expected);
});

test("the stores that do not fit in a round are neighbours", () => {
  const stores = Array.from({ length: 30 }, (_, index) => ({
    pin: { lat: 47, lng: 1.5 + ((index * 7) % 30) / 30 },
  }));

  const selected = selectSector({ lat: 48, lng: 2 }, stores);

  const rest = stores.filter((store) => !selected.includes(store)).map(({ pin }) => pin.lng);
  expect(selected).toHaveLength(25);
  expect(Math.max(...rest) - Math.min(...rest)).toBeCloseTo(4 / 30);
});

test.each([
  ["48.86512, 2.37764", { lat: 48.86512, lng: 2.37764 }],
  ["(47,2184, -1,5536)", { lat: 47.2184, lng: -1.5536 }],
  ["48,86", null],
  ["148.1 2.3", null],
])("coordinates typed as %s read as %o", (text, expected) => {
  expect(parseCoordinates(text)).toEqual(expected);
});

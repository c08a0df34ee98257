import {
  getDuration,
  improveTour,
  measureTour,
  type DurationMatrix,
  type Tour,
} from "./tour-search";

const DEPOT = 0;
const RESTART_COUNT = 12;
const PERTURBATIONS_PER_STOP = 3;

/** Returns an integer from 0 to `bound - 1`. */
type RandomSource = (bound: number) => number;

/** The Park–Miller generator, with a fixed seed so that a matrix always gives the same order. */
function createRandomSource(): RandomSource {
  let state = 1;
  return (bound) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

function buildNearestNeighbourTour(durations: DurationMatrix, start: number): Tour {
  const tour = [start];
  let unvisited = [...durations.keys()].filter((point) => point !== start);
  while (unvisited.length > 0) {
    const from = tour.at(-1);
    const nearest = unvisited.reduce((a, b) =>
      getDuration(durations, from, a) <= getDuration(durations, from, b) ? a : b,
    );
    tour.push(nearest);
    unvisited = unvisited.filter((point) => point !== nearest);
  }
  return tour;
}

/** A double bridge: four runs in the opposite order, which no single local move undoes. */
function perturbTour(tour: Tour, random: RandomSource): Tour {
  const [a, b, c] = Array.from({ length: 3 }, () => random(tour.length)).sort((x, y) => x - y);
  return tour.slice(c).concat(tour.slice(b, c), tour.slice(a, b), tour.slice(0, a));
}

function searchFrom(durations: DurationMatrix, start: number, random: RandomSource): Tour {
  let best = improveTour(durations, buildNearestNeighbourTour(durations, start));
  for (let count = 0; count < PERTURBATIONS_PER_STOP * durations.length; count++) {
    const tour = improveTour(durations, perturbTour(perturbTour(best, random), random));
    if (measureTour(durations, tour) <= measureTour(durations, best)) best = tour;
  }
  return best;
}

/**
 * The indexes of the stops in the quickest order found, leaving from index 0 and returning to it.
 * It is a heuristic: `docs/deliveries.md` says how it compares with an exact solver.
 */
export function orderStops(seconds: DurationMatrix): number[] {
  // With fractions, a rounding error could pass for a saving, and the search would never end.
  const durations = seconds.map((row) => row.map((value) => Math.round(value)));
  const random = createRandomSource();
  const best = Array.from({ length: RESTART_COUNT }, (_, index) =>
    searchFrom(durations, index === 0 ? DEPOT : random(durations.length), random),
  ).reduce((a, b) => (measureTour(durations, a) <= measureTour(durations, b) ? a : b));

  const depotIndex = best.indexOf(DEPOT);
  return [...best.slice(depotIndex + 1), ...best.slice(0, depotIndex)];
}

import { Durations, type DurationMatrix } from "./durations";
import { improveTour, rotateTour, type Tour } from "./tour-search";

const DEPOT = 0;
const RESTART_COUNT = 4;
const PERTURBATIONS_PER_POINT = 13;

/** Going on from a slightly longer tour is what leads the search out of a local minimum. */
const TOLERATED_RATIO = 1.05;

/** Returns an integer from 0 to `bound - 1`. */
type RandomSource = (bound: number) => number;

interface MeasuredTour {
  tour: Tour;
  seconds: number;
}

/** The Park–Miller generator, with a fixed seed so that a matrix always gives the same order. */
function createRandomSource(): RandomSource {
  let state = 1;
  return (bound) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

function buildNearestNeighbourTour(durations: Durations, start: number): Tour {
  const tour = [start];
  const unvisited = new Set(Array(durations.pointCount).keys());
  unvisited.delete(start);
  while (unvisited.size > 0) {
    const from = tour.at(-1);
    const nearest = [...unvisited].reduce((a, b) =>
      durations.getLeg(from, a) <= durations.getLeg(from, b) ? a : b,
    );
    tour.push(nearest);
    unvisited.delete(nearest);
  }
  return tour;
}

/** A double bridge (four runs in the opposite order, which no one move undoes), then local search. */
function perturbTour(durations: Durations, tour: Tour, random: RandomSource): Tour {
  const cuts = [0, random(tour.length), random(tour.length), random(tour.length)];
  const [, a, b, c] = cuts.sort((x, y) => x - y);
  const bridged = tour.slice(c).concat(tour.slice(b, c), tour.slice(a, b), tour.slice(0, a));
  const runEnds = cuts.map((cut) => tour.at(cut - 1) ?? DEPOT);
  return improveTour(durations, bridged, runEnds);
}

function searchFrom(durations: Durations, start: number, random: RandomSource): MeasuredTour {
  const initial = buildNearestNeighbourTour(durations, start);
  let current = improveTour(durations, initial, initial);
  let best = { tour: current, seconds: durations.measureTour(current) };
  for (let count = 0; count < PERTURBATIONS_PER_POINT * durations.pointCount; count++) {
    const tour = perturbTour(durations, current, random);
    const seconds = durations.measureTour(tour);
    if (seconds <= best.seconds * TOLERATED_RATIO) current = tour;
    if (seconds < best.seconds) best = { tour, seconds };
  }
  return best;
}

/**
 * The indexes of the stops in the quickest order found, leaving from index 0 and returning to it.
 * It is a heuristic: `docs/performance.md` says how it compares with an exact solver.
 */
export function orderStops(matrix: DurationMatrix): number[] {
  const durations = new Durations(matrix);
  const random = createRandomSource();
  const best = Array.from({ length: RESTART_COUNT }, (_, index) =>
    searchFrom(durations, index === 0 ? DEPOT : random(durations.pointCount), random),
  ).reduce((a, b) => (a.seconds <= b.seconds ? a : b));
  return rotateTour(best.tour, DEPOT).slice(1);
}

// Local search on a closed tour. No move assumes that a leg takes as long in both directions.
import type { Durations } from "./durations";

/** Every point once. The last one leads back to the first. */
export type Tour = number[];

/** The points at which a move began new legs, or null when no move shortens the tour. */
type MoveResult = (number | undefined)[] | null;

export function rotateTour(tour: Tour, firstPoint: number): Tour {
  const index = tour.indexOf(firstPoint);
  return tour.slice(index).concat(tour.slice(0, index));
}

function getNextPoint(tour: Tour, index: number): number | undefined {
  return tour[index + 1 < tour.length ? index + 1 : 0];
}

/** 2-opt: reverses the points from index 1 to some `end`, in place. */
function tryReversal(durations: Durations, tour: Tour): MoveResult {
  let saving = durations.getLeg(tour[0], tour[1]);
  for (let end = 2; end < tour.length; end++) {
    saving +=
      durations.getLeg(tour[end - 1], tour[end]) - durations.getLeg(tour[end], tour[end - 1]);
    const next = getNextPoint(tour, end);
    const added = durations.getLeg(tour[0], tour[end]) + durations.getLeg(tour[1], next);
    if (added < saving + durations.getLeg(tour[end], next)) {
      tour.splice(1, end, ...tour.slice(1, end + 1).reverse());
      return [tour[0], tour[1], tour[end]];
    }
  }
  return null;
}

/** Or-opt, for runs of any length: moves the points from some `start` to some `end` to index 1. */
function tryRelocation(durations: Durations, tour: Tour): MoveResult {
  const firstLeg = durations.getLeg(tour[0], tour[1]);
  for (let start = 2; start < tour.length; start++) {
    // An improving move has a rotation in which the first new leg is shorter (Lin and Kernighan).
    const firstSaving = firstLeg - durations.getLeg(tour[0], tour[start]);
    if (firstSaving <= 0) continue;
    const previous = tour[start - 1];
    const saving = firstSaving + durations.getLeg(previous, tour[start]);

    for (let end = start; end < tour.length; end++) {
      const last = tour[end];
      const next = getNextPoint(tour, end);
      const secondSaving = saving - durations.getLeg(previous, next);
      if (secondSaving <= 0) continue;
      if (durations.getLeg(last, tour[1]) < secondSaving + durations.getLeg(last, next)) {
        tour.splice(1, 0, ...tour.splice(start, end - start + 1));
        return [tour[0], previous, last];
      }
    }
  }
  return null;
}

/** Tries to replace the leg that leaves each of `points`, then each leg that a move adds. */
export function improveTour(durations: Durations, start: Tour, points: readonly number[]): Tour {
  let tour = start;
  // Iterating a set also visits what is added meanwhile, which makes it a queue without repeats.
  const queue = new Set(points);
  for (const point of queue) {
    queue.delete(point);
    tour = rotateTour(tour, point);
    const changedPoints = tryRelocation(durations, tour) ?? tryReversal(durations, tour);
    changedPoints?.forEach((changed) => queue.add(changed ?? point));
  }
  return tour;
}

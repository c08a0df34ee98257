// Local search on a closed tour. No move assumes that a leg takes as long in both directions.

/** `[from][to]`, in whole seconds. */
export type DurationMatrix = readonly (readonly number[])[];

/** Every index of the matrix once. The last one leads back to the first. */
export type Tour = number[];

export function getDuration(durations: DurationMatrix, from = 0, to = 0): number {
  return durations[from]?.[to] ?? Infinity;
}

export function measureTour(durations: DurationMatrix, tour: Tour): number {
  return tour.reduce((sum, to, index) => sum + getDuration(durations, tour.at(index - 1), to), 0);
}

/** 2-opt: reverses the points from index 1 to some `end`. Returns whether that shortened `tour`. */
function tryReversal(durations: DurationMatrix, tour: Tour): boolean {
  let saving = getDuration(durations, tour[0], tour[1]);
  for (let end = 2; end < tour.length; end++) {
    saving +=
      getDuration(durations, tour[end - 1], tour[end]) -
      getDuration(durations, tour[end], tour[end - 1]);
    const next = tour[(end + 1) % tour.length];
    const added =
      getDuration(durations, tour[0], tour[end]) + getDuration(durations, tour[1], next);
    if (added < saving + getDuration(durations, tour[end], next)) {
      tour.splice(1, end, ...tour.slice(1, end + 1).reverse());
      return true;
    }
  }
  return false;
}

/**
 * Or-opt, for runs of any length: moves the points from some `start` to some `end` to index 1.
 * Returns whether that shortened `tour`.
 */
function tryRelocation(durations: DurationMatrix, tour: Tour): boolean {
  const firstLeg = getDuration(durations, tour[0], tour[1]);
  for (let start = 2; start < tour.length; start++) {
    // An improving move has a rotation in which each partial saving is positive (Lin–Kernighan).
    const firstSaving = firstLeg - getDuration(durations, tour[0], tour[start]);
    if (firstSaving <= 0) continue;
    const saving = firstSaving + getDuration(durations, tour[start - 1], tour[start]);

    for (let end = start; end < tour.length; end++) {
      const next = tour[(end + 1) % tour.length];
      const added =
        getDuration(durations, tour[end], tour[1]) + getDuration(durations, tour[start - 1], next);
      if (added < saving + getDuration(durations, tour[end], next)) {
        tour.splice(1, 0, ...tour.splice(start, end - start + 1));
        return true;
      }
    }
  }
  return false;
}

/** Shortens `tour` in place until no move helps. Rotating it makes each leg the first in turn. */
export function improveTour(durations: DurationMatrix, tour: Tour): Tour {
  let failureCount = 0;
  while (failureCount < tour.length) {
    const isImproved = tryReversal(durations, tour) || tryRelocation(durations, tour);
    failureCount = isImproved ? 0 : failureCount + 1;
    if (!isImproved) tour.push(tour.shift() ?? 0);
  }
  return tour;
}

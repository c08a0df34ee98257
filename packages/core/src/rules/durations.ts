/** Driving seconds, as `[from][to]`. */
export type DurationMatrix = readonly (readonly number[])[];

/** A matrix in whole seconds, so that sums are exact, and in one array, so that look-ups are fast. */
export class Durations {
  readonly pointCount: number;
  private readonly seconds: Int32Array;

  constructor(matrix: DurationMatrix) {
    this.pointCount = matrix.length;
    this.seconds = Int32Array.from(matrix.flat(), Math.round);
  }

  getLeg(from = 0, to = 0): number {
    return this.seconds[from * this.pointCount + to] ?? 0;
  }

  /** Through `points` in order, and back to the first. */
  measureTour(points: readonly number[]): number {
    return points.reduce((sum, to, index) => sum + this.getLeg(points.at(index - 1), to), 0);
  }
}

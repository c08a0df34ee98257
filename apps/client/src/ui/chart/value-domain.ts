import type { Bar } from "./bar-chart-props";

function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** From the lowest stack of negative values to the highest of positive ones, zero included. */
export function computeValueDomain(bars: readonly Bar[]): [minimum: number, maximum: number] {
  const negativeSums = bars.map(({ values }) => sumValues(values.filter((value) => value < 0)));
  const positiveSums = bars.map(({ values }) => sumValues(values.filter((value) => value > 0)));
  const minimum = Math.min(0, ...negativeSums);
  const maximum = Math.max(0, ...positiveSums);
  return minimum === maximum ? [0, 1] : [minimum, maximum];
}

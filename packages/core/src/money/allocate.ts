import { roundDecimal, sumDecimals, toDecimal, type Decimal } from "./decimal";

/** Weights are compared as integers at this many decimals. */
const WEIGHT_SCALE = 12;

function toScaledInteger(value: Decimal, scale: number): bigint {
  return BigInt(value.times(`1e${scale}`).toFixed(0));
}

/**
 * Splits `total` in proportion to `weights` into shares of `scale` decimals that add up to it:
 * by largest remainder, with ties to the earlier weight.
 */
export function allocate(total: Decimal, weights: readonly Decimal[], scale: number): Decimal[] {
  const integerWeights = weights.map((weight) => toScaledInteger(weight, WEIGHT_SCALE));
  const weightSum = integerWeights.reduce((sum, weight) => sum + weight, 0n);
  if (weightSum === 0n || integerWeights.some((weight) => weight < 0n)) {
    throw new RangeError(`weights must be non-negative with a positive sum: [${weights.join()}]`);
  }

  const totalUnits = toScaledInteger(total.abs(), scale);
  const shares = integerWeights.map((weight, index) => ({
    index,
    units: (totalUnits * weight) / weightSum,
    remainder: (totalUnits * weight) % weightSum,
  }));

  const leftoverUnits = shares.reduce((left, share) => left - share.units, totalUnits);
  const byRemainder = [...shares].sort(
    (a, b) => Number(b.remainder - a.remainder) || a.index - b.index,
  );
  for (const share of byRemainder.slice(0, Number(leftoverUnits))) share.units += 1n;

  const sign = total.lt(0) ? -1n : 1n;
  return shares.map((share) => toDecimal(`${sign * share.units}e-${scale}`));
}

/** `allocate` for weights that have keys. Ties go to the earlier key. */
export function allocateByKey<Key>(
  total: Decimal,
  weights: ReadonlyMap<Key, Decimal>,
  scale: number,
): Map<Key, Decimal> {
  const keys = [...weights.keys()];
  const shares = allocate(total, [...weights.values()], scale);
  return new Map(shares.map((share, index) => [keys[index] as Key, share]));
}

export function canAllocate(weights: ReadonlyMap<unknown, Decimal>): boolean {
  return sumDecimals([...weights.values()]).gt(0);
}

/** Rounds `values` to `scale` decimals, by largest remainder, so that they add up to their rounded sum. */
export function roundParts<Key>(
  values: ReadonlyMap<Key, Decimal>,
  scale: number,
): Map<Key, Decimal> {
  const unit = toDecimal(`1e-${scale}`);
  const parts = [...values].map(([key, value]) => {
    const nearest = roundDecimal(value, scale);
    const floor = nearest.gt(value) ? nearest.minus(unit) : nearest;
    return { key, rounded: floor, remainder: value.minus(floor) };
  });

  const total = roundDecimal(sumDecimals([...values.values()]), scale);
  const leftover = total.minus(sumDecimals(parts.map((part) => part.rounded)));
  const byRemainder = [...parts].sort((a, b) => b.remainder.cmp(a.remainder));
  for (const part of byRemainder.slice(0, leftover.div(unit).toNumber())) {
    part.rounded = part.rounded.plus(unit);
  }
  return new Map(parts.map((part) => [part.key, part.rounded]));
}

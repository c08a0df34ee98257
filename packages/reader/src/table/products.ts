import type { DecimalString } from "@iom/core/money/decimal";
import { countDecimals } from "../text/numbers";
import type { Figure } from "./figures";

/** The readings of three figures for which first × second × factor = result. */
export interface Product {
  first: DecimalString;
  second: DecimalString;
  result: DecimalString;
}

/** How many units a price can be quoted for. */
export const PRICE_BASES = [1, 100, 1000, 12];
/** Keeps a small whole number from passing as the rounded product of anything. */
const MAX_RELATIVE_ERROR = 0.005;

/**
 * Tries each reading of the figures, allowing for the rounding of the result. This search runs on
 * floats for speed; it selects printed values and never produces one.
 */
export function findProduct(
  firstFigure: Figure | undefined,
  secondFigure: Figure | undefined,
  resultFigure: Figure | undefined,
  factor = 1,
): Product | undefined {
  if (!firstFigure || !secondFigure || !resultFigure) return undefined;
  for (const result of resultFigure.approximations) {
    for (const first of firstFigure.approximations) {
      for (const second of secondFigure.approximations) {
        const error = Math.abs(first * second * factor - result);
        if (error >= MAX_RELATIVE_ERROR * result) continue;

        const printedResult = getValue(resultFigure, result);
        if (error > 0.51 * 10 ** -countDecimals(printedResult)) continue;
        return {
          first: getValue(firstFigure, first),
          second: getValue(secondFigure, second),
          result: printedResult,
        };
      }
    }
  }
  return undefined;
}

function getValue({ value, values, approximations }: Figure, approximation: number): DecimalString {
  return values[approximations.indexOf(approximation)] ?? value;
}

/** What can scale quantity × price: a price base, or a discount among `percentages`. */
export function listPriceFactors(percentages: readonly Figure[]): number[] {
  const discountFactors = percentages
    .map((figure) => 1 - Number(figure.value) / 100)
    .filter((factor) => factor > 0 && factor < 1);
  return [...PRICE_BASES.map((base) => 1 / base), ...discountFactors];
}

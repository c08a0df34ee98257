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
  for (const result of resultFigure.values) {
    for (const first of firstFigure.values) {
      for (const second of secondFigure.values) {
        if (roundsTo(Number(first) * Number(second) * factor, result)) {
          return { first, second, result };
        }
      }
    }
  }
  return undefined;
}

function roundsTo(computed: number, printed: DecimalString): boolean {
  const error = Math.abs(computed - Number(printed));
  return error < 0.005 * computed && error <= 0.51 * 10 ** -countDecimals(printed);
}

/** What can scale quantity × price: a price base, or a discount among `percentages`. */
export function listPriceFactors(percentages: readonly Figure[]): number[] {
  const discountFactors = percentages
    .map((figure) => 1 - Number(figure.value) / 100)
    .filter((factor) => factor > 0 && factor < 1);
  return [...PRICE_BASES.map((base) => 1 / base), ...discountFactors];
}

import { getMinorUnitDigits, type Currency } from "./currency";
import { roundDecimal, toDecimal, type Decimal, type DecimalSource } from "./decimal";

const MIN_SIGNIFICANT_DIGITS = 2;

/** For display in a list: whole minor units, or more digits where those would say too little. */
export function roundUnitCost(unitCost: DecimalSource, currency: Currency): Decimal {
  const leadingDigitExponent = toDecimal(unitCost).e;
  const significantScale = MIN_SIGNIFICANT_DIGITS - 1 - leadingDigitExponent;
  return roundDecimal(unitCost, Math.max(getMinorUnitDigits(currency), significantScale));
}

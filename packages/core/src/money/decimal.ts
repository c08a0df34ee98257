import Big from "big.js";

/** An exact decimal. Amounts never pass through a JavaScript number. */
export type Decimal = Big;

/** A decimal as JSON and PostgreSQL carry it: "1234.5". */
export type DecimalString = string;

/** Use `number` for integers only. */
export type DecimalSource = Decimal | DecimalString | number;

export const UNIT_PRICE_SCALE = 6;

const ExactDecimal = Big();
ExactDecimal.DP = 24;
ExactDecimal.RM = Big.roundHalfUp;
// Keeps toString and toJSON out of exponent notation.
ExactDecimal.NE = -100;
ExactDecimal.PE = 100;

/** A constructor of its own, since big.js reads a division's scale from the constructor. */
const Quotient = Big();
Quotient.RM = ExactDecimal.RM;

export function toDecimal(value: DecimalSource): Decimal {
  return new ExactDecimal(value);
}

export const ZERO = toDecimal(0);

const ONE_PERCENT = toDecimal("0.01");

/** The only rounding rule: halves round away from zero. */
export function roundDecimal(value: DecimalSource, scale: number): Decimal {
  return toDecimal(value).round(scale);
}

/** `roundDecimal` of a quotient, without computing the digits that it would drop. */
export function divideRounded(dividend: Decimal, divisor: DecimalSource, scale: number): Decimal {
  Quotient.DP = scale;
  return toDecimal(new Quotient(dividend).div(divisor));
}

export function sumDecimals(values: readonly DecimalSource[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), ZERO);
}

export function applyPercent(value: DecimalSource, percent: DecimalSource): Decimal {
  return toDecimal(value).times(percent).times(ONE_PERCENT);
}

/** Null stands for unknown, and a sum with an unknown term is unknown. */
export function sumIfKnown(values: readonly (DecimalSource | null)[]): Decimal | null {
  return values.every((value) => value !== null) ? sumDecimals(values) : null;
}

/** Leaves out the unknown terms. */
export function sumKnown(values: readonly (DecimalSource | null)[]): Decimal {
  return sumDecimals(values.filter((value) => value !== null));
}

export function toNullableDecimal(value: DecimalSource | null): Decimal | null {
  return value === null ? null : toDecimal(value);
}

/** Unknown equals only unknown. */
export function isSameDecimal(a: DecimalSource | null, b: DecimalSource | null): boolean {
  return a === null || b === null ? a === b : toDecimal(a).eq(b);
}

export function minDecimal(a: Decimal, b: Decimal): Decimal {
  return a.lte(b) ? a : b;
}

export function maxDecimal(a: Decimal, b: Decimal): Decimal {
  return a.gte(b) ? a : b;
}

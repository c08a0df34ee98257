import { createFieldError } from "../errors";
import { roundDecimal, type Decimal, type DecimalSource, type DecimalString } from "./decimal";

/** ISO 4217 minor-unit digits of the supported currencies. */
const MINOR_UNIT_DIGITS = {
  AED: 2,
  AUD: 2,
  BDT: 2,
  BRL: 2,
  CAD: 2,
  CHF: 2,
  CNY: 2,
  CZK: 2,
  DKK: 2,
  DZD: 2,
  EGP: 2,
  EUR: 2,
  GBP: 2,
  HKD: 2,
  HUF: 2,
  IDR: 2,
  ILS: 2,
  INR: 2,
  JPY: 0,
  KRW: 0,
  LKR: 2,
  MAD: 2,
  MXN: 2,
  MYR: 2,
  NOK: 2,
  NZD: 2,
  PHP: 2,
  PKR: 2,
  PLN: 2,
  RON: 2,
  SAR: 2,
  SEK: 2,
  SGD: 2,
  THB: 2,
  TND: 3,
  TRY: 2,
  TWD: 2,
  USD: 2,
  VND: 0,
  XAF: 0,
  XOF: 0,
  XPF: 0,
  ZAR: 2,
} as const;

export type Currency = keyof typeof MINOR_UNIT_DIGITS;

export const CURRENCIES = Object.keys(MINOR_UNIT_DIGITS) as Currency[];

export function isCurrency(code: string): code is Currency {
  return Object.hasOwn(MINOR_UNIT_DIGITS, code);
}

export function getMinorUnitDigits(currency: Currency): number {
  return MINOR_UNIT_DIGITS[currency];
}

export function roundMoney(value: DecimalSource, currency: Currency): Decimal {
  return roundDecimal(value, getMinorUnitDigits(currency));
}

/** Rounds to the minor unit and keeps trailing zeros: "1000.00". */
export function toMoneyString(value: DecimalSource, currency: Currency): DecimalString {
  return roundMoney(value, currency).toFixed(getMinorUnitDigits(currency));
}

/** Refuses 10.005 EUR or 10.5 JPY at the input field `path`, instead of rounding it silently. */
export function assertWholeMinorUnits(
  amount: DecimalString,
  currency: Currency,
  path: string,
): void {
  if (!roundMoney(amount, currency).eq(amount)) {
    throw createFieldError(path, "too_many_decimals", { maximum: getMinorUnitDigits(currency) });
  }
}

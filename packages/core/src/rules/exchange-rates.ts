import { countDaysBetween, type CalendarDate } from "../dates";
import {
  sumDecimals,
  toDecimal,
  type Decimal,
  type DecimalSource,
  type DecimalString,
} from "../money/decimal";

const STALE_AFTER_DAYS = 7;

/** Decimals kept in a typed or reference rate. The dong needs ten for six significant digits. */
export const RATE_SCALE = 10;

/** In order of precedence among the rates of one date, lowest first. */
export const RATE_SOURCES = ["bundled", "ecb", "bank", "typed"] as const;

export function isRateStale(dates: {
  rateDate: CalendarDate;
  requestedDate: CalendarDate;
  lastUpdateDate: CalendarDate;
}): boolean {
  const ageDays = countDaysBetween(dates.rateDate, dates.requestedDate);
  return dates.rateDate < dates.lastUpdateDate || ageDays > STALE_AFTER_DAYS;
}

/** More than 10% from the reference rate: probably mistyped, or the other way round. */
export function isRateUnusual(rate: DecimalSource, referenceRate: DecimalSource): boolean {
  return toDecimal(rate).div(referenceRate).minus(1).abs().gt("0.1");
}

/** Both amounts of a refund are negative. */
export interface SettledPayment {
  amount: DecimalString;
  /** Base currency paid, without fees. */
  baseAmount: DecimalString;
}

export interface ImportRate {
  /** Null when a reference rate is needed and missing. */
  rate: Decimal | null;
  isEstimated: boolean;
}

/** What was paid counts at the bank's rates, and the rest of `amountOwed` at `referenceRate`. */
export function computeImportRate(
  amountOwed: Decimal,
  payments: readonly SettledPayment[],
  referenceRate: Decimal | null,
): ImportRate {
  const paid = sumDecimals(payments.map((payment) => payment.amount));
  if (paid.lte(0)) return { rate: referenceRate, isEstimated: true };

  const basePaid = sumDecimals(payments.map((payment) => payment.baseAmount));
  const unpaid = amountOwed.minus(paid);
  // An overpayment is owed back by the supplier, so it does not raise the cost.
  if (unpaid.lte(0)) return { rate: basePaid.div(paid), isEstimated: false };

  const rate = referenceRate && basePaid.plus(unpaid.times(referenceRate)).div(amountOwed);
  return { rate, isEstimated: true };
}

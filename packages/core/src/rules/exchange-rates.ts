import { countDaysBetween, type CalendarDate } from "../dates";
import { sumDecimals, type Decimal, type DecimalString } from "../money/decimal";

const STALE_AFTER_DAYS = 7;

/** Decimals kept in a typed or reference rate. The dong needs ten for six significant digits. */
export const RATE_SCALE = 10;

export function isRateStale(dates: {
  rateDate: CalendarDate;
  requestedDate: CalendarDate;
  lastUpdateDate: CalendarDate;
}): boolean {
  const ageDays = countDaysBetween(dates.rateDate, dates.requestedDate);
  return dates.rateDate < dates.lastUpdateDate || ageDays > STALE_AFTER_DAYS;
}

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
  if (paid.eq(0)) return { rate: referenceRate, isEstimated: true };

  const basePaid = sumDecimals(payments.map((payment) => payment.baseAmount));
  const unpaid = amountOwed.minus(paid);
  // An overpayment is owed back by the supplier, so it does not raise the cost.
  if (unpaid.lte(0)) return { rate: basePaid.div(paid), isEstimated: false };

  const rate = referenceRate && basePaid.plus(unpaid.times(referenceRate)).div(amountOwed);
  return { rate, isEstimated: true };
}

import { toMoneyString, type Currency } from "../money/currency";
import { sumDecimals, toDecimal, type DecimalString } from "../money/decimal";

export const PAYMENT_STATUSES = ["unpaid", "part_paid", "paid", "credited", "refund_due"] as const;

export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const AGE_BANDS = ["notDue", "upTo30", "upTo60", "upTo90", "over90"] as const;

/** The days past the due date at which each band after the first begins. */
export const AGE_BAND_START_DAYS = [1, 31, 61, 91];

export function getPaymentStatus(
  invoice: Record<"balance" | "paidTotal" | "creditedTotal", DecimalString>,
): PaymentStatus {
  const balance = toDecimal(invoice.balance);
  const hasPayment = toDecimal(invoice.paidTotal).gt(0);
  if (balance.lt(0)) return "refund_due";
  if (balance.gt(0)) return hasPayment ? "part_paid" : "unpaid";
  return !hasPayment && toDecimal(invoice.creditedTotal).gt(0) ? "credited" : "paid";
}

/** True when `amount` is between zero and `balance`, whichever its sign. */
export function fitsBalance(amount: DecimalString, balance: DecimalString): boolean {
  const share = toDecimal(amount);
  return share.times(balance).gte(0) && share.abs().lte(toDecimal(balance).abs());
}

/** True when `amount` pays more than a `balance` that the store owes. */
export function isOverpayment(amount: DecimalString, balance: DecimalString): boolean {
  return toDecimal(balance).gt(0) && toDecimal(amount).gt(balance);
}

/**
 * Shares `amount` over `balances`, earliest first. Negative balances are used up as well, because a
 * store deducts what it is owed from what it pays. Any excess stays unshared.
 */
export function spreadPayment(
  amount: DecimalString,
  balances: readonly DecimalString[],
  currency: Currency,
): DecimalString[] {
  const dues = balances.map(toDecimal);
  let available = toDecimal(amount).minus(sumDecimals(dues.filter((due) => due.lt(0))));

  return dues.map((due) => {
    const share = due.lt(available) ? due : available;
    if (share.gt(0)) available = available.minus(share);
    return toMoneyString(share, currency);
  });
}

/** Like `spreadPayment`, with the excess on the last balance that is owed. */
export function spreadWholePayment(
  amount: DecimalString,
  balances: readonly DecimalString[],
  currency: Currency,
): DecimalString[] {
  const shares = spreadPayment(amount, balances, currency);
  const excess = toDecimal(amount).minus(sumDecimals(shares));
  const lastIndex = balances.findLastIndex((balance) => toDecimal(balance).gt(0));
  return shares.map((share, index) =>
    index === lastIndex ? toMoneyString(excess.plus(share), currency) : share,
  );
}

import type { TFunction } from "i18next";
import type { PaymentTerm } from "../rules/payment-terms";

/** `parsePaymentTerm` reads the result, so that an export can be imported. */
export function describePaymentTerm(term: PaymentTerm, t: TFunction): string {
  const { paymentTermDays: count, isEndOfMonthTerm, daysAfterMonthEnd } = term;
  const days = t("stores.days", { count });
  if (!isEndOfMonthTerm) return count === 0 ? t("stores.onReceipt") : days;

  const monthEnd = count === 0 ? t("stores.endOfMonth") : t("stores.daysEndOfMonth", { days });
  return daysAfterMonthEnd
    ? `${monthEnd} + ${t("stores.days", { count: daysAfterMonthEnd })}`
    : monthEnd;
}

import { addDays, getMonthStart, type CalendarDate } from "../dates";

/** "30 jours fin de mois le 10" is 30 days, then the end of that month, then 10 days. */
export interface PaymentTerm {
  paymentTermDays: number;
  isEndOfMonthTerm: boolean;
  /** Counts only in an end-of-month term. */
  daysAfterMonthEnd: number | null;
}

export function computeDueDate(issuedOn: CalendarDate, term: PaymentTerm): CalendarDate {
  const date = addDays(issuedOn, term.paymentTermDays);
  if (!term.isEndOfMonthTerm) return date;
  const monthEnd = addDays(getMonthStart(date, 1), -1);
  return addDays(monthEnd, term.daysAfterMonthEnd ?? 0);
}

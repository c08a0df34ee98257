import type { PaybackCollection } from "../contract/paybacks";
import type { CalendarDate } from "../dates";
import { roundMoney, toMoneyString, type Currency } from "../money/currency";
import { maxDecimal, toDecimal, ZERO, type DecimalString } from "../money/decimal";

export interface DailyCollection {
  date: CalendarDate;
  /** Unrounded. Negative when refunds exceed payments. */
  amount: DecimalString;
}

/** A container is paid back on the day since which `collections`, in date order, cover its cost. */
export function computeCollection(
  cost: DecimalString | null,
  collections: readonly DailyCollection[],
  currency: Currency,
): PaybackCollection {
  let runningTotal = ZERO;
  let paidBackOn: CalendarDate | null = null;
  for (const { date, amount } of collections) {
    runningTotal = runningTotal.plus(amount);
    const isCovered = cost !== null && roundMoney(runningTotal, currency).gte(cost);
    paidBackOn = isCovered ? (paidBackOn ?? date) : null;
  }

  const collected = toMoneyString(runningTotal, currency);
  const uncoveredCost = cost === null ? null : maxDecimal(toDecimal(cost).minus(collected), ZERO);
  return {
    collected,
    uncoveredCost: uncoveredCost && toMoneyString(uncoveredCost, currency),
    paidBackOn,
  };
}

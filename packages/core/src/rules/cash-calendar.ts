import type { CashItem, CashWeek } from "../contract/cash-calendar";
import { addDays, countDaysBetween, getWeekStart, type CalendarDate } from "../dates";
import { toMoneyString, type Currency } from "../money/currency";
import {
  minDecimal,
  sumDecimals,
  toDecimal,
  type DecimalSource,
  type DecimalString,
} from "../money/decimal";

export const WEEK_COUNT = 13;
const DAYS_PER_WEEK = 7;

/** Only a bank match marks a bill as paid, so one that fell due longer ago is taken to be. */
export const UNPAID_BILL_DAYS = 30;

/** These notes date an item without making a guess of it. */
const FACTUAL_NOTES: readonly CashItem["notes"][number][] = ["eta", "dueNow"];

export type Period = Pick<CashWeek, "startsOn" | "endsOn">;

/** An item before it is converted, and moved up to today if its date is past. */
export interface CashFlow
  extends
    Pick<CashItem, "key" | "kind" | "date" | "amount" | "currency">,
    Partial<Pick<CashItem, "label" | "party" | "record" | "notes" | "omission">> {
  /** A bill's own rate, which wins over the reference rate. */
  ownRate?: DecimalString | null;
}

export interface Valuation {
  today: CalendarDate;
  baseCurrency: Currency;
  findReferenceRate: (currency: Currency) => DecimalString | null;
}

/** Weeks end on Sunday, and the first starts today. */
export function listPeriods(today: CalendarDate): Period[] {
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const monday = addDays(getWeekStart(today), index * DAYS_PER_WEEK);
    return { startsOn: index === 0 ? today : monday, endsOn: addDays(monday, DAYS_PER_WEEK - 1) };
  });
}

/** The first week bears the share of the days that it has left. */
export function listOutgoings(
  periods: readonly Period[],
  weeklyAmount: DecimalString | null,
  currency: Currency,
): CashFlow[] {
  if (weeklyAmount === null) return [];
  return periods.map(({ startsOn, endsOn }) => {
    const dayCount = countDaysBetween(startsOn, endsOn) + 1;
    const share = toDecimal(weeklyAmount).times(dayCount).div(DAYS_PER_WEEK);
    const amount = toMoneyString(share.neg(), currency);
    return {
      key: "outgoings",
      kind: "outgoings",
      date: endsOn,
      amount,
      currency,
      notes: ["typed"],
    };
  });
}

function findOmission(flow: CashFlow, rate: DecimalString | null): CashItem["omission"] {
  if (flow.omission) return flow.omission;
  if (flow.date === null) return "noDate";
  return rate === null ? "noRate" : null;
}

export function toCashItem(flow: CashFlow, valuation: Valuation): CashItem {
  const { today, baseCurrency, findReferenceRate } = valuation;
  const { amount, currency } = flow;
  const fixedRate = currency === baseCurrency ? "1" : flow.ownRate;
  const rate = fixedRate ?? findReferenceRate(currency);
  const isDue = flow.date !== null && flow.date < today;

  const notes = [...(flow.notes ?? [])];
  if (isDue) notes.push("dueNow");
  if (rate && !fixedRate) notes.push("referenceRate");
  return {
    label: null,
    party: null,
    record: null,
    ...flow,
    date: isDue ? today : flow.date,
    baseAmount: amount && rate && toMoneyString(toDecimal(amount).times(rate), baseCurrency),
    notes,
    isEstimated: notes.some((note) => !FACTUAL_NOTES.includes(note)),
    omission: findOmission(flow, rate),
  };
}

type CountedItem = CashItem & { date: CalendarDate; baseAmount: DecimalString };

export function isCounted(item: CashItem): item is CountedItem {
  return item.omission === null;
}

export function buildWeeks(
  items: readonly CashItem[],
  openingBalance: DecimalSource,
  { today, baseCurrency }: Valuation,
): CashWeek[] {
  const countedItems = items.filter(isCounted).sort((a, b) => countDaysBetween(b.date, a.date));
  let balance = toDecimal(openingBalance);

  const weeks = listPeriods(today).map(({ startsOn, endsOn }) => {
    const weekItems = countedItems.filter(({ date }) => date >= startsOn && date <= endsOn);
    const amounts = weekItems.map((item) => toDecimal(item.baseAmount));
    const moneyIn = sumDecimals(amounts.filter((amount) => amount.gt(0)));
    const moneyOut = sumDecimals(amounts.filter((amount) => amount.lt(0))).abs();
    balance = balance.plus(moneyIn).minus(moneyOut);
    return {
      startsOn,
      endsOn,
      moneyIn: toMoneyString(moneyIn, baseCurrency),
      moneyOut: toMoneyString(moneyOut, baseCurrency),
      closingBalance: toMoneyString(balance, baseCurrency),
      items: weekItems,
    };
  });

  const lowestBalance = weeks.map((week) => toDecimal(week.closingBalance)).reduce(minDecimal);
  const lowestWeek = weeks.find((week) => lowestBalance.eq(week.closingBalance));
  return weeks.map((week) => ({ ...week, isLowest: week === lowestWeek }));
}

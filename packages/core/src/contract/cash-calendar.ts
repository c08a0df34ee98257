import { z } from "zod";
import { LIMITS } from "../limits";
import { COST_TYPES } from "../rules/cost-sharing";
import { defineEndpoints } from "./endpoint";
import {
  CalendarDateInput,
  CurrencyCode,
  DateText,
  DecimalText,
  Id,
  NoInput,
  NonNegativeAmount,
  optional,
  Saved,
  SignedAmount,
} from "./fields";

export const CASH_CALENDAR_RIGHTS = ["cash", "purchasePrices", "costs"] as const;

/** Each is used only where no past container gives it. */
export const COSTS_PER_M3 = ["freightPerM3", "customsPerM3", "feesPerM3"] as const;
export type CostPerM3 = (typeof COSTS_PER_M3)[number];

/** Amounts are in base currency. */
export const CashAssumptions = z.object({
  weeklyOutgoings: optional(NonNegativeAmount),
  /** How long before the arrival a supplier's balance is paid. */
  balanceAdvanceDays: optional(z.int().min(0).max(LIMITS.forecastDays)),
  freightPerM3: optional(NonNegativeAmount),
  customsPerM3: optional(NonNegativeAmount),
  feesPerM3: optional(NonNegativeAmount),
});
export type CashAssumptions = z.output<typeof CashAssumptions>;

export const CashItem = z.object({
  /** Unique within a week. */
  key: z.string(),
  kind: z.enum([
    ...COST_TYPES,
    "deposit",
    "balance",
    "quote",
    "invoice",
    "otherInvoices",
    "refunds",
    "outgoings",
    "account",
  ]),
  /** The record's reference. */
  label: z.string().nullable(),
  party: z.string().nullable(),
  record: z.object({ kind: z.enum(["import", "container", "invoice"]), id: Id }).nullable(),
  /** Today for a payment that is already due. */
  date: DateText.nullable(),
  /** In `currency`, and negative for money out. */
  amount: DecimalText.nullable(),
  currency: CurrencyCode,
  baseAmount: DecimalText.nullable(),
  /** What its date and its amount rest on. */
  notes: z.array(
    z.enum(["eta", "leadTime", "dueNow", "estimate", "pastCosts", "typed", "referenceRate"]),
  ),
  isEstimated: z.boolean(),
  /** Why it is not counted. */
  omission: z
    .enum(["notOrdered", "noDate", "noRate", "noVolume", "noHistory", "noBalance"])
    .nullable(),
});
export type CashItem = z.output<typeof CashItem>;

export const CashWeek = z.object({
  /** A Monday, or today for the first week. */
  startsOn: DateText,
  endsOn: DateText,
  moneyIn: DecimalText,
  moneyOut: DecimalText,
  closingBalance: DecimalText,
  /** The earliest of the weeks with the lowest closing balance. */
  isLowest: z.boolean(),
  items: z.array(CashItem),
});
export type CashWeek = z.output<typeof CashWeek>;

export const CashCalendar = z.object({
  /** Without it, the weeks' balances count from zero. `typedOn` is null when the bank reports it. */
  opening: z.object({ balance: DecimalText, typedOn: DateText.nullable() }).nullable(),
  weeks: z.array(CashWeek),
  /** In no week, since nothing says when they will be paid. */
  overdueInvoices: z.object({ count: z.int(), amount: DecimalText }),
  uncountedItems: z.array(CashItem),
  assumptions: CashAssumptions,
  pastCosts: z.record(
    z.enum(COSTS_PER_M3),
    z.object({ amount: DecimalText, containerCount: z.int() }).nullable(),
  ),
});
export type CashCalendar = z.output<typeof CashCalendar>;

export const cashCalendarEndpoints = defineEndpoints({
  getCashCalendar: {
    summary: "Forecast the bank balance at the end of each of the next 13 weeks.",
    method: "GET",
    path: "/api/cash-calendar",
    access: CASH_CALENDAR_RIGHTS,
    input: NoInput,
    output: CashCalendar,
  },
  setCashBalance: {
    summary: "Set the balance that the cash calendar starts from while no bank reports one.",
    method: "PUT",
    path: "/api/cash-calendar/balance",
    access: CASH_CALENDAR_RIGHTS,
    input: z.object({ balance: SignedAmount, balanceOn: CalendarDateInput }),
    output: Saved,
  },
  setCashAssumptions: {
    summary: "Set what the cash calendar cannot derive.",
    method: "PUT",
    path: "/api/cash-calendar/assumptions",
    access: CASH_CALENDAR_RIGHTS,
    input: CashAssumptions,
    output: Saved,
  },
});

import { countDaysBetween, type CalendarDate } from "../../dates";
import type { Currency } from "../../money/currency";
import { toDecimal, type DecimalString } from "../../money/decimal";
import { hasPermissions, type Permission } from "../../permissions";
import { isOverpayment } from "../receivables";

/**
 * What a bank line can settle. `payment` and `supplier_payment` were typed by hand, and are linked.
 * `transfer_fee` is a supplier payment whose fee the bank booked on a line of its own.
 */
export const MATCH_KINDS = [
  "invoice",
  "payment",
  "import",
  "supplier_payment",
  "transfer_fee",
  "bill",
] as const;

export type MatchKind = (typeof MATCH_KINDS)[number];

const RIGHTS_BY_KIND: Record<MatchKind, readonly Permission[]> = {
  invoice: ["cash"],
  payment: ["cash"],
  import: ["cash", "purchasePrices"],
  supplier_payment: ["cash", "purchasePrices"],
  transfer_fee: ["cash", "purchasePrices"],
  bill: ["cash", "costs"],
};

/** A bank books a payment, and its fee, within this many days of its date. */
export const BOOKING_DELAY_DAYS = 10;

/** Amounts are positive, in `currency`. */
export interface Payable {
  kind: MatchKind;
  currency: Currency;
  /** Whether settling it takes money out of the account. */
  isDebit: boolean;
  balance: DecimalString;
  /** The part of `balance` that is an import's unpaid deposit. */
  depositDue: DecimalString | null;
  /** Base currency per unit of `currency`: its own rate, or else the reference rate. */
  expectedRate: DecimalString | null;
}

export interface TargetFacts extends Payable {
  targetId: string;
  date: CalendarDate;
  /** The store or the supplier. */
  party: string | null;
  /** The numbers that a transfer may cite. */
  references: readonly string[];
  /** The import or the invoices that a typed payment pays. */
  paidIds: readonly string[];
  /** Whether it is a payment made in cash, which may never reach the bank. */
  isCash?: boolean;
}

export function canMatchKind(granted: readonly Permission[], kind: MatchKind): boolean {
  return hasPermissions(granted, RIGHTS_BY_KIND[kind]);
}

export function isTypedPayment({ kind }: { kind: MatchKind }): boolean {
  return kind === "payment" || kind === "supplier_payment";
}

/** A line can only pay such an invoice a second time. */
export function isPaidInvoice(target: Payable): boolean {
  return target.kind === "invoice" && toDecimal(target.balance).eq(0);
}

export function overpaysInvoice(target: Payable, amount: DecimalString | null = null): boolean {
  const isOwedByStore = target.kind === "invoice" && !target.isDebit;
  if (!isOwedByStore || amount === null) return false;
  return isPaidInvoice(target) || isOverpayment(amount, target.balance);
}

export function getTargetKey({ kind, targetId }: { kind: MatchKind; targetId: string }): string {
  return `${kind}/${targetId}`;
}

export function isWithinDays(first: CalendarDate, second: CalendarDate, dayCount: number): boolean {
  return Math.abs(countDaysBetween(first, second)) <= dayCount;
}

/** Whether `target` is a typed payment that a line of the same amount would record twice. */
export function isLikelyDuplicate(target: TargetFacts, lineDate: CalendarDate): boolean {
  return (
    isTypedPayment(target) &&
    !target.isCash &&
    isWithinDays(target.date, lineDate, BOOKING_DELAY_DAYS)
  );
}

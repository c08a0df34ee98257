import { isStageReached, type ImportStatus } from "../lifecycles/import-lifecycle";
import { roundMoney, type Currency } from "../money/currency";
import {
  applyPercent,
  maxDecimal,
  minDecimal,
  sumDecimals,
  toDecimal,
  ZERO,
  type Decimal,
  type DecimalString,
} from "../money/decimal";
import { isHidden, type Hidden } from "../permissions";

interface PayableImport {
  currency: Currency;
  total: DecimalString;
  depositPct: DecimalString | null;
  payments: readonly { amount: DecimalString }[];
  credits: readonly { amount: DecimalString }[];
}

/** In the import's currency. */
export interface AmountsDue {
  deposit: Decimal;
  /** The part of the deposit that is still to pay. */
  depositDue: Decimal;
  /** Negative when the supplier was overpaid. */
  balance: Decimal;
}

/** False for a figure that the member may not see. */
export function isOwed(amount: DecimalString | Hidden): amount is DecimalString {
  return !isHidden(amount) && toDecimal(amount).gt(0);
}

/** From the shipment on, what is left of the deposit is paid with the balance. */
export function isDepositPayable(status: ImportStatus): boolean {
  return !isStageReached(status, "shipped");
}

export function computeAmountsDue(order: PayableImport): AmountsDue {
  const paid = sumDecimals(order.payments.map((payment) => payment.amount));
  const credited = sumDecimals(order.credits.map((credit) => credit.amount));
  const balance = toDecimal(order.total).minus(paid).minus(credited);
  const deposit = roundMoney(applyPercent(order.total, order.depositPct ?? 0), order.currency);
  return {
    deposit,
    balance,
    depositDue: maxDecimal(minDecimal(deposit.minus(paid), balance), ZERO),
  };
}

export function isRefund(payment: { amount: DecimalString }): boolean {
  return toDecimal(payment.amount).lt(0);
}

/** What the supplier owes back: the overpayment, or all that was paid for a cancelled import. */
export function computeRefundDue(
  status: ImportStatus,
  { balance, payments }: { balance: DecimalString } & Pick<PayableImport, "payments">,
): Decimal {
  if (status === "cancelled") return sumDecimals(payments.map((payment) => payment.amount));
  return maxDecimal(toDecimal(balance).neg(), ZERO);
}

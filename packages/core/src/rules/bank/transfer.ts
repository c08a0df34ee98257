import { listUnique } from "../../collections";
import { roundParts } from "../../money/allocate";
import { getMinorUnitDigits, toMoneyString, type Currency } from "../../money/currency";
import {
  minDecimal,
  sumDecimals,
  toDecimal,
  ZERO,
  type Decimal,
  type DecimalSource,
  type DecimalString,
} from "../../money/decimal";
import type { Payable } from "./match-targets";

/** The figures of a bank line. */
export interface Transfer {
  /** Negative for a debit. */
  amount: DecimalString;
  currency: Currency;
  fees: DecimalString | null;
  foreignAmount: DecimalString | null;
  foreignCurrency: Currency | null;
  /** As the bank quotes it, in either direction. */
  fxRate: DecimalString | null;
}

export interface MatchPart<Target extends Payable = Payable> {
  target: Target;
  /** Positive, in the part's currency. */
  amount: DecimalString;
}

export function isDebit(transfer: Transfer): boolean {
  return toDecimal(transfer.amount).lt(0);
}

/** A fee is in the account's currency, whatever that of the transfer it was charged for. */
export function getPartCurrency(transfer: Transfer, target: Payable): Currency {
  return target.kind === "transfer_fee" ? transfer.currency : target.currency;
}

/** What was sent, without a sign: a fee makes a debit larger and a credit smaller. */
export function getPrincipal(transfer: Transfer, fee: DecimalSource): Decimal {
  const principal = toDecimal(transfer.amount).plus(fee);
  return isDebit(transfer) ? principal.neg() : principal;
}

/** How far the principal is from `foreignAmount` at the bank's rate, in its better direction. */
export function measureRateGap(
  principal: Decimal,
  foreignAmount: DecimalSource,
  fxRate: DecimalString,
): Decimal {
  const foreign = toDecimal(foreignAmount);
  return minDecimal(
    foreign.times(fxRate).minus(principal).abs(),
    foreign.div(fxRate).minus(principal).abs(),
  );
}

/** The fee that may be inside the amount, likeliest first: some banks report one booked apart. */
export function listPossibleFees(transfer: Transfer): [Decimal, ...Decimal[]] {
  const { fees, foreignAmount, fxRate } = transfer;
  const fee = toDecimal(fees ?? 0);
  if (fee.eq(0) || getPrincipal(transfer, fee).lte(0)) return [ZERO];
  if (!foreignAmount || !fxRate) return [fee, ZERO];

  const gapWithFee = measureRateGap(getPrincipal(transfer, fee), foreignAmount, fxRate);
  const gapWithoutFee = measureRateGap(getPrincipal(transfer, 0), foreignAmount, fxRate);
  return gapWithFee.lte(gapWithoutFee) ? [fee] : [ZERO];
}

/** What is left of a partly matched line. Its fee went with the first match. */
export function getUnmatchedPart(transfer: Transfer, unmatchedAmount: DecimalString): Transfer {
  if (toDecimal(unmatchedAmount).eq(transfer.amount)) return transfer;
  const { foreignAmount, foreignCurrency } = transfer;
  const [fee] = listPossibleFees(transfer);
  const share = toDecimal(unmatchedAmount).abs().div(getPrincipal(transfer, fee));
  return {
    ...transfer,
    amount: unmatchedAmount,
    fees: null,
    foreignAmount:
      foreignAmount &&
      foreignCurrency &&
      toMoneyString(share.times(foreignAmount), foreignCurrency),
  };
}

/** The foreign principal, when the bank gives it in `currency`. */
export function findForeignAmount(transfer: Transfer, currency: Currency): Decimal | null {
  const amount = toDecimal(transfer.foreignAmount ?? 0);
  return transfer.foreignCurrency === currency && amount.gt(0) ? amount : null;
}

export interface Settlement<Part> {
  /** Each part in the account's currency, without the fee. Negative where it goes against the line. */
  principals: Map<Part, Decimal>;
  /** Account currency per foreign unit. Null when no part is converted. */
  rate: Decimal | null;
  /** What the parts leave of the line. Negative when they exceed it. */
  remainder: Decimal;
}

/** Negative for a deduction, such as a credit taken off a payment. */
function getDirectedAmount(transfer: Transfer, { target, amount }: MatchPart): Decimal {
  return target.isDebit === isDebit(transfer) ? toDecimal(amount) : toDecimal(amount).neg();
}

export function isConverted(transfer: Transfer, { target }: { target: Payable }): boolean {
  return getPartCurrency(transfer, target) !== transfer.currency;
}

/**
 * The rate between the two amounts. Where the bank gives no foreign principal, the foreign parts
 * take all that the others leave. Null when no single positive rate does so.
 */
function deriveRate(
  transfer: Transfer,
  principal: Decimal,
  parts: readonly MatchPart[],
): Decimal | null {
  const sumParts = (group: readonly MatchPart[]): Decimal =>
    sumDecimals(group.map((part) => getDirectedAmount(transfer, part)));
  const foreignParts = parts.filter((part) => isConverted(transfer, part));
  const localTotal = sumParts(parts.filter((part) => !isConverted(transfer, part)));
  const foreignTotal = sumParts(foreignParts);

  const [currency, otherCurrency] = listUnique(foreignParts.map((part) => part.target.currency));
  if (!currency || otherCurrency || foreignTotal.eq(0)) return null;

  const foreignAmount = findForeignAmount(transfer, currency);
  const rate = foreignAmount
    ? principal.div(foreignAmount)
    : principal.minus(localTotal).div(foreignTotal);
  return rate.gt(0) ? rate : null;
}

/** Converts `parts` to the account's currency. Null when they have no rate. */
export function settleTransfer<Part extends MatchPart>(
  transfer: Transfer,
  fee: DecimalSource,
  parts: readonly Part[],
): Settlement<Part> | null {
  const principal = getPrincipal(transfer, fee);
  const rate = deriveRate(transfer, principal, parts);

  const exactPrincipals = new Map<Part, Decimal>();
  for (const part of parts) {
    const partRate = isConverted(transfer, part) ? rate : 1;
    if (!partRate) return null;
    exactPrincipals.set(part, getDirectedAmount(transfer, part).times(partRate));
  }
  const principals = roundParts(exactPrincipals, getMinorUnitDigits(transfer.currency));
  return { principals, rate, remainder: principal.minus(sumDecimals([...principals.values()])) };
}

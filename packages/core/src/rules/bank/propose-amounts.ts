import { getMinorUnitDigits, roundMoney, toMoneyString } from "../../money/currency";
import {
  sumDecimals,
  toDecimal,
  ZERO,
  type Decimal,
  type DecimalString,
} from "../../money/decimal";
import { isRateUnusual } from "../exchange-rates";
import { spreadPayment } from "../receivables";
import { isPaidInvoice, type Payable } from "./match-targets";
import {
  findForeignAmount,
  getPrincipal,
  listPossibleFees,
  measureRateGap,
  type Transfer,
} from "./transfer";

/** A rate quoted to four decimals is off by up to this share of the amount. */
const QUOTED_RATE_TOLERANCE = "0.0001";

/** `close` is a foreign amount that is plausible, where the bank gives no conversion. */
export const AMOUNT_FITS = ["exact", "close", "different"] as const;

export type AmountFit = (typeof AMOUNT_FITS)[number];

export interface Proposal {
  fit: AmountFit;
  /** Inside the line's amount. */
  fee: Decimal;
  /** One per target. Null where only the person can know it. */
  amounts: (DecimalString | null)[];
}

function compareAmounts(
  transfer: Transfer,
  fee: Decimal,
  due: Decimal,
  target: Payable,
): AmountFit {
  const { currency, expectedRate } = target;
  const principal = getPrincipal(transfer, fee);
  const sent = currency === transfer.currency ? principal : findForeignAmount(transfer, currency);
  if (sent) return sent.eq(due) ? "exact" : "different";

  if (transfer.fxRate) {
    const minorUnit = `1e-${getMinorUnitDigits(transfer.currency)}`;
    const tolerance = principal.times(QUOTED_RATE_TOLERANCE).plus(minorUnit);
    return measureRateGap(principal, due, transfer.fxRate).lte(tolerance) ? "exact" : "different";
  }
  if (!expectedRate || isRateUnusual(principal.div(due), expectedRate)) return "different";
  return roundMoney(due.times(expectedRate), transfer.currency).eq(principal) ? "exact" : "close";
}

/** What a transfer for `targets` would pay of each: the deposit, all of it, or all but the deposit. */
function listExpectedAmounts(targets: readonly Payable[]): DecimalString[][] {
  const balances = targets.map((target) => target.balance);
  if (targets.every((target) => target.depositDue === null)) return [balances];
  return [
    targets.map((target) => target.depositDue ?? target.balance),
    balances,
    targets.map(({ balance, depositDue, currency }) =>
      toMoneyString(toDecimal(balance).minus(depositDue ?? 0), currency),
    ),
  ];
}

/** The direction of the bank's rate is the one nearer to the expected rate. */
function convertPrincipal(transfer: Transfer, principal: Decimal, target: Payable): Decimal | null {
  const foreignAmount = findForeignAmount(transfer, target.currency);
  if (foreignAmount || !transfer.fxRate || !target.expectedRate) return foreignAmount;

  const expected = principal.div(target.expectedRate);
  const direct = principal.div(transfer.fxRate);
  const inverse = principal.times(transfer.fxRate);
  return direct.minus(expected).abs().lte(inverse.minus(expected).abs()) ? direct : inverse;
}

/** How much of each target the line pays. The targets share one currency and one direction. */
export function proposeAmounts(
  transfer: Transfer,
  targets: readonly [Payable, ...Payable[]],
): Proposal {
  const [first] = targets;
  if (first.kind === "transfer_fee") {
    const amount = toMoneyString(toDecimal(transfer.amount).abs(), transfer.currency);
    return { fit: "different", fee: ZERO, amounts: [amount] };
  }

  if (isPaidInvoice(first)) {
    const amount = first.currency === transfer.currency ? transfer.amount : null;
    return { fit: "different", fee: ZERO, amounts: [amount] };
  }

  const fees = listPossibleFees(transfer);
  const proposals = fees.flatMap((fee) =>
    listExpectedAmounts(targets).map((amounts) => {
      const fit = compareAmounts(transfer, fee, sumDecimals(amounts), first);
      return { fit, fee, amounts };
    }),
  );
  const fitting =
    proposals.find(({ fit }) => fit === "exact") ?? proposals.find(({ fit }) => fit === "close");
  if (fitting) return fitting;

  const [fee] = fees;
  const principal = getPrincipal(transfer, fee);
  const sent =
    first.currency === transfer.currency ? principal : convertPrincipal(transfer, principal, first);
  const balances = targets.map((target) => target.balance);
  const amounts = sent
    ? spreadPayment(toMoneyString(sent, first.currency), balances, first.currency)
    : targets.map(() => null);
  return { fit: "different", fee, amounts };
}

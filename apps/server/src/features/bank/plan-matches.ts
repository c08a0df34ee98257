import { getRequired } from "@iom/core/collections";
import { AppError } from "@iom/core/errors";
import { allocateByKey } from "@iom/core/money/allocate";
import { getMinorUnitDigits, toMoneyString, type Currency } from "@iom/core/money/currency";
import { toDecimal, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import {
  getPartCurrency,
  getUnmatchedPart,
  isDebit,
  settleTransfer,
  type MatchPart,
} from "@iom/core/rules/bank/transfer";
import type { Context } from "../../context";
import type { FindRate } from "../rates/load-reference-rates";
import type { Target } from "./load-targets";
import type { LineRow } from "./select-lines";

export interface LineMatch {
  line: LineRow;
  fee: DecimalString;
  parts: MatchPart<Target>[];
}

export interface PlannedMatch {
  line: LineRow;
  target: Target;
  /** The line's date. A bank may date a line ahead, whereas a payment is never in the future. */
  paidOn: string;
  /** The columns of `bank_matches`. */
  figures: Record<"amount" | "lineAmount" | "baseAmount" | "baseFee", DecimalString> & {
    currency: Currency;
  };
}

/** Each part in the account's currency. Throws unless together they take a part of the line. */
function computePrincipals({ line, fee, parts }: LineMatch): Map<MatchPart<Target>, Decimal> {
  const settlement = settleTransfer(getUnmatchedPart(line, line.unmatchedAmount), fee, parts);
  if (!settlement) throw new AppError("match_not_convertible");

  const { principals, remainder } = settlement;
  if (remainder.lt(0)) throw new AppError("match_exceeds_line");
  const takesNothing = remainder.gte(toDecimal(line.unmatchedAmount).abs());
  if (takesNothing || [...principals.values()].some((principal) => principal.eq(0))) {
    throw new AppError("match_not_convertible");
  }
  return principals;
}

/** Shares a line and its fee over its parts. An account in a foreign currency needs `findRate`. */
export function planMatches(ctx: Context, match: LineMatch, findRate: FindRate): PlannedMatch[] {
  const { line, fee, parts } = match;
  const { baseCurrency } = ctx.company;

  function toBaseCurrency(amount: Decimal): DecimalString {
    const rate = line.currency === baseCurrency || amount.eq(0) ? 1 : findRate(line)?.rate;
    if (!rate) throw new AppError("match_rate_missing", { currency: line.currency });
    return toMoneyString(amount.abs().times(rate), baseCurrency);
  }

  const principals = computePrincipals(match);
  const weights = new Map([...principals].map(([part, principal]) => [part, principal.abs()]));
  const feeShares = allocateByKey(toDecimal(fee), weights, getMinorUnitDigits(line.currency));

  return parts.map((part) => {
    const principal = getRequired(principals, part).times(isDebit(line) ? -1 : 1);
    const feeShare = getRequired(feeShares, part);
    const currency = getPartCurrency(line, part.target);
    const amount = toMoneyString(part.amount, currency);
    return {
      line,
      target: part.target,
      paidOn: line.date < ctx.today ? line.date : ctx.today,
      figures: {
        amount,
        currency,
        lineAmount: toMoneyString(principal.minus(feeShare), line.currency),
        baseAmount: currency === baseCurrency ? amount : toBaseCurrency(principal),
        baseFee: toBaseCurrency(feeShare),
      },
    };
  });
}

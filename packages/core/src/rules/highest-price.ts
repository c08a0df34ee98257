import Big from "big.js";
import {
  applyPercent,
  UNIT_PRICE_SCALE,
  ZERO,
  type Decimal,
  type DecimalString,
} from "../money/decimal";
import type { CostedQuoteLine } from "./quote-costs";

const SIGNIFICANT_DIGITS = 4;

/** What stays the same while one line's price changes. Amounts are in the quote's currency. */
export interface FixedTerms {
  exchangeRate: DecimalString;
  otherLinesAmount: Decimal;
  chargesAmount: Decimal;
}

/**
 * Charges are spread by value, so a line's part of them moves with its amount. This is the positive
 * root of `amount + charges × amount / (amount + otherLines) = netAmount`.
 */
function removeCharges(netAmount: Decimal, terms: FixedTerms): Decimal {
  const { otherLinesAmount, chargesAmount } = terms;
  if (chargesAmount.eq(0)) return netAmount;
  const linearTerm = otherLinesAmount.plus(chargesAmount).minus(netAmount);
  const discriminant = linearTerm.pow(2).plus(netAmount.times(otherLinesAmount).times(4));
  return discriminant.sqrt().minus(linearTerm).div(2);
}

/**
 * The supplier's price per priced unit at which the whole line lands at `maxTotal`, rounded down.
 * Zero when shipping alone costs more, and null when the line's cost is unknown.
 */
export function computeHighestPrice(
  line: CostedQuoteLine,
  maxTotal: Decimal,
  terms: FixedTerms,
): Decimal | null {
  const { freight, fees, customs, dutyPct } = line;
  if (!freight || !fees || !customs) return null;

  const withoutFees = maxTotal.minus(fees);
  const withoutCustoms =
    dutyPct === null
      ? withoutFees.minus(customs)
      : withoutFees.div(applyPercent(1, dutyPct).plus(1));
  const goods = withoutCustoms.minus(freight);
  if (goods.lte(0)) return ZERO;

  const price = removeCharges(goods.div(terms.exchangeRate), terms).div(line.pricedQty);
  return price.prec(SIGNIFICANT_DIGITS, Big.roundDown).round(UNIT_PRICE_SCALE, Big.roundDown);
}

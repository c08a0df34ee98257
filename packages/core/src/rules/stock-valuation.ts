import { getMinorUnitDigits, roundMoney, type Currency } from "../money/currency";
import {
  divideRounded,
  sumIfKnown,
  toDecimal,
  UNIT_PRICE_SCALE,
  ZERO,
  type Decimal,
  type DecimalString,
} from "../money/decimal";

/** Decimals kept in a receipt's value, whose goods are converted at a rate without rounding. */
export const STOCK_VALUE_SCALE = 12;

/** Null is an unknown value or cost. */
export interface StockBalance {
  onHand: number;
  stockValue: Decimal | null;
  /** The moving weighted average. It keeps its last value while nothing is on hand. */
  unitCost: Decimal | null;
}

export const EMPTY_BALANCE: StockBalance = { onHand: 0, stockValue: ZERO, unitCost: null };

/**
 * The signed value of `qty` units at the average cost, in whole minor units. The last units take
 * all the remaining value, so that an empty shelf is worth exactly zero.
 */
export function computeAverageValue(
  balance: StockBalance,
  qty: number,
  currency: Currency,
): Decimal | null {
  const { onHand, stockValue, unitCost } = balance;
  if (onHand === 0) return unitCost && roundMoney(unitCost.times(qty), currency);
  if (stockValue === null) return null;

  const value = divideRounded(stockValue.times(qty), onHand, getMinorUnitDigits(currency));
  const takesAllValue = onHand + qty === 0 || (qty < 0 && value.abs().gt(stockValue.abs()));
  return takesAllValue ? stockValue.neg() : value;
}

export interface ReturnableSale {
  /** Negative, like the sale's move. */
  qty: number;
  value: Decimal | null;
  returnedQty: number;
}

/** The value of `qty` more units returned from `sale`. Its returns add up to exactly its cost. */
export function computeReturnValue(
  sale: ReturnableSale,
  qty: number,
  currency: Currency,
): Decimal | null {
  if (sale.value === null) return null;
  const cost = sale.value.neg();
  const soldQty = -sale.qty;
  const computeShare = (units: number): Decimal =>
    units === soldQty ? cost : roundMoney(cost.times(units).div(soldQty), currency);
  return computeShare(sale.returnedQty + qty).minus(computeShare(sale.returnedQty));
}

export function applyMove(balance: StockBalance, qty: number, value: Decimal | null): StockBalance {
  const onHand = balance.onHand + qty;
  if (onHand === 0) return { onHand, stockValue: ZERO, unitCost: balance.unitCost };

  const stockValue = sumIfKnown([balance.stockValue, value]);
  const unitCost = stockValue && divideRounded(stockValue, onHand, UNIT_PRICE_SCALE);
  return { onHand, stockValue, unitCost };
}

/** Whether `value` is `qty` times `unitCost`, allowing for both having been rounded to the cent. */
export function agreesWithUnitCost(
  { qty, unitCost, value }: { qty: number; unitCost: DecimalString; value: DecimalString },
  currency: Currency,
): boolean {
  const halfMinorUnit = toDecimal(`0.5e-${getMinorUnitDigits(currency)}`);
  const difference = toDecimal(unitCost).times(qty).minus(value).abs();
  return difference.lte(halfMinorUnit.times(qty + 1));
}

import { getRequired } from "../collections";
import { allocateByKey, canAllocate } from "../money/allocate";
import { getMinorUnitDigits, type Currency } from "../money/currency";
import { sumDecimals, toDecimal, type Decimal, type DecimalString } from "../money/decimal";

export interface PurchasedGoods {
  currency: Currency;
  /** Lines plus order-level charges. */
  total: DecimalString;
  lines: readonly { id: string; qty: number; amount: DecimalString }[];
  credits: readonly { importLineId: string | null; amount: DecimalString }[];
}

/** What each line costs in the import's currency, by line id, after charges and credits. */
export function computeNetLineAmounts(goods: PurchasedGoods): Map<string, Decimal> {
  const { lines, credits } = goods;
  const sumCredits = (lineId: string | null): Decimal =>
    sumDecimals(credits.filter((credit) => credit.importLineId === lineId).map((c) => c.amount));

  const orderAdjustment = toDecimal(goods.total)
    .minus(sumDecimals(lines.map((line) => line.amount)))
    .minus(sumCredits(null));

  const values = new Map(lines.map((line) => [line.id, toDecimal(line.amount)]));
  // An order of free samples has no value to spread its charges by.
  const weights = canAllocate(values)
    ? values
    : new Map(lines.map((line) => [line.id, toDecimal(line.qty)]));
  const adjustments = allocateByKey(orderAdjustment, weights, getMinorUnitDigits(goods.currency));

  return new Map(
    lines.map(({ id, amount }) => [
      id,
      getRequired(adjustments, id).plus(amount).minus(sumCredits(id)),
    ]),
  );
}

import { getRequired, groupBy, sumIntegers } from "../collections";
import { allocateByKey, canAllocate } from "../money/allocate";
import { getMinorUnitDigits, type Currency } from "../money/currency";
import {
  maxDecimal,
  minDecimal,
  sumDecimals,
  toDecimal,
  ZERO,
  type Decimal,
  type DecimalString,
} from "../money/decimal";

export interface PurchasedGoods {
  currency: Currency;
  /** Lines plus order-level charges. */
  total: DecimalString;
  lines: readonly { id: string; qty: number; amount: DecimalString }[];
  credits: readonly { importLineId: string | null; amount: DecimalString }[];
}

export interface PurchasedLot {
  id: string;
  importLineId: string;
  qty: number;
  /** Units received as damaged or missing. */
  lostQty: number;
  lineQty: number;
  lineAmount: DecimalString;
}

type LineAmounts = Map<string, Decimal>;

function sumCredits(credits: PurchasedGoods["credits"], lineId: string | null): Decimal {
  const lineCredits = credits.filter((credit) => credit.importLineId === lineId);
  return sumDecimals(lineCredits.map((credit) => credit.amount));
}

/** Adds to each line a part of `adjustment` in proportion to its amount. */
function spreadByValue(
  goods: PurchasedGoods,
  amounts: LineAmounts,
  adjustment: Decimal,
): LineAmounts {
  if (adjustment.eq(0)) return amounts;
  const values = new Map([...amounts].map(([id, amount]) => [id, maxDecimal(amount, ZERO)]));
  // An order of free samples has no value to spread its charges by.
  const weights = canAllocate(values)
    ? values
    : new Map(goods.lines.map((line) => [line.id, toDecimal(line.qty)]));
  const parts = allocateByKey(adjustment, weights, getMinorUnitDigits(goods.currency));
  return new Map([...amounts].map(([id, amount]) => [id, amount.plus(getRequired(parts, id))]));
}

/** What each line costs in the import's currency, by line id, after charges and credits. */
export function computeNetLineAmounts(goods: PurchasedGoods): LineAmounts {
  const { lines, credits } = goods;
  const amounts = new Map(lines.map((line) => [line.id, toDecimal(line.amount)]));
  const charges = toDecimal(goods.total).minus(sumDecimals([...amounts.values()]));
  const charged = spreadByValue(goods, amounts, charges);
  const credited = new Map(
    [...charged].map(([id, amount]) => [id, amount.minus(sumCredits(credits, id))]),
  );
  // Last, so that a line already credited in full gets no part of an order-level credit.
  return spreadByValue(goods, credited, sumCredits(credits, null).neg());
}

/** Divides a line by quantity, except that its own credit first offsets the units that were lost. */
function divideLine(
  lots: readonly [PurchasedLot, ...PurchasedLot[]],
  netAmount: Decimal,
  credit: Decimal,
): [lotId: string, amount: Decimal][] {
  if (lots.length === 1) return [[lots[0].id, netAmount]];
  const { lineQty } = lots[0];
  const lostQty = sumIntegers(lots.map((lot) => lot.lostQty));
  const lossCredit = minDecimal(credit, netAmount.plus(credit).times(lostQty).div(lineQty));

  return lots.map((lot) => {
    const amount = netAmount.plus(lossCredit).times(lot.qty).div(lineQty);
    const lotCredit = lostQty === 0 ? ZERO : lossCredit.times(lot.lostQty).div(lostQty);
    return [lot.id, amount.minus(lotCredit)];
  });
}

/** What each of an order's lots costs in the import's currency, by lot id. */
export function computeNetLotAmounts(
  order: Omit<PurchasedGoods, "lines">,
  lots: readonly PurchasedLot[],
): Map<string, Decimal> {
  const lotsByLine = [...groupBy(lots, (lot) => lot.importLineId)];
  const lines = lotsByLine.map(([id, [lot]]) => ({ id, qty: lot.lineQty, amount: lot.lineAmount }));
  const lineAmounts = computeNetLineAmounts({ ...order, lines });
  return new Map(
    lotsByLine.flatMap(([id, lineLots]) =>
      divideLine(lineLots, getRequired(lineAmounts, id), sumCredits(order.credits, id)),
    ),
  );
}

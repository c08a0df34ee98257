import { getRequired, groupBy } from "../collections";
import type { ReferenceRate } from "../contract/rates";
import { getMinorUnitDigits, roundMoney, type Currency } from "../money/currency";
import {
  roundDecimal,
  sumDecimals,
  sumIfKnown,
  toDecimal,
  toNullableDecimal,
  type Decimal,
  type DecimalString,
} from "../money/decimal";
import { shareBills, type Bill, type BillShare, type CostedLot } from "./cost-sharing";
import { computeImportRate, type ImportRate, type SettledPayment } from "./exchange-rates";
import { computeNetLotAmounts, type PurchasedGoods, type PurchasedLot } from "./goods-value";
import { computeVolumeCm3 } from "./import-totals";
import { STOCK_VALUE_SCALE } from "./stock-valuation";

export interface OrderFacts extends Omit<PurchasedGoods, "lines"> {
  id: string;
  payments: readonly SettledPayment[];
  referenceRate: ReferenceRate | null;
}

export interface LotFacts extends PurchasedLot, Pick<CostedLot, "containerId" | "importId"> {
  unitsPerCarton: number | null;
  cartonCm3: number | null;
  cartonKg: DecimalString | null;
  dutyPct: DecimalString | null;
}

export interface BillFacts extends Omit<Bill, "cost"> {
  amount: DecimalString;
  vatAmount: DecimalString | null;
  currency: Currency;
  fxRate: DecimalString | null;
  /** Null where the bill has its own rate or needs none. */
  referenceRate: ReferenceRate | null;
  isEstimate: boolean;
}

/** Every lot of `orders` is needed, since an order's charges are spread over all its lines. */
export interface CostFacts {
  orders: readonly OrderFacts[];
  lots: readonly LotFacts[];
  bills: readonly BillFacts[];
}

/** In base currency. Null where a rate or a measure is missing. */
export interface LotCost {
  /** The goods in the import's currency, after charges and credits. */
  netAmount: Decimal;
  goods: Decimal | null;
  shares: BillShare[];
  share: Decimal | null;
  total: Decimal | null;
  isEstimated: boolean;
}

interface MeasuredLot extends CostedLot {
  netAmount: Decimal;
}

export interface LandedCosts {
  ratesByOrder: Map<string, ImportRate>;
  costsByLot: Map<string, LotCost>;
}

/** In whole minor units of the base currency, without recoverable VAT. */
export function computeBillCost(bill: BillFacts, baseCurrency: Currency): Decimal {
  const rate = bill.currency === baseCurrency ? 1 : (bill.fxRate ?? bill.referenceRate?.rate);
  if (!rate) throw new RangeError(`bill ${bill.id} in ${bill.currency} has no exchange rate`);
  const net = toDecimal(bill.amount).minus(bill.vatAmount ?? 0);
  return roundMoney(net.times(rate), baseCurrency);
}

function computeOrderRate(order: OrderFacts, baseCurrency: Currency): ImportRate {
  if (order.currency === baseCurrency) return { rate: toDecimal(1), isEstimated: false };
  const credited = sumDecimals(order.credits.map((credit) => credit.amount));
  const referenceRate = toNullableDecimal(order.referenceRate?.rate ?? null);
  return computeImportRate(toDecimal(order.total).minus(credited), order.payments, referenceRate);
}

/** Each lot's goods at `rate`, with the measures that bills are shared by. */
export function measureLots(
  order: Omit<PurchasedGoods, "lines">,
  lots: readonly LotFacts[],
  rate: Decimal | null,
): MeasuredLot[] {
  const netAmounts = computeNetLotAmounts(order, lots);

  return lots.map((lot) => {
    const { qty, unitsPerCarton, cartonKg } = lot;
    const netAmount = getRequired(netAmounts, lot.id);
    const hasWeight = cartonKg !== null && unitsPerCarton !== null;
    return {
      ...lot,
      netAmount,
      goodsValue: rate && roundDecimal(netAmount.times(rate), STOCK_VALUE_SCALE),
      volumeCm3: computeVolumeCm3(lot),
      weightKg: hasWeight ? toDecimal(cartonKg).times(qty).div(unitsPerCarton) : null,
      dutyPct: toNullableDecimal(lot.dutyPct),
    };
  });
}

/** Goods at the import's rate, plus the lot's share of each bill. */
export function computeLandedCosts(facts: CostFacts, baseCurrency: Currency): LandedCosts {
  const ratesByOrder = new Map(
    facts.orders.map((order) => [order.id, computeOrderRate(order, baseCurrency)]),
  );
  const lotsByOrder = groupBy(facts.lots, (lot) => lot.importId);
  const lots = facts.orders.flatMap((order) =>
    measureLots(
      order,
      getRequired(lotsByOrder, order.id),
      getRequired(ratesByOrder, order.id).rate,
    ),
  );

  const bills = facts.bills.map((bill) => ({ ...bill, cost: computeBillCost(bill, baseCurrency) }));
  const estimatedBills = new Set<Bill>(
    bills.filter((bill) => bill.isEstimate || bill.referenceRate),
  );

  const sharesByLot = shareBills(lots, bills, getMinorUnitDigits(baseCurrency));
  const costsByLot = new Map<string, LotCost>();
  for (const lot of lots) {
    const shares = getRequired(sharesByLot, lot);
    const share = sumIfKnown(shares.map(({ amount }) => amount));
    costsByLot.set(lot.id, {
      netAmount: lot.netAmount,
      goods: lot.goodsValue,
      shares,
      share,
      total: sumIfKnown([lot.goodsValue, share]),
      isEstimated:
        getRequired(ratesByOrder, lot.importId).isEstimated ||
        shares.some(({ bill }) => estimatedBills.has(bill)),
    });
  }
  return { ratesByOrder, costsByLot };
}

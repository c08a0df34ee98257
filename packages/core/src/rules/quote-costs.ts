import { getRequired, indexById } from "../collections";
import type { LineAssumptions, VerdictProduct } from "../contract/verdicts";
import { allocateByKey, canAllocate } from "../money/allocate";
import { getMinorUnitDigits, roundMoney, type Currency } from "../money/currency";
import {
  maxDecimal,
  sumDecimals,
  sumIfKnown,
  sumKnown,
  toNullableDecimal,
  ZERO,
  type Decimal,
  type DecimalString,
} from "../money/decimal";
import { computeDuty, shareBills, sumShares, type Bill, type CostType } from "./cost-sharing";
import {
  computeImportTotal,
  computeLineAmount,
  computeStockQty,
  computeVolumeM3,
} from "./import-totals";
import { measureLots, type LotFacts } from "./landed-cost";
import type { Assumption, QuoteAssumptions } from "./quote-assumptions";

export interface QuoteLine {
  id: string;
  description: string;
  pricedQty: DecimalString;
  pricedUnit: string | null;
  unitsPerPricedUnit: number;
  unitPrice: DecimalString;
  unitsPerCarton: number | null;
  cartonCm3: number | null;
  /** Null for a product that does not exist yet. */
  product: VerdictProduct | null;
  typed: LineAssumptions | null;
}

export interface Quote {
  currency: Currency;
  lines: readonly QuoteLine[];
  charges: readonly { amount: DecimalString }[];
}

/** Costs are those of the whole line, in base currency. Null is unknown. */
export interface CostedQuoteLine extends QuoteLine {
  qty: number;
  volumeM3: Decimal | null;
  weightKg: Decimal | null;
  /** Null where customs follow the volume instead. */
  dutyPct: DecimalString | null;
  goods: Decimal | null;
  freight: Decimal | null;
  fees: Decimal | null;
  customs: Decimal | null;
  total: Decimal | null;
}

/** The rate that is particular to the line, as opposed to the quote's fallback. */
export function getOwnDutyPct(
  line: QuoteLine,
  assumptions: QuoteAssumptions,
): DecimalString | null {
  const defaultPct = assumptions.isDutyIncluded ? "0" : line.product?.dutyPct;
  return line.typed?.dutyPct ?? defaultPct ?? null;
}

function toLot(
  line: QuoteLine,
  currency: Currency,
  assumptions: QuoteAssumptions,
): QuoteLine & LotFacts {
  const qty = computeStockQty(line);
  return {
    ...line,
    containerId: null,
    importId: "quote",
    importLineId: line.id,
    qty,
    lostQty: 0,
    lineQty: qty,
    lineAmount: computeLineAmount(line, currency).toString(),
    cartonKg: line.product?.cartonKg ?? null,
    dutyPct: getOwnDutyPct(line, assumptions) ?? assumptions.fallbackDutyPct?.value ?? null,
  };
}

/** Rounds the lines' customs as one bill would be shared, and adds up each line. */
function addTotals(
  lines: readonly Omit<CostedQuoteLine, "total">[],
  baseCurrency: Currency,
): CostedQuoteLine[] {
  // Past customs are negative where refunds exceed bills, which predicts no refund.
  const weights = new Map(lines.map((line) => [line, maxDecimal(line.customs ?? ZERO, ZERO)]));
  const billCost = roundMoney(sumDecimals([...weights.values()]), baseCurrency);
  const shares = canAllocate(weights)
    ? allocateByKey(billCost, weights, getMinorUnitDigits(baseCurrency))
    : weights;

  return lines.map((line) => {
    const customs = line.customs && getRequired(shares, line);
    return { ...line, customs, total: sumIfKnown([line.goods, line.freight, line.fees, customs]) };
  });
}

/** The cost sheet that the quote would have if `assumptions` came true. */
export function computeQuoteCosts(
  quote: Quote,
  assumptions: QuoteAssumptions,
  baseCurrency: Currency,
): CostedQuoteLine[] {
  const { exchangeRate, freightPerM3, feesPerM3, customsPerM3 } = assumptions;
  const lots = quote.lines.map((line) => toLot(line, quote.currency, assumptions));
  const totalVolumeM3 = sumKnown(lots.map(computeVolumeM3));

  function createBill(type: CostType, costPerM3: Assumption | null): Bill {
    const cost = roundMoney(totalVolumeM3.times(costPerM3?.value ?? 0), baseCurrency);
    const scope = { containerId: null, importId: null, importLineId: null };
    return { id: type, ...scope, type, basis: "volume", cost };
  }

  const order = { ...quote, total: computeImportTotal(quote).toString(), credits: [] };
  const measuredLots = measureLots(order, lots, toNullableDecimal(exchangeRate?.value ?? null));
  const measuredLotsById = indexById(measuredLots);
  const bills = [createBill("freight", freightPerM3), createBill("forwarder", feesPerM3)];
  const sharesByLot = shareBills(measuredLots, bills, getMinorUnitDigits(baseCurrency));

  const lines = lots.map((lot) => {
    const measuredLot = getRequired(measuredLotsById, lot.id);
    const shares = getRequired(sharesByLot, measuredLot);
    const volumeM3 = computeVolumeM3(lot);
    const freight = volumeM3 && freightPerM3 && sumShares(shares, "freight");
    const fees = volumeM3 && feesPerM3 && sumShares(shares, "forwarder");
    const customs =
      lot.dutyPct === null
        ? volumeM3 && customsPerM3 && volumeM3.times(customsPerM3.value)
        : freight && computeDuty(measuredLot, shares);
    const { goodsValue: goods, weightKg } = measuredLot;
    return { ...lot, volumeM3, weightKg, goods, freight, fees, customs };
  });
  return addTotals(lines, baseCurrency);
}

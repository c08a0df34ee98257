import { roundMoney, type Currency } from "../money/currency";
import { sumDecimals, toDecimal, type Decimal, type DecimalString } from "../money/decimal";

export const CM3_PER_M3 = 1_000_000;

interface PricedLine {
  pricedQty: DecimalString;
  unitPrice: DecimalString;
}

interface Packing {
  qty: number;
  unitsPerCarton: number | null;
  cartonCm3: number | null;
}

export function computeLineAmount(line: PricedLine, currency: Currency): Decimal {
  return roundMoney(toDecimal(line.unitPrice).times(line.pricedQty), currency);
}

export function computeImportTotal(order: {
  currency: Currency;
  lines: readonly PricedLine[];
  charges: readonly { amount: DecimalString }[];
}): Decimal {
  return sumDecimals([
    ...order.lines.map((line) => computeLineAmount(line, order.currency)),
    ...order.charges.map((charge) => charge.amount),
  ]);
}

/** The quantity in stock units: 1,850 dozen are 22,200 pieces. */
export function computeStockQty(line: {
  pricedQty: DecimalString;
  unitsPerPricedUnit: number;
}): number {
  return toDecimal(line.pricedQty).times(line.unitsPerPricedUnit).toNumber();
}

export function computeVolumeCm3({ qty, unitsPerCarton, cartonCm3 }: Packing): Decimal | null {
  if (unitsPerCarton === null || cartonCm3 === null) return null;
  return toDecimal(qty).times(cartonCm3).div(unitsPerCarton);
}

export function computeVolumeM3(packing: Packing): Decimal | null {
  return computeVolumeCm3(packing)?.div(CM3_PER_M3) ?? null;
}

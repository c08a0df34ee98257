import { toMoneyString, type Currency } from "../money/currency";
import { sumDecimals, type DecimalString } from "../money/decimal";
import { computeLineNet } from "./sales-totals";

/** In units. A quantity is null until the order reaches its step. */
export interface OrderQuantities {
  orderedQty: number;
  confirmedQty: number | null;
  pickedQty: number | null;
  deliveredQty: number | null;
}

export interface PricedQuantity {
  qty: number;
  /** Null is "on request". */
  unitPrice: DecimalString | null;
}

/** The quantity of the latest step, which is the one reserved and invoiced. */
export function getCurrentQty(line: OrderQuantities): number {
  return line.deliveredQty ?? line.pickedQty ?? line.confirmedQty ?? line.orderedQty;
}

/** A part carton counts as one. */
export function countCartons(lines: readonly { qty: number; unitsPerCarton: number }[]): number {
  return lines.reduce((count, line) => count + Math.ceil(line.qty / line.unitsPerCarton), 0);
}

/** Stores order whole cartons. Less than one carton is offered as a part carton. */
export function getOrderableQty(available: number, unitsPerCarton: number | null): number {
  if (unitsPerCarton === null || available < unitsPerCarton) return Math.max(available, 0);
  return available - (available % unitsPerCarton);
}

export function computeOrderLineNet(
  { qty, unitPrice }: PricedQuantity,
  currency: Currency,
): DecimalString | null {
  if (unitPrice === null) return null;
  return toMoneyString(computeLineNet({ qty, unitPrice, discountPct: null }, currency), currency);
}

/** Before VAT, as the invoice will add it up. Lines that are "on request" stay out of it. */
export function computeOrderTotal(
  lines: readonly PricedQuantity[],
  currency: Currency,
): DecimalString {
  const nets = lines.map((line) => computeOrderLineNet(line, currency) ?? 0);
  return toMoneyString(sumDecimals(nets), currency);
}

export function findUnpricedLine<Line extends PricedQuantity>(
  lines: readonly Line[],
): Line | undefined {
  return lines.find((line) => line.qty > 0 && line.unitPrice === null);
}

/** The first line that exceeds its product's `availability`. Each product must occur once. */
export function findShortage(
  lines: readonly { productId: string; name: string; qty: number }[],
  availability: ReadonlyMap<string, number>,
): { name: string; requested: number; available: number } | null {
  for (const { productId, name, qty } of lines) {
    const available = availability.get(productId) ?? 0;
    if (qty > available) return { name, requested: qty, available };
  }
  return null;
}

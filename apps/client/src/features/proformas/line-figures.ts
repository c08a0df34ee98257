import { DecimalQuantity, Quantity, SignedAmount, UnitPrice } from "@iom/core/contract/fields";
import type { SupplierProduct } from "@iom/core/contract/suppliers";
import type { Currency } from "@iom/core/money/currency";
import { toDecimal, type Decimal } from "@iom/core/money/decimal";
import { z } from "zod";
import type { ReviewLine } from "./review-values";

// The parts of a line that a figure needs, so that it shows while the rest is still being typed.
export const PricedLine = z.object({ pricedQty: DecimalQuantity, unitPrice: UnitPrice });
export const CountedLine = z.object({ pricedQty: DecimalQuantity, unitsPerPricedUnit: Quantity });
export const PricedCharge = z.object({ amount: SignedAmount });
const ComparableLine = z.object({ unitPrice: UnitPrice, unitsPerPricedUnit: Quantity });

/** The change in the price of one stock unit, in percent. Null when they cannot be compared. */
export function computePriceChange(
  line: ReviewLine,
  currency: Currency,
  lastOrder: SupplierProduct,
): Decimal | null {
  const current = ComparableLine.safeParse(line).data;
  if (!current || currency !== lastOrder.lastCurrency) return null;
  const price = toDecimal(current.unitPrice).times(lastOrder.unitsPerPricedUnit);
  const lastPrice = toDecimal(lastOrder.lastUnitPrice).times(current.unitsPerPricedUnit);
  return lastPrice.eq(0) ? null : price.minus(lastPrice).times(100).div(lastPrice);
}

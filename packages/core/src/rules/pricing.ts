import { roundMoney, type Currency } from "../money/currency";
import {
  applyPercent,
  roundDecimal,
  toDecimal,
  UNIT_PRICE_SCALE,
  ZERO,
  type DecimalString,
} from "../money/decimal";

export interface PriceSources {
  override: DecimalString | null;
  unitCost: DecimalString | null;
  markupPct: DecimalString | null;
  basePrice: DecimalString | null;
}

/** Null without a markup above zero, since that price would be the cost itself. */
export function computeSuggestedPrice(
  { unitCost, markupPct }: Pick<PriceSources, "unitCost" | "markupPct">,
  currency: Currency,
): DecimalString | null {
  if (unitCost === null || markupPct === null) return null;
  const cost = toDecimal(unitCost);
  const markup = applyPercent(cost, markupPct);
  if (markup.lte(ZERO)) return null;

  const exactPrice = markup.plus(cost);
  const price = roundMoney(exactPrice, currency);
  // Whole cents can round away the entire markup of a very cheap item.
  return (price.gt(cost) ? price : roundDecimal(exactPrice, UNIT_PRICE_SCALE)).toString();
}

export const PRICE_SOURCES = ["override", "markup", "basePrice"] as const;

export interface ResolvedPrice {
  price: DecimalString | null;
  source: (typeof PRICE_SOURCES)[number] | null;
}

/** The override, else the landed cost plus the markup, else the base price. */
export function resolvePrice(sources: PriceSources, currency: Currency): ResolvedPrice {
  const { override, basePrice } = sources;
  if (override !== null) return { price: override, source: "override" };
  const suggestedPrice = computeSuggestedPrice(sources, currency);
  if (suggestedPrice !== null) return { price: suggestedPrice, source: "markup" };
  return { price: basePrice, source: basePrice === null ? null : "basePrice" };
}

/** Null is "on request". */
export function computeStorePrice(sources: PriceSources, currency: Currency): DecimalString | null {
  return resolvePrice(sources, currency).price;
}

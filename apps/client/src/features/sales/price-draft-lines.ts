import type { Offer } from "@iom/core/contract/pricing";
import { SalesLineInput } from "@iom/core/contract/sales";
import { roundMoney, type Currency } from "@iom/core/money/currency";
import { toNullableDecimal, type Decimal } from "@iom/core/money/decimal";
import { HIDDEN, isHidden, omitHidden, type Hidden } from "@iom/core/permissions";
import { computeMargin, type Margin } from "@iom/core/rules/margin";
import { computeLineNet } from "@iom/core/rules/sales-totals";

export interface PricedDraftLine extends SalesLineInput {
  /** Undefined on a line without stock. */
  offer: Offer | undefined;
  net: Decimal;
}

/** Null while the line is not completely typed, or its product's offer is loading. */
export function priceDraftLine(
  draft: unknown,
  offer: Offer | undefined,
  currency: Currency,
): PricedDraftLine | null {
  const line = SalesLineInput.safeParse(draft).data;
  if (!line || (line.productId !== null && !offer)) return null;
  return { ...line, offer, net: computeLineNet(line, currency) };
}

/** From the stock's value where there is stock, as issuing will take it. */
function estimateCost(qty: number, offer: Offer, currency: Currency): Decimal | null {
  const hasStock = offer.onHand > 0;
  const value = toNullableDecimal(omitHidden(hasStock ? offer.stockValue : offer.unitCost) ?? null);
  return value && roundMoney(value.times(qty).div(hasStock ? offer.onHand : 1), currency);
}

/** Null without goods: a line without stock has no margin. */
export function estimateMargin(
  lines: readonly PricedDraftLine[],
  currency: Currency,
): Margin | Hidden | null {
  if (lines.some((line) => isHidden(line.offer?.unitCost))) return HIDDEN;
  const sales = lines.flatMap(({ net, qty, offer }) =>
    offer ? [{ net, cost: estimateCost(qty, offer, currency) }] : [],
  );
  return sales.length > 0 ? computeMargin(sales, currency) : null;
}

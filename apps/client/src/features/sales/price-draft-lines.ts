import type { Offer } from "@iom/core/contract/pricing";
import { SalesLineInput } from "@iom/core/contract/sales";
import { roundMoney, type Currency } from "@iom/core/money/currency";
import { toNullableDecimal, type Decimal } from "@iom/core/money/decimal";
import { HIDDEN, isHidden, omitHidden, type Hidden } from "@iom/core/permissions";
import { computeMargin, type Margin } from "@iom/core/rules/margin";
import { computeLineNet, type PricedSalesLine } from "@iom/core/rules/sales-totals";

export interface PricedDraftLine extends PricedSalesLine {
  offer: Offer;
  net: Decimal;
}

/** Null while the line is not completely typed. */
export function priceDraftLine(
  draft: unknown,
  offer: Offer | undefined,
  currency: Currency,
): PricedDraftLine | null {
  const fields = SalesLineInput.safeParse(draft).data;
  if (!fields || !offer) return null;
  const line = { ...fields, offer, vatPct: offer.vatPct };
  return { ...line, net: computeLineNet(line, currency) };
}

/** From the stock's value where there is stock, as issuing will take it. */
function estimateCost({ qty, offer }: PricedDraftLine, currency: Currency): Decimal | null {
  const hasStock = offer.onHand > 0;
  const value = toNullableDecimal(omitHidden(hasStock ? offer.stockValue : offer.unitCost) ?? null);
  return value && roundMoney(value.times(qty).div(hasStock ? offer.onHand : 1), currency);
}

export function estimateMargin(
  lines: readonly PricedDraftLine[],
  currency: Currency,
): Margin | Hidden {
  if (lines.some((line) => isHidden(line.offer.unitCost))) return HIDDEN;
  const sales = lines.map((line) => ({ net: line.net, cost: estimateCost(line, currency) }));
  return computeMargin(sales, currency);
}

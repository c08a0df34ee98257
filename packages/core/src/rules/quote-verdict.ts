import type { Currency } from "../money/currency";
import {
  applyPercent,
  sumDecimals,
  sumIfKnown,
  toDecimal,
  type Decimal,
  type DecimalString,
} from "../money/decimal";
import { measureCargo, type Cargo } from "./container-fill";
import { computeHighestPrice } from "./highest-price";
import { computeLineAmount } from "./import-totals";
import { computeMargin, type Margin } from "./margin";
import type { ResolvedPrice } from "./pricing";
import type { QuoteAssumptions } from "./quote-assumptions";
import { computeQuoteCosts, type CostedQuoteLine, type Quote } from "./quote-costs";

/** Worst first. */
const LINE_OUTCOMES = ["loss", "belowTarget", "noCost", "noPrice", "onTarget"] as const;

export type LineOutcome = (typeof LINE_OUTCOMES)[number];

export interface LineVerdict extends CostedQuoteLine {
  outcome: LineOutcome;
  sellingPrice: DecimalString | null;
  priceSource: ResolvedPrice["source"] | "typed";
  /** Every unit at `sellingPrice`. */
  revenue: Decimal | null;
  margin: Margin | null;
  /** Per priced unit, in the quote's currency. Zero when no price reaches the target margin. */
  highestPrice: Decimal | null;
}

export interface QuoteVerdict {
  /** Worst first. */
  lines: LineVerdict[];
  cargo: Cargo | null;
  /** Null while a line's cost is unknown. */
  total: Decimal | null;
  /** Over the lines that have both a cost and a price. */
  margin: Margin;
}

function getOutcome(
  { total, revenue, margin }: Pick<LineVerdict, "total" | "revenue" | "margin">,
  { targetMarginPct }: QuoteAssumptions,
): LineOutcome {
  if (!total) return "noCost";
  if (!revenue) return "noPrice";
  if (revenue.lt(total)) return "loss";
  // The rounded percentage, so that a line shown at the target is never called below it.
  return toDecimal(margin?.pct ?? 0).lt(targetMarginPct?.value ?? 0) ? "belowTarget" : "onTarget";
}

function compareLines(a: LineVerdict, b: LineVerdict): number {
  const outcomeOrder = LINE_OUTCOMES.indexOf(a.outcome) - LINE_OUTCOMES.indexOf(b.outcome);
  return outcomeOrder || toDecimal(a.margin?.pct ?? 0).cmp(b.margin?.pct ?? 0);
}

/**
 * Judges each line at today's selling price. A price that follows the cost by a markup is taken as
 * it stands too: recomputed from the expected cost, it would pass every quote.
 */
export function computeQuoteVerdict(
  quote: Quote,
  assumptions: QuoteAssumptions,
  baseCurrency: Currency,
): QuoteVerdict {
  const { exchangeRate, targetMarginPct } = assumptions;
  const linesAmount = sumDecimals(
    quote.lines.map((line) => computeLineAmount(line, quote.currency)),
  );
  const chargesAmount = sumDecimals(quote.charges.map((charge) => charge.amount));

  function findHighestPrice(line: CostedQuoteLine, revenue: Decimal): Decimal | null {
    if (!exchangeRate || !targetMarginPct) return null;
    const maxTotal = revenue.minus(applyPercent(revenue, targetMarginPct.value));
    return computeHighestPrice(line, maxTotal, {
      exchangeRate: exchangeRate.value,
      otherLinesAmount: linesAmount.minus(computeLineAmount(line, quote.currency)),
      chargesAmount,
    });
  }

  function judgeLine(line: CostedQuoteLine): LineVerdict {
    const { typed, product, total } = line;
    const sellingPrice = typed?.sellingPrice ?? product?.price ?? null;
    const revenue = sellingPrice === null ? null : toDecimal(sellingPrice).times(line.qty);
    const margin = revenue && total && computeMargin([{ net: revenue, cost: total }], baseCurrency);
    return {
      ...line,
      outcome: getOutcome({ total, revenue, margin }, assumptions),
      sellingPrice,
      priceSource: typed?.sellingPrice ? "typed" : (product?.priceSource ?? null),
      revenue,
      margin,
      highestPrice: revenue && findHighestPrice(line, revenue),
    };
  }

  const lines = computeQuoteCosts(quote, assumptions, baseCurrency)
    .map(judgeLine)
    .sort(compareLines);
  const sales = lines.flatMap(({ revenue, total }) =>
    revenue ? { net: revenue, cost: total } : [],
  );
  return {
    lines,
    cargo: measureCargo(lines),
    total: sumIfKnown(lines.map((line) => line.total)),
    margin: computeMargin(sales, baseCurrency),
  };
}

import { toMoneyString, type Currency } from "../money/currency";
import { ZERO, type DecimalSource, type DecimalString } from "../money/decimal";

export interface Margin {
  /** Null when no line has a cost. */
  amount: DecimalString | null;
  /** A share of the price before VAT. */
  pct: DecimalString | null;
  /** Lines left out because their cost is missing. */
  missingCostCount: number;
}

export interface CostedSale {
  net: DecimalSource;
  cost: DecimalSource | null;
}

export function computeMargin(lines: readonly CostedSale[], currency: Currency): Margin {
  let net = ZERO;
  let amount = ZERO;
  let missingCostCount = 0;
  for (const line of lines) {
    if (line.cost === null) {
      missingCostCount++;
      continue;
    }
    net = net.plus(line.net);
    amount = amount.plus(line.net).minus(line.cost);
  }
  return {
    amount: missingCostCount === lines.length ? null : toMoneyString(amount, currency),
    pct: net.eq(0) ? null : amount.times(100).div(net).toFixed(1),
    missingCostCount,
  };
}

import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { isHidden, type Hidden } from "@iom/core/permissions";
import { computeMargin } from "@iom/core/rules/margin";
import type { ReactNode } from "react";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { Row } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

/** Keeps the amounts of a column aligned, whether a share has a decimal or not. */
const PERCENT_WIDTH = 40;

interface UnitMarginProps {
  price: DecimalString;
  unitCost: DecimalString | Hidden;
}

/** The margin on one unit, as an amount and as a share of the price. */
export function UnitMargin({ price, unitCost }: UnitMarginProps): ReactNode {
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  if (isHidden(unitCost)) return <Amount value={unitCost} />;

  const { amount, pct } = computeMargin([{ net: price, cost: unitCost }], baseCurrency);
  return (
    <Row gap="sm" align="baseline">
      <Amount value={amount} color={toDecimal(price).lt(unitCost) ? "danger" : "success"} />
      {pct !== null && (
        <Caption align="right" style={{ minWidth: PERCENT_WIDTH }}>
          {formatter.formatPercent(pct)}
        </Caption>
      )}
    </Row>
  );
}

import type { PricedSalesLine } from "@iom/core/rules/sales-totals";
import type { ReactNode } from "react";
import { Amount } from "../../ui/amount";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

export function UnitPrice({ unitPrice, discountPct }: Omit<PricedSalesLine, "qty">): ReactNode {
  const formatter = useFormatter();
  return (
    <>
      <Amount value={unitPrice} isUnitPrice />
      {discountPct !== null && <Caption>{`−${formatter.formatPercent(discountPct)}`}</Caption>}
    </>
  );
}

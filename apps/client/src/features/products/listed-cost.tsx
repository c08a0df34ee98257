import type { DecimalString } from "@iom/core/money/decimal";
import { roundUnitCost } from "@iom/core/money/round-unit-cost";
import { isHidden, type Hidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";

/** A landed cost, short enough to scan down a column. The product's page has every decimal. */
export function ListedCost({ value }: { value: DecimalString | Hidden | null }): ReactNode {
  const { baseCurrency } = useCompany();
  if (value === null || isHidden(value)) return <Amount value={value} />;
  return <Amount value={roundUnitCost(value, baseCurrency)} isUnitPrice />;
}

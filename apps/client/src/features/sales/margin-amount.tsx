import { isHidden, type Hidden } from "@iom/core/permissions";
import type { Margin } from "@iom/core/rules/margin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import type { TextVariant } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

interface MarginAmountProps {
  margin: Margin | Hidden;
  variant?: TextVariant;
}

export function MarginAmount({ margin, variant }: MarginAmountProps): ReactNode {
  if (isHidden(margin)) return <Amount variant={variant} value={margin} />;
  return (
    <Amount
      variant={variant}
      value={margin.amount}
      color={Number(margin.amount) < 0 ? "danger" : "success"}
    />
  );
}

/** The margin's share of the price, and the lines that it leaves out. */
export function useMarginNote(margin: Margin | Hidden | null): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (margin === null || isHidden(margin) || margin.pct === null) return undefined;

  const share = t("sales.marginShare", { share: formatter.formatPercent(margin.pct) });
  if (margin.missingCostCount === 0) return share;
  return `${share} · ${t("sales.marginLeftOut", { count: margin.missingCostCount })}`;
}

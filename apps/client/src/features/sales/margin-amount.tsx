import { isHidden, type Hidden } from "@iom/core/permissions";
import type { Margin } from "@iom/core/rules/margin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Caption, type TextProps } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

interface MarginAmountProps extends TextProps {
  margin: Pick<Margin, "amount"> | Hidden;
}

function getMarginColor(amount: Margin["amount"]): TextProps["color"] {
  if (Number(amount) === 0) return "text";
  return Number(amount) < 0 ? "danger" : "success";
}

export function MarginAmount({ margin, ...textProps }: MarginAmountProps): ReactNode {
  if (isHidden(margin)) return <Amount {...textProps} value={margin} />;
  return <Amount {...textProps} value={margin.amount} color={getMarginColor(margin.amount)} />;
}

export function MarginShare({ margin }: { margin: Margin | Hidden }): ReactNode {
  const formatter = useFormatter();
  if (isHidden(margin) || margin.pct === null) return null;
  return <Caption>{formatter.formatPercent(margin.pct)}</Caption>;
}

/** The margin's share of the price, and the lines that it leaves out. */
export function useMarginNote(
  margin: Margin | Hidden | null,
  showsShare = true,
): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (margin === null || isHidden(margin) || margin.pct === null) return undefined;

  const notes = [
    showsShare && t("sales.marginShare", { share: formatter.formatPercent(margin.pct) }),
    margin.missingCostCount > 0 && t("sales.marginLeftOut", { count: margin.missingCostCount }),
  ];
  return notes.filter(Boolean).join(" · ") || undefined;
}

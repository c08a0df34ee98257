import type { LineVerdict } from "@iom/core/rules/quote-verdict";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

export const OUTCOME_TONES = {
  loss: "danger",
  belowTarget: "warning",
  noCost: "info",
  noPrice: "info",
  onTarget: "success",
} as const;

export function LineMargin({ line: { outcome, margin } }: { line: LineVerdict }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!margin) {
    return (
      <Text color="textMuted">
        {t(outcome === "noPrice" ? "verdicts.noPrice" : "verdicts.unknown")}
      </Text>
    );
  }
  // Goods that are given away have a loss, and no price that it is a share of.
  if (margin.pct === null) return <Amount value={margin.amount} color="danger" />;
  return (
    <Text variant="strong" color={OUTCOME_TONES[outcome]}>
      {formatter.formatPercent(margin.pct)}
    </Text>
  );
}

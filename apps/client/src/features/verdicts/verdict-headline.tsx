import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { OUTCOME_TONES } from "./line-margin";
import type { AssumptionRow } from "./use-assumption-rows";
import type { Verdict } from "./use-verdict";
import { useVerdictTexts } from "./use-verdict-texts";

interface VerdictHeadlineProps {
  verdict: Verdict;
  missingRows: readonly AssumptionRow[];
  onEnterAssumptions: () => void;
}

/** The worst outcome among the lines, what to do about it, and what the verdict lacks. */
export function VerdictHeadline(props: VerdictHeadlineProps): ReactNode {
  const { verdict, missingRows, onEnterAssumptions } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatSupplierPrice } = useVerdictTexts();
  const { lines, assumptions, sources } = verdict;
  const [worstLine] = lines;
  if (!worstLine) return null;

  const { outcome, highestPrice } = worstLine;
  const unmeasuredCount = lines.filter((line) => line.volumeM3 === null).length;
  const missingNames = missingRows.map(({ key }) => t(`verdicts.assumptions.${key}`).toLowerCase());
  const { targetMarginPct } = assumptions;
  const target = formatter.formatPercent(targetMarginPct?.value ?? 0);

  function getTitle(): string {
    if (outcome === "onTarget") {
      return t(targetMarginPct ? "verdicts.headline.onTarget" : "verdicts.headline.noLoss", {
        target,
      });
    }
    const count = lines.filter((line) => line.outcome === outcome).length;
    return t(`verdicts.headline.${outcome}`, { count, target });
  }

  return (
    <Banner tone={OUTCOME_TONES[outcome]} title={getTitle()}>
      {outcome !== "onTarget" && highestPrice?.gt(0) && (
        <Text>
          {t("verdicts.advice", {
            name: worstLine.description,
            target,
            highestPrice: formatSupplierPrice(highestPrice, sources.currency, worstLine),
            unitPrice: formatSupplierPrice(worstLine.unitPrice, sources.currency, worstLine),
          })}
        </Text>
      )}
      {unmeasuredCount > 0 && (
        <Text>{t("verdicts.missing.volume", { count: unmeasuredCount })}</Text>
      )}
      {lines.some((line) => line.outcome === "noPrice") && (
        <Text>{t("verdicts.missing.price")}</Text>
      )}
      {missingNames.length > 0 && (
        <>
          <Text>{t("verdicts.missing.assumptions", { names: missingNames.join(", ") })}</Text>
          <Row>
            <Button label={t("verdicts.assumptions.enter")} onPress={onEnterAssumptions} />
          </Row>
        </>
      )}
    </Banner>
  );
}

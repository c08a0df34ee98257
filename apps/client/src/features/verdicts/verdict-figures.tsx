import { findTightestFill, type Cargo } from "@iom/core/rules/container-fill";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { useFormatter } from "../../ui/use-formatter";
import type { Verdict } from "./use-verdict";
import { useVerdictTexts } from "./use-verdict-texts";

function FillFigure({ cargo, onPress }: { cargo: Cargo; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatContainers, formatFill, formatVolumeM3 } = useVerdictTexts();
  const fill = findTightestFill(cargo);
  const note = t("verdicts.fill.note", {
    volume: formatVolumeM3(cargo.volumeM3),
    containers: formatContainers(fill),
  });
  return (
    <KeyFigure label={t("verdicts.fill.title")} note={note} onPress={onPress}>
      {formatFill(fill)}
    </KeyFigure>
  );
}

interface VerdictFiguresProps {
  verdict: Verdict;
  onOpenFill: () => void;
}

/** A figure that is unknown is left out: the headline says what it lacks. */
export function VerdictFigures({ verdict, onOpenFill }: VerdictFiguresProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { lines, total, margin, cargo } = verdict;
  const { baseCurrency } = verdict.sources;
  if (!total && !margin.pct && !cargo) return null;

  const lineCount = lines.length;
  const judgedCount = lines.filter((line) => line.margin).length;
  const marginNote = t(
    judgedCount < lineCount ? "verdicts.partialMarginNote" : "verdicts.marginNote",
    {
      amount: margin.amount && formatter.formatMoney(margin.amount, baseCurrency),
      judgedCount,
      lineCount,
    },
  );

  return (
    <KeyFigures>
      {margin.pct && (
        <KeyFigure label={t("verdicts.expectedMargin")} note={marginNote}>
          {formatter.formatPercent(margin.pct)}
        </KeyFigure>
      )}
      {total && (
        <KeyFigure label={t("verdicts.expectedCost")} note={t("verdicts.expectedCostNote")}>
          {formatter.formatMoney(total, baseCurrency)}
        </KeyFigure>
      )}
      {cargo && <FillFigure cargo={cargo} onPress={onOpenFill} />}
    </KeyFigures>
  );
}

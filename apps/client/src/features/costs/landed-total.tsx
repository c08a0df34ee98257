import type { CostSheet } from "@iom/core/contract/costs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { KeyFigure } from "../../ui/key-figures";

export function getCostCaveat({
  isIncomplete,
  isEstimated,
}: CostSheet): "incomplete" | "estimated" | undefined {
  if (isIncomplete) return "incomplete";
  return isEstimated ? "estimated" : undefined;
}

export function LandedTotalFigure({ sheet }: { sheet: CostSheet | undefined }): ReactNode {
  const { t } = useTranslation();
  const caveat = sheet && getCostCaveat(sheet);
  return (
    <KeyFigure label={t("costs.landedTotal")} note={caveat && t(`costs.${caveat}`)}>
      {sheet && <Amount variant="figure" value={sheet.total} />}
    </KeyFigure>
  );
}

import type { CostSheet } from "@iom/core/contract/costs";
import { isHidden } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { KeyFigure } from "../../ui/key-figures";
import { CostDetailDialog } from "./cost-detail-dialog";

export function getCostCaveat({
  isIncomplete,
  isEstimated,
}: CostSheet): "incomplete" | "estimated" | undefined {
  if (isIncomplete) return "incomplete";
  return isEstimated ? "estimated" : undefined;
}

export function LandedTotalFigure({ sheet }: { sheet: CostSheet | undefined }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("costs.landedTotal");
  const caveat = sheet && getCostCaveat(sheet);
  const notes = [
    caveat && t(`costs.${caveat}`),
    sheet?.sharesByType.length === 0 && t("costs.goodsOnly"),
  ];
  const hasDetail = sheet && !isHidden(sheet.total);
  return (
    <>
      <KeyFigure
        label={title}
        note={notes.filter(Boolean).join(" · ") || undefined}
        onPress={hasDetail ? () => setIsOpen(true) : undefined}
      >
        {sheet && <Amount variant="figure" value={sheet.total} />}
      </KeyFigure>
      {isOpen && sheet && (
        <CostDetailDialog
          sheet={sheet}
          selection={{ title, lines: sheet.lines }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

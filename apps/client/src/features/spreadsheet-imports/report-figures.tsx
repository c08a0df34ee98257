import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import { omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";

const OUTCOMES = ["created", "updated", "unchanged"] as const;

export function ReportFigures({ report }: { report: SpreadsheetReport }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stock = omitHidden(report.openingStock);
  const missingCostCount = stock?.missingCostCount ?? 0;
  return (
    <Stack gap="sm">
      {stock && (
        <KeyFigures>
          <KeyFigure label={t("spreadsheetImports.units")}>
            {formatter.formatNumber(stock.qty)}
          </KeyFigure>
          <KeyFigure
            label={t("spreadsheetImports.fields.stockValue")}
            note={
              missingCostCount > 0
                ? t("dashboard.missingCosts", { count: missingCostCount })
                : undefined
            }
          >
            <Amount variant="figure" value={stock.value} />
          </KeyFigure>
        </KeyFigures>
      )}
      {report.amountDue !== null && (
        <KeyFigures>
          <KeyFigure label={t("spreadsheetImports.fields.amountDue")}>
            <Amount variant="figure" value={report.amountDue} />
          </KeyFigure>
        </KeyFigures>
      )}
      <KeyFigures>
        {OUTCOMES.map((outcome) => (
          <KeyFigure key={outcome} label={t(`spreadsheetImports.${outcome}`)}>
            {formatter.formatNumber(report[`${outcome}Count`])}
          </KeyFigure>
        ))}
      </KeyFigures>
    </Stack>
  );
}

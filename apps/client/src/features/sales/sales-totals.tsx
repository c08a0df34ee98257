import { computeSalesTotals, type PricedSalesLine } from "@iom/core/rules/sales-totals";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { useFormatter } from "../../ui/use-formatter";

export function SalesTotals({ lines }: { lines: readonly PricedSalesLine[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { net, vatGroups, total } = computeSalesTotals(lines, useCompany().baseCurrency);
  return (
    <>
      <Fact label={t("sales.net")}>
        <Amount value={net} />
      </Fact>
      {vatGroups.map(({ vatPct, vat }) => (
        <Fact key={vatPct} label={t("sales.vatAt", { rate: formatter.formatPercent(vatPct) })}>
          <Amount value={vat} />
        </Fact>
      ))}
      <Fact label={t("sales.gross")} isStrong>
        <Amount variant="strong" value={total} />
      </Fact>
    </>
  );
}

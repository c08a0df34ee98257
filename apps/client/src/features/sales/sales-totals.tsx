import type { SalesTotals, VatTreatment } from "@iom/core/rules/sales-totals";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { useFormatter } from "../../ui/use-formatter";

interface TotalFactsProps {
  totals: SalesTotals;
  vatTreatment: VatTreatment;
}

export function TotalFacts({ totals, vatTreatment }: TotalFactsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const vatFacts = totals.vatGroups.map(({ vatPct, vat }) => (
    <Fact key={vatPct} label={t("sales.vatAt", { rate: formatter.formatPercent(vatPct) })}>
      <Amount value={vat} />
    </Fact>
  ));
  return (
    <>
      <Fact label={t("sales.net")}>
        <Amount value={totals.netTotal} />
      </Fact>
      {vatTreatment === "domestic" ? (
        vatFacts
      ) : (
        <Fact label={t("sales.vat")}>{t(`stores.vatTreatments.${vatTreatment}`)}</Fact>
      )}
      <Fact label={t("sales.gross")} isStrong>
        <Amount variant="strong" value={totals.total} />
      </Fact>
    </>
  );
}

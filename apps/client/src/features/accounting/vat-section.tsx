import type { AccountingSummary, Period } from "@iom/core/contract/accounting";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DownloadSection } from "../../ui/download/download-section";
import { EmptyNote } from "../../ui/empty-state";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";
import { sumRows, TotalsTable, type TotalsRow } from "./totals-table";

interface VatSectionProps {
  period: Period;
  summary: AccountingSummary;
}

export function VatSection({
  period,
  summary: { vatTotals, documents },
}: VatSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rows = vatTotals.map(({ vatTreatment, vatPct, net, vat }): TotalsRow => ({
    label: formatter.formatPercent(vatPct),
    detail: vatTreatment === "domestic" ? undefined : t(`accounting.accounts.${vatTreatment}`),
    amounts: [net, vat],
  }));
  const [net, vat] = sumRows(rows);
  const agreesWithDocuments = net.eq(documents.net) && vat.eq(documents.vat);

  return (
    <DownloadSection
      title={t("accounting.vatByRate")}
      request={{ endpoint: "exportVat", input: period }}
    >
      {rows.length === 0 ? (
        <EmptyNote>{t("accounting.noDocuments")}</EmptyNote>
      ) : (
        <Stack gap="sm">
          <TotalsTable
            headings={[t("accounting.rate"), t("accounting.sales"), t("sales.vat")]}
            rows={rows}
          />
          <Status
            tone={agreesWithDocuments ? "success" : "danger"}
            label={t(agreesWithDocuments ? "accounting.vatAgrees" : "accounting.vatDiffers")}
          />
        </Stack>
      )}
    </DownloadSection>
  );
}

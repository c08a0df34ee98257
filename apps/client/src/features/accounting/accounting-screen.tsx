import { Period, type AccountingSummary } from "@iom/core/contract/accounting";
import { isHidden } from "@iom/core/permissions";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { useQuery } from "../../data/use-query";
import type { RouteProps } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Columns } from "../../ui/columns";
import { DownloadSection } from "../../ui/download/download-section";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LedgerRow } from "../../ui/ledger-row";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { JournalSection } from "./journal-section";
import { PeriodPicker } from "./period-picker";
import { getPeriod } from "./periods";
import { StockValueSection } from "./stock-value-section";
import { VatSection } from "./vat-section";

interface ReportProps {
  period: Period;
  summary: AccountingSummary;
}

function DocumentsSection({ period, summary: { documents } }: ReportProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <DownloadSection
      title={t("accounting.documents")}
      request={{ endpoint: "exportInvoiceArchive", input: period }}
    >
      <Stack gap="sm">
        <Stack>
          <LedgerRow label={t("sales.invoice.list")}>
            {formatter.formatNumber(documents.invoiceCount)}
          </LedgerRow>
          <LedgerRow label={t("sales.credit.list")}>
            {formatter.formatNumber(documents.creditNoteCount)}
          </LedgerRow>
        </Stack>
        <Caption>{t("accounting.documentsHint")}</Caption>
      </Stack>
    </DownloadSection>
  );
}

function Report({ period, summary }: ReportProps): ReactNode {
  const { documents, accountTotals, stock } = summary;
  const { t } = useTranslation();
  const aside = (
    <>
      <DocumentsSection period={period} summary={summary} />
      {!isHidden(stock) && <StockValueSection date={period.to} stock={stock} />}
    </>
  );
  return (
    <>
      <KeyFigures>
        <KeyFigure label={t("accounting.sales")} note={t("accounting.salesNote")}>
          <Amount variant="figure" value={documents.net} />
        </KeyFigure>
        <KeyFigure label={t("accounting.accounts.vat")}>
          <Amount variant="figure" value={documents.vat} />
        </KeyFigure>
      </KeyFigures>
      <Columns aside={aside}>
        <JournalSection period={period} accountTotals={accountTotals} />
        <VatSection period={period} summary={summary} />
      </Columns>
    </>
  );
}

export function AccountingScreen({ route: { params } }: RouteProps<"Accounting">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const period = Period.safeParse(params).data ?? getPeriod("lastMonth", today);
  const query = useQuery("getAccountingSummary", period);

  return (
    <Screen title={t("accounting.title")}>
      <PeriodPicker
        initialPeriod={period}
        onChange={(next) => navigation.setParams(next as never)}
      />
      {query.data ? (
        <Report period={period} summary={query.data} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

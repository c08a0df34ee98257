import type { StockSummary } from "@iom/core/contract/accounting";
import type { CalendarDate } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { DownloadSection } from "../../ui/download/download-section";
import { LedgerRow } from "../../ui/ledger-row";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";

export function StockValueSection({
  date,
  stock,
}: {
  date: CalendarDate;
  stock: StockSummary;
}): ReactNode {
  const { value, missingCostCount, missingCostProducts } = stock;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();

  return (
    <DownloadSection
      title={t("accounting.stock")}
      request={{ endpoint: "exportStockValue", input: { date } }}
    >
      <Stack gap="sm">
        <Stack>
          <LedgerRow
            label={t("accounting.stockOn", { date: formatter.formatDate(date) })}
            details={[t("accounting.stockHint")]}
          >
            <Amount variant="strong" value={value} />
          </LedgerRow>
          {missingCostProducts.map(({ id, sku, name }) => (
            <LedgerRow
              key={id}
              label={sku}
              details={[name]}
              onPress={() => navigator.open({ screen: "Product", params: { id } })}
            >
              <Amount value={null} />
            </LedgerRow>
          ))}
        </Stack>
        {missingCostCount > 0 && (
          <Banner tone="warning" title={t("accounting.missingCosts", { count: missingCostCount })}>
            {missingCostCount > missingCostProducts.length && t("accounting.moreInFile")}
          </Banner>
        )}
      </Stack>
    </DownloadSection>
  );
}

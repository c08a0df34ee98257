import type { ProductForecast } from "@iom/core/contract/restock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LedgerRow } from "../../ui/ledger-row";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { Units } from "../stock/units";
import { OrderByDate, RunOutDate } from "./forecast-dates";
import { LeadTimeRow } from "./lead-time";
import { PaceRow } from "./pace-row";

function IncomingLots({ forecast }: { forecast: ProductForecast }): ReactNode {
  const { incomingLots, gaps, coveredUntil } = forecast;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  return (
    <>
      {incomingLots.map(({ id, importId, ref, qty, arrival }) => (
        <LedgerRow
          key={id}
          label={ref}
          details={
            arrival
              ? [formatter.formatDate(arrival.date), t(`restock.arrivalSources.${arrival.source}`)]
              : [t("restock.undated")]
          }
          onPress={() => navigator.open(toRecord("Import", importId))}
        >
          <Units value={qty} isChange />
        </LedgerRow>
      ))}
      {gaps.map(({ startsOn, dayCount }) => (
        <LedgerRow
          key={startsOn}
          label={t("restock.gapFrom", { date: formatter.formatDate(startsOn) })}
        >
          {t("restock.days", { count: dayCount })}
        </LedgerRow>
      ))}
      {gaps.length > 0 && coveredUntil !== null && (
        <LedgerRow label={t("restock.coveredUntil")}>
          {formatter.formatDate(coveredUntil)}
        </LedgerRow>
      )}
    </>
  );
}

export function ProductForecastSection({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getProductForecast", { id: productId });
  const forecast = query.data;
  if (!forecast) {
    return (
      <Section title={t("restock.forecast")}>
        <QueryPlaceholder query={query} />
      </Section>
    );
  }

  const { leadTime, watcherCount, waitingQty } = forecast;
  return (
    <Stack gap="md">
      <KeyFigures>
        <KeyFigure label={t("restock.orderBy")}>
          <OrderByDate dates={forecast} variant="figure" />
        </KeyFigure>
        <KeyFigure label={t("restock.runsOut")}>
          <RunOutDate dates={forecast} variant="figure" />
        </KeyFigure>
      </KeyFigures>
      <Section title={t("restock.forecast")}>
        <PaceRow productId={productId} forecast={forecast} />
        {watcherCount > 0 && (
          <LedgerRow
            label={t("restock.watchers", { count: watcherCount })}
            details={[t("restock.watchersHint")]}
          >
            <Units value={waitingQty} />
          </LedgerRow>
        )}
        {leadTime ? (
          <LeadTimeRow leadTime={leadTime} showsSupplier />
        ) : (
          <LedgerRow label={t("restock.leadTime")}>{t("restock.noSupplier")}</LedgerRow>
        )}
        <IncomingLots forecast={forecast} />
      </Section>
    </Stack>
  );
}

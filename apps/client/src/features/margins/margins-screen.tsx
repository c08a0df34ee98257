import { MARGIN_GROUPINGS, type MarginGroup } from "@iom/core/contract/margins";
import type { CalendarDate } from "@iom/core/dates";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import { computeMargin } from "@iom/core/rules/margin";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useToday } from "../../data/member";
import { usePagedQuery } from "../../data/use-paged-query";
import type { RouteParams, RouteProps } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { getPeriod } from "../accounting/periods";
import { MarginAmount, useMarginNote } from "../sales/margin-amount";
import { MarginBreakdown } from "./margin-breakdown";
import { getLastMonths, type DateRange } from "./months";

const PERIODS = ["month", "quarter", "year", "lastYear"] as const;
const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

function getDateRange(period: (typeof PERIODS)[number], today: CalendarDate): DateRange {
  if (period === "lastYear") return getPeriod(period, today);
  return getLastMonths(today, MONTH_COUNTS[period]);
}

function PeriodFigures({ months }: { months: readonly MarginGroup[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const net = sumDecimals(months.map((month) => month.net));
  const uncostedNet = sumDecimals(months.map((month) => month.uncostedNet));
  const costedMonths = months.flatMap((month) => {
    const costedNet = toDecimal(month.net).minus(month.uncostedNet);
    return month.margin === null ? [] : [{ net: costedNet, cost: costedNet.minus(month.margin) }];
  });
  const margin = computeMargin(costedMonths, baseCurrency);
  const marginNote = useMarginNote(margin);
  const uncostedText = t("margins.uncosted", {
    amount: formatter.formatMoney(uncostedNet, baseCurrency),
  });
  const loss = sumDecimals(months.map((month) => month.loss));
  const lossText = t("margins.lost", { amount: formatter.formatMoney(loss, baseCurrency) });

  return (
    <>
      <KeyFigures>
        <KeyFigure label={t("margins.sales")} note={t("margins.basis")}>
          <Amount variant="figure" value={net} />
        </KeyFigure>
        <KeyFigure label={t("sales.margin")} note={marginNote}>
          <MarginAmount variant="figure" margin={months.length > 0 ? margin : { amount: "0" }} />
        </KeyFigure>
      </KeyFigures>
      {!uncostedNet.eq(0) && <Banner tone="warning" title={uncostedText} />}
      {!loss.eq(0) && (
        <Banner tone="warning" title={lossText}>
          <Text>{t("margins.lostHint")}</Text>
        </Banner>
      )}
    </>
  );
}

export function MarginsScreen({ route: { params } }: RouteProps<"Margins">): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const period = PERIODS.find((value) => value === params?.period) ?? "year";
  const groupBy = MARGIN_GROUPINGS.find((value) => value === params?.groupBy) ?? "month";
  const range = getDateRange(period, useToday());
  const months = usePagedQuery("listMargins", { groupBy: "month", ...range });
  if (!months.data) return <LoadingScreen title={t("margins.title")} query={months} />;

  const setParams = (changes: RouteParams["Margins"]): void =>
    navigation.setParams(changes as never);
  const periods = PERIODS.map((value) => ({ value, label: t(`margins.periods.${value}`) }));
  return (
    <Screen title={t("margins.title")}>
      <Stack gap="lg">
        <Tabs options={periods} value={period} onChange={(value) => setParams({ period: value })} />
        <PeriodFigures months={months.data} />
      </Stack>
      <MarginBreakdown
        groupBy={groupBy}
        range={range}
        onGroupBy={(value) => setParams({ groupBy: value })}
      />
    </Screen>
  );
}

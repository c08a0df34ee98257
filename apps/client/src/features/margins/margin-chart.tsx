import type { MarginGroup } from "@iom/core/contract/margins";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { BarChart } from "../../ui/chart/bar-chart";
import type { BarChartProps } from "../../ui/chart/bar-chart-props";
import { useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

interface MarginChartProps extends Pick<BarChartProps, "orientation"> {
  groups: readonly MarginGroup[];
  getLabel: (group: MarginGroup) => string;
}

/** Each bar is a group's sales, divided into cost and margin. */
export function MarginChart({ groups, getLabel, orientation }: MarginChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();

  const series = [
    { label: t("margins.cost"), color: colors.text },
    { label: t("sales.margin"), color: colors.success },
  ];
  if (groups.some((group) => !toDecimal(group.uncostedNet).eq(0))) {
    series.push({ label: t("common.costMissing"), color: colors.warning });
  }
  const bars = groups.map((group) => {
    const margin = group.margin ?? 0;
    const cost = toDecimal(group.net).minus(group.uncostedNet).minus(margin);
    const values = [cost, margin, group.uncostedNet].slice(0, series.length).map(Number);
    return { label: getLabel(group), values };
  });

  return (
    <BarChart
      title={t("margins.salesAndMargin")}
      series={series}
      bars={bars}
      orientation={orientation}
      formatValue={(value) => formatter.formatMoney(String(value), baseCurrency)}
      formatTick={(value) => formatter.formatNumber(String(value), 0, 0)}
    />
  );
}

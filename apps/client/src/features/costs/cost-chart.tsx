import type { CostSheet, CostSheetLine } from "@iom/core/contract/costs";
import { COST_TYPES } from "@iom/core/rules/cost-sharing";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { BarChart } from "../../ui/chart/bar-chart";
import { Stack } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { Caption } from "../../ui/text";
import { getSeriesColor, SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { listKinds, sumKind, type CostKind } from "./cost-figures";

const MAX_BAR_COUNT = 10;
const MAX_LABEL_LENGTHS = { narrow: 16, wide: 32 };
const ALL_KINDS: readonly CostKind[] = ["goods", ...COST_TYPES];

/** The chart's font has no glyphs beyond the Latin, Greek and Cyrillic scripts. */
const DRAWABLE_TEXT_PATTERN = /^[ -\u04ff\u2010-\u2026]*$/;

type Measure = "perCarton" | "perUnit" | "landedTotal";

function getLabel({ name, sku }: CostSheetLine, maxLength: number): string {
  const text = DRAWABLE_TEXT_PATTERN.test(name) ? name : sku;
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).trimEnd()}…` : text;
}

/** The part of the line that one bar stands for. Zero when it has no carton or no good unit. */
function getFraction({ qty, unitsPerCarton }: CostSheetLine, measure: Measure): number {
  if (measure === "landedTotal") return 1;
  if (qty === 0) return 0;
  return (measure === "perUnit" ? 1 : (unitsPerCarton ?? 0)) / qty;
}

export function CostChart({ sheet }: { sheet: CostSheet }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const theme = useTheme();
  const { baseCurrency } = useCompany();
  const [measure, setMeasure] = useState<Measure>("perUnit");

  const kinds = listKinds(sheet);
  const lines = sheet.lines.filter((line) => line.total !== null);
  const hasCartons = lines.some((line) => line.cartonCost !== null);
  const measures: Measure[] = hasCartons
    ? ["perUnit", "perCarton", "landedTotal"]
    : ["perUnit", "landedTotal"];
  const bars = lines
    .map((line) => ({
      label: getLabel(line, MAX_LABEL_LENGTHS[theme.isWide ? "wide" : "narrow"]),
      length: Number(line.total) * getFraction(line, measure),
      values: kinds.map((kind) => Number(sumKind([line], kind)) * getFraction(line, measure)),
    }))
    .filter((bar) => bar.length !== 0)
    .sort((a, b) => b.length - a.length);
  if (lines.length === 0) return null;

  return (
    <Stack style={{ paddingTop: SPACE.lg }}>
      <Tabs
        options={measures.map((value) => ({ value, label: t(`costs.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
      <BarChart
        title={t("costs.chart")}
        orientation="horizontal"
        series={kinds.map((kind) => ({
          label: t(`costs.type.${kind}`),
          color: getSeriesColor(theme, ALL_KINDS.indexOf(kind)),
        }))}
        bars={bars.slice(0, MAX_BAR_COUNT)}
        formatValue={(value) => formatter.formatMoney(String(value), baseCurrency)}
        formatTick={(value) =>
          formatter.formatUnitPrice(
            String(value),
            baseCurrency,
            Number.isInteger(value) ? 0 : undefined,
          )
        }
      />
      {bars.length > MAX_BAR_COUNT && (
        <Caption>{t("costs.chartLimit", { limit: MAX_BAR_COUNT })}</Caption>
      )}
    </Stack>
  );
}

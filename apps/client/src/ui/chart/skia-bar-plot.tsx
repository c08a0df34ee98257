import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { useFont } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { CartesianChart, HorizontalStackedBar, StackedBar } from "victory-native";
import { SPACE, useTheme } from "../theme";
import type { BarPlotProps } from "./bar-chart-props";
import { computeValueDomain } from "./value-domain";

const LABEL_FONT_SIZE = 12;
const VALUE_TICK_COUNT = 4;
const MAX_VERTICAL_LABEL_COUNT = { narrow: 6, wide: 12 };
const MAX_BAR_THICKNESS = 48;
/** The part of its slot that a bar fills. */
const BAR_FILL_RATIO = 0.6;

/** The font has no glyph for the narrow space of French numbers, and Skia has no fallback font. */
function replaceNarrowSpaces(text: string): string {
  return text.replaceAll("\u202f", "\u00a0");
}

export function SkiaBarPlot({ bars, colors, orientation, formatTick }: BarPlotProps): ReactNode {
  const theme = useTheme();
  const font = useFont(IBMPlexSans_400Regular, LABEL_FONT_SIZE);
  const isVertical = orientation === "vertical";
  const Bars = isVertical ? StackedBar : HorizontalStackedBar;

  const seriesKeys = colors.map((_, index) => `series${index}`);
  const data = bars.map((bar, index): Record<string, number> => {
    const values = seriesKeys.map((key, seriesIndex) => [key, bar.values[seriesIndex] ?? 0]);
    return { index, ...Object.fromEntries(values) };
  });

  const maxLabelCount = MAX_VERTICAL_LABEL_COUNT[theme.isWide ? "wide" : "narrow"];
  const labelStep = isVertical ? Math.ceil(bars.length / maxLabelCount) : 1;
  const axis = { font, labelColor: theme.colors.textMuted, labelOffset: SPACE.xs };
  const valueAxis = { ...axis, tickCount: VALUE_TICK_COUNT, lineColor: theme.colors.border };
  const barAxis = {
    ...axis,
    lineWidth: 0,
    tickCount: bars.length,
    tickValues: [...bars.keys()].filter((index) => (bars.length - 1 - index) % labelStep === 0),
  };
  const formatBar = (index: number): string => replaceNarrowSpaces(bars[index]?.label ?? "");
  const formatValue = (value: number): string => replaceNarrowSpaces(formatTick(value));
  const barDomain: [number, number] = [-0.5, bars.length - 0.5];
  const valueDomain = computeValueDomain(bars);

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={seriesKeys}
      orientation={orientation}
      padding={{ top: SPACE.sm, right: isVertical ? 0 : SPACE.xl }}
      domain={isVertical ? { x: barDomain, y: valueDomain } : { x: valueDomain }}
      domainPadding={isVertical ? 0 : { top: SPACE.lg, bottom: SPACE.lg }}
      xAxis={
        isVertical
          ? { ...barAxis, formatXLabel: formatBar }
          : { ...valueAxis, formatXLabel: formatValue }
      }
      yAxis={[
        isVertical
          ? { ...valueAxis, formatYLabel: formatValue }
          : { ...barAxis, formatYLabel: formatBar },
      ]}
    >
      {({ points, chartBounds }) => {
        const { left, right, top, bottom } = chartBounds;
        const slotSize = (isVertical ? right - left : bottom - top) / bars.length;
        return (
          <Bars
            points={seriesKeys.map((key) => points[key] ?? [])}
            chartBounds={chartBounds}
            colors={colors}
            barWidth={Math.min(slotSize * BAR_FILL_RATIO, MAX_BAR_THICKNESS)}
          />
        );
      }}
    </CartesianChart>
  );
}

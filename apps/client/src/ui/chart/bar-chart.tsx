import type { ReactNode } from "react";
import { View } from "react-native";
import { Legend } from "../legend";
import { Stack } from "../stack";
import { getSeriesColor, SPACE, useTheme } from "../theme";
import type { Bar, BarChartProps } from "./bar-chart-props";
import { BarPlot } from "./bar-plot";

const VERTICAL_HEIGHT = 220;
const HORIZONTAL_ROW_HEIGHT = 32;

function describeBar(bar: Bar, { series, formatValue }: BarChartProps): string {
  const parts = series.map(({ label }, index) => `${label} ${formatValue(bar.values[index] ?? 0)}`);
  return `${bar.label}: ${parts.join(", ")}`;
}

/** Stacked bars with a legend. Screen readers get every value as text. */
export function BarChart(props: BarChartProps): ReactNode {
  const { title, series, bars, formatValue, orientation = "vertical" } = props;
  const theme = useTheme();
  const coloredSeries = series.map(({ label, color }, index) => ({
    label,
    color: color ?? getSeriesColor(theme, index),
  }));
  const description = [title, ...bars.map((bar) => describeBar(bar, props))].join(". ");
  const height =
    orientation === "vertical" ? VERTICAL_HEIGHT : (bars.length + 1) * HORIZONTAL_ROW_HEIGHT;

  return (
    <Stack gap="sm" style={{ paddingVertical: SPACE.md }}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ height, pointerEvents: "none" }}
      >
        <BarPlot
          bars={bars}
          colors={coloredSeries.map(({ color }) => color)}
          orientation={orientation}
          formatTick={props.formatTick ?? formatValue}
        />
      </View>
      {series.length > 1 && <Legend items={coloredSeries} />}
    </Stack>
  );
}

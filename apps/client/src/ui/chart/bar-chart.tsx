import type { ReactNode } from "react";
import { View } from "react-native";
import { Row, Stack } from "../stack";
import { Swatch } from "../status";
import { Caption } from "../text";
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
  const colors = series.map(({ color }, index) => color ?? getSeriesColor(theme, index));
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
          colors={colors}
          orientation={orientation}
          formatTick={props.formatTick ?? formatValue}
        />
      </View>
      {series.length > 1 && (
        <Row wrap style={{ columnGap: SPACE.lg, rowGap: SPACE.xs }}>
          {series.map(({ label }, index) => (
            <Row key={label} gap="xs">
              <Swatch color={colors[index]} />
              <Caption>{label}</Caption>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}

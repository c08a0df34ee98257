export interface BarSeries {
  label: string;
  /** Defaults to the theme's series colour of the same index. */
  color?: string;
}

export interface Bar {
  label: string;
  /** One per series. They set lengths only: exact figures belong in a table beside the chart. */
  values: readonly number[];
}

export interface BarChartProps {
  /** Names the chart for screen readers. */
  title: string;
  /** Stacked from zero: positive values one way, negative values the other. */
  series: readonly BarSeries[];
  bars: readonly Bar[];
  formatValue: (value: number) => string;
  /** A shorter form for the value axis. Defaults to `formatValue`. */
  formatTick?: (value: number) => string;
  /** Horizontal bars leave room for long labels. */
  orientation?: "vertical" | "horizontal";
}

export interface BarPlotProps extends Required<
  Pick<BarChartProps, "bars" | "formatTick" | "orientation">
> {
  /** One per series. */
  colors: string[];
}

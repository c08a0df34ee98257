import { useIsFocused } from "@react-navigation/native";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import useSWRImmutable from "swr/immutable";
import { useTheme } from "../theme";
import type { BarPlotProps } from "./bar-chart-props";

/** Skia's modules read its WebAssembly as they load, so that comes first. */
async function loadPlot(): Promise<{ SkiaBarPlot: ComponentType<BarPlotProps> }> {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web/LoadSkiaWeb");
  await LoadSkiaWeb({ locateFile: (name: string) => `/vendor/skia/${name}` });
  return import("./skia-bar-plot");
}

/** A skeleton stands in until Skia has loaded, and a failed download is retried. */
export function BarPlot(props: BarPlotProps): ReactNode {
  const { colors } = useTheme();
  const { data: plot } = useSWRImmutable("skia-bar-plot", loadPlot, { shouldRetryOnError: true });
  // Skia cannot draw again on a canvas that was hidden, so a covered screen drops its own.
  const isFocused = useIsFocused();
  if (!plot || !isFocused) return <View style={{ flex: 1, backgroundColor: colors.surface }} />;
  return <plot.SkiaBarPlot {...props} />;
}

import type { ViewStyle } from "react-native";

/** A phone lays out only the views that have changed, so it needs no style. */
export function getOffscreenStyle(_estimatedHeight: number): ViewStyle | undefined {
  return undefined;
}

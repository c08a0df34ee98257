import type { ViewStyle } from "react-native";

// A phone lays out only the views that have changed, and detaches covered screens. See the web file.

export function getOffscreenStyle(_estimatedHeight: number): ViewStyle {
  return {};
}

export const COVERED_STYLE: ViewStyle = {};

export const SCROLLER_STYLE: ViewStyle = {};

export const STICKY_STYLE: ViewStyle = {};

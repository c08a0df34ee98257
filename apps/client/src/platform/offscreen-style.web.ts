import type { ViewStyle } from "react-native";

/** Lets the browser skip the layout and paint of a view while it is far from the viewport. */
export function getOffscreenStyle(estimatedHeight: number): ViewStyle | undefined {
  return {
    contentVisibility: "auto",
    containIntrinsicHeight: `auto ${estimatedHeight}px`,
    // The view now clips its content, and a focus ring extends past it.
    overflowClipMargin: "4px",
  } as ViewStyle;
}

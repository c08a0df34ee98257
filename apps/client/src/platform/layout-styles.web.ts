import type { ViewStyle } from "react-native";

/** Lets the browser skip the layout and paint of a view while it is far from the viewport. */
export function getOffscreenStyle(estimatedHeight: number): ViewStyle {
  return {
    contentVisibility: "auto",
    containIntrinsicHeight: `auto ${estimatedHeight}px`,
    // The view now clips its content, and a focus ring extends past it.
    overflowClipMargin: "4px",
  } as ViewStyle;
}

/** Hides a view's content. Unlike `display: none`, it keeps its layout for when it shows again. */
export const COVERED_STYLE = { contentVisibility: "hidden" } as ViewStyle;

/**
 * For a vertical scroll view whose content container has no flex style. As a flex container, it
 * would make Chromium lay out all its content again at each keystroke.
 */
export const SCROLLER_STYLE = { display: "block" } as unknown as ViewStyle;

/** Keeps a column in view while a longer one scrolls beside it. */
export const STICKY_STYLE = {
  position: "sticky",
  top: 0,
  alignSelf: "flex-start",
} as unknown as ViewStyle;

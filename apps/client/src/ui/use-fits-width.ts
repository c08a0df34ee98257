import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useTheme } from "./theme";

/** Whether the view given `onLayout` has room for a table of `minWidth`. Never on phones. */
export function useFitsWidth(
  minWidth: number,
): [fits: boolean, onLayout: (event: LayoutChangeEvent) => void] {
  const { isWide } = useTheme();
  const [width, setWidth] = useState(Infinity);

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen covered by another measures zero.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }
  return [isWide && width >= minWidth, onLayout];
}

import type { ScrollViewProps } from "react-native";

/** A browser scrolls to the focused input by itself. */
export function useKeepInputVisible(): ScrollViewProps {
  return {};
}

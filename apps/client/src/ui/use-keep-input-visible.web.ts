import type { ScrollViewProps } from "react-native";

function scrollToInvalidInput(): void {
  document.querySelector(":focus[aria-invalid=true]")?.scrollIntoView({ block: "center" });
}

/**
 * A browser scrolls to the focused input by itself, but not again when a form's error banner then
 * shrinks the ScrollView over that input.
 */
export function useKeepInputVisible(): ScrollViewProps {
  return { onLayout: scrollToInvalidInput };
}

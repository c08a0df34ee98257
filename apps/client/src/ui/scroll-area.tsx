import type { ReactNode } from "react";
import { Platform, ScrollView, type ScrollViewProps } from "react-native";
import { useKeepInputVisible } from "./use-keep-input-visible";
import { usePullToRefresh } from "./use-pull-to-refresh";

interface ScrollAreaProps extends Omit<ScrollViewProps, "onLayout" | "onScroll"> {
  /** Pulling it down refetches what is on screen. */
  isRefreshable?: boolean;
}

/** Vertically scrolling content that stays usable with the keyboard open. */
export function ScrollArea({ isRefreshable, ...props }: ScrollAreaProps): ReactNode {
  const refreshControl = usePullToRefresh();
  const inputVisibilityProps = useKeepInputVisible();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // The number pad of iOS has no key that closes it.
      keyboardDismissMode={Platform.OS === "ios" ? "on-drag" : "none"}
      refreshControl={isRefreshable ? refreshControl : undefined}
      {...inputVisibilityProps}
      {...props}
    />
  );
}

import { useState } from "react";
import { RefreshControl, type ScrollViewProps } from "react-native";
import { refreshQueries } from "../data/query-cache";
import { useTheme } from "./theme";

/** The `refreshControl` of a list or a scroll view, which refetches what is on screen. */
export function usePullToRefresh(): ScrollViewProps["refreshControl"] {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshScreen(): void {
    setIsRefreshing(true);
    void refreshQueries().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshScreen}
      tintColor={colors.textMuted}
      colors={[colors.text]}
      progressBackgroundColor={colors.surface}
    />
  );
}

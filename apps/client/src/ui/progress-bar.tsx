import type { ReactNode } from "react";
import { View } from "react-native";
import { SPACE, useTheme } from "./theme";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={{ backgroundColor: colors.surfaceActive }}
    >
      <View style={{ width: `${percent}%`, height: SPACE.xs, backgroundColor: colors.text }} />
    </View>
  );
}

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, useTheme, type ColorName } from "../../ui/theme";

interface BalanceBarProps {
  /** Sets a length only: the exact figure stands beside the bar. */
  value: number;
  /** Includes zero. */
  domain: readonly [minimum: number, maximum: number];
  color: ColorName;
}

export function BalanceBar({
  value,
  domain: [minimum, maximum],
  color,
}: BalanceBarProps): ReactNode {
  const { colors } = useTheme();
  const toPercent = (length: number): `${number}%` => `${(100 * length) / (maximum - minimum)}%`;
  const bar = {
    left: toPercent(Math.min(value, 0) - minimum),
    width: toPercent(Math.abs(value)),
    backgroundColor: colors[color],
  };
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, bar]} />
      <View style={[styles.axis, { left: toPercent(-minimum), backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: SPACE.md },
  bar: { position: "absolute", top: 0, bottom: 0 },
  axis: { position: "absolute", top: -SPACE.xs, bottom: -SPACE.xs, width: 1 },
});

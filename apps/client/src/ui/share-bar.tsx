import type { ReactNode } from "react";
import { View } from "react-native";
import { Legend } from "./legend";
import { Row, Stack } from "./stack";
import { getSeriesColor, SPACE, useTheme } from "./theme";

export interface Share {
  key: string;
  label: string;
  /** Sets the segment's width only. */
  weight: number;
  valueText: string;
  /** For shares whose colour has a meaning. */
  color?: string;
}

/** How a whole divides, as one segmented bar with a legend. */
export function ShareBar({ shares }: { shares: readonly Share[] }): ReactNode {
  const theme = useTheme();
  const items = shares.map((share, index) => ({ color: getSeriesColor(theme, index), ...share }));
  return (
    <Stack gap="sm" style={{ paddingVertical: SPACE.md }}>
      <Row aria-hidden align="stretch" style={{ height: SPACE.lg, gap: 2 }}>
        {items.map(({ key, weight, color }) => (
          <View key={key} style={{ flexGrow: Math.max(weight, 0), backgroundColor: color }} />
        ))}
      </Row>
      <Legend items={items} />
    </Stack>
  );
}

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
}

/** How a whole divides, as one segmented bar with a legend. */
export function ShareBar({ shares }: { shares: readonly Share[] }): ReactNode {
  const theme = useTheme();
  return (
    <Stack gap="sm" style={{ paddingVertical: SPACE.md }}>
      <Row aria-hidden align="stretch" style={{ height: SPACE.lg, gap: 2 }}>
        {shares.map(({ key, weight }, index) => (
          <View
            key={key}
            style={{ flexGrow: Math.max(weight, 0), backgroundColor: getSeriesColor(theme, index) }}
          />
        ))}
      </Row>
      <Legend
        items={shares.map((share, index) => ({ ...share, color: getSeriesColor(theme, index) }))}
      />
    </Stack>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Row, Stack } from "./stack";
import { Swatch } from "./status";
import { Caption } from "./text";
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
      <Row wrap style={{ columnGap: SPACE.lg, rowGap: SPACE.xs }}>
        {shares.map(({ key, label, valueText }, index) => (
          <Row key={key} gap="xs">
            <Swatch color={getSeriesColor(theme, index)} />
            <Caption>{label}</Caption>
            <Caption color="text">{valueText}</Caption>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

import type { ReactNode } from "react";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { RADIUS, useTheme, type Tone } from "../../ui/theme";

/** The same square as the stop's marker on the map. */
export function StopNumber({ number, tone }: { number: number; tone?: Tone | null }): ReactNode {
  const { colors, isWide } = useTheme();
  const size = isWide ? 24 : 28;
  const backgroundColor = colors[tone ?? "text"];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ minWidth: size, minHeight: size, borderRadius: RADIUS, backgroundColor }}
    >
      <Text variant="strong" color="background">
        {number}
      </Text>
    </Stack>
  );
}

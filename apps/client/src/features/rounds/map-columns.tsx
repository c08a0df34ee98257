import type { ReactNode } from "react";
import { View } from "react-native";
import { STICKY_STYLE } from "../../platform/layout-styles";
import { Stack } from "../../ui/stack";
import { SPACE, useTheme } from "../../ui/theme";

/** The map beside the lists on wide screens, and above them on phones. */
export function MapColumns({ map, children }: { map: ReactNode; children: ReactNode }): ReactNode {
  const { isWide } = useTheme();
  return (
    <View style={{ flexDirection: isWide ? "row-reverse" : "column", gap: isWide ? 40 : SPACE.lg }}>
      <Stack gap="xs" grow={isWide} style={isWide && STICKY_STYLE}>
        {map}
      </Stack>
      <Stack gap={isWide ? "xxl" : "xl"} grow={isWide}>
        {children}
      </Stack>
    </View>
  );
}

import { mapValues } from "@iom/core/collections";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE, type Space } from "./theme";

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap, align, justify, grow, style, ...props }: StackProps): ReactNode {
  const layout = [
    gap && gapStyles[gap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    grow && styles.grow,
  ];
  return <View style={[layout, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

// A browser compiles these once, whereas it converts an inline style at every render.
const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});

const gapStyles = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const alignStyles = StyleSheet.create({
  "flex-start": { alignItems: "flex-start" },
  "flex-end": { alignItems: "flex-end" },
  center: { alignItems: "center" },
  stretch: { alignItems: "stretch" },
  baseline: { alignItems: "baseline" },
});

const justifyStyles = StyleSheet.create({
  "flex-start": { justifyContent: "flex-start" },
  "flex-end": { justifyContent: "flex-end" },
  center: { justifyContent: "center" },
  "space-between": { justifyContent: "space-between" },
  "space-evenly": { justifyContent: "space-evenly" },
});

import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type Space } from "./theme";

interface StackProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap, align, justify, grow, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" };
  return <Stack align="center" style={[layout, style]} {...props} />;
}

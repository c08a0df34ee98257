import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "./stack";
import { Text } from "./text";
import { SPACE, useTheme, type Tone } from "./theme";

interface StatusProps {
  /** Grey when absent. */
  tone?: Tone;
  label: string;
}

export function Swatch({ color }: { color: string | undefined }): ReactNode {
  return <View style={{ width: SPACE.sm, height: SPACE.sm, backgroundColor: color }} />;
}

export function Status({ tone, label }: StatusProps): ReactNode {
  const { colors, isWide } = useTheme();
  return (
    <Row gap="sm" style={{ flexShrink: 1 }}>
      <Swatch color={colors[tone ?? "borderStrong"]} />
      <Text variant={isWide ? "body" : "caption"}>{label}</Text>
    </Row>
  );
}

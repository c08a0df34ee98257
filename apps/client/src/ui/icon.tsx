import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useTheme, type ColorName } from "./theme";

export type IconShape = LucideIcon;

interface IconProps {
  shape: IconShape;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  shape: Shape,
  color = "text",
  size,
}: IconProps): ReactNode {
  const { colors, isWide } = useTheme();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size ?? (isWide ? 16 : 20)} strokeWidth={1.75} />
    </View>
  );
});

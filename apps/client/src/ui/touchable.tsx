import { useState, type ReactNode, type Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { useTheme } from "./theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** "fade" suits a control that has a background of its own. */
  feedback?: "highlight" | "fade";
}

/** A Pressable that shows when it is hovered and pressed. */
export function Touchable({ style, feedback = "highlight", ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const [isHovered, setIsHovered] = useState(false);
  const [hoveredStyle, pressedStyle] =
    feedback === "fade"
      ? [{ opacity: 0.86 }, { opacity: 0.7 }]
      : [{ backgroundColor: colors.surface }, { backgroundColor: colors.surfaceActive }];

  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        isHovered && !props.disabled && hoveredStyle,
        style,
        pressed && pressedStyle,
      ]}
      {...props}
    />
  );
}

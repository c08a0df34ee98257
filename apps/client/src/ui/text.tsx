import { mapValues } from "@iom/core/collections";
import type { ReactNode } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { FONT_FAMILIES } from "../platform/fonts";
import { createStyles, type ColorName } from "./theme";

export type TextVariant = "caption" | "body" | "strong" | "heading" | "title" | "figure";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignStyles;
}

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = { title: 1, heading: 2 };

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useTextStyles();
  const colorStyles = useColorStyles();
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: "heading", "aria-level": level })}
      style={[styles[variant], colorStyles[color], align && alignStyles[align], style]}
      {...props}
    />
  );
}

/** Small secondary text: labels, hints and second lines. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="textMuted" {...props} />;
}

/** Wraps a string in Text, and leaves an element as it is. */
export function TextOrNode({ children, ...props }: TextProps): ReactNode {
  return typeof children === "string" ? <Text {...props}>{children}</Text> : children;
}

function defineType(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof FONT_FAMILIES,
): TextStyle {
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight], flexShrink: 1 };
}

export const useTextStyles = createStyles(({ isWide }) => ({
  caption: isWide ? defineType(12, 16, "regular") : defineType(13, 18, "regular"),
  body: isWide ? defineType(14, 20, "regular") : defineType(16, 22, "regular"),
  strong: isWide ? defineType(14, 20, "semibold") : defineType(16, 22, "semibold"),
  heading: isWide ? defineType(16, 24, "semibold") : defineType(18, 24, "semibold"),
  title: defineType(isWide ? 24 : 22, isWide ? 32 : 28, "semibold"),
  figure: isWide ? defineType(28, 36, "regular") : defineType(22, 28, "regular"),
}));

const useColorStyles = createStyles(({ colors }) => mapValues(colors, (color) => ({ color })));

const alignStyles = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});

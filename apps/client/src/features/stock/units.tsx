import type { ReactNode } from "react";
import { Text, type TextProps } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

interface UnitsProps extends TextProps {
  value: number;
  /** Puts a plus sign before a gain. */
  isChange?: boolean;
}

/** A number of stock units. A zero is muted, so that the other figures of a column stand out. */
export function Units({ value, isChange, ...textProps }: UnitsProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Text color={value === 0 ? "textMuted" : "text"} {...textProps}>
      {(isChange && value > 0 ? "+" : "") + formatter.formatNumber(value)}
    </Text>
  );
}

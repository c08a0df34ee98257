import type { CSSProperties, ReactNode } from "react";
import { FONT_FAMILIES } from "../../platform/fonts";
import { useTextStyles } from "../text";
import { RADIUS, SPACE, useTheme } from "../theme";
import type { DateInputProps } from "./date-input-props";

export function DateInput({
  label,
  mode = "date",
  value,
  isInvalid,
  onChange,
}: DateInputProps): ReactNode {
  const { colors, controlHeight } = useTheme();
  const style: CSSProperties = {
    boxSizing: "border-box",
    width: "100%",
    height: controlHeight,
    paddingInline: SPACE.sm,
    border: `1px solid ${isInvalid ? colors.danger : colors.borderStrong}`,
    borderRadius: RADIUS,
    background: "none",
    color: value === null ? colors.textMuted : colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: useTextStyles().body.fontSize,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      style={style}
    />
  );
}

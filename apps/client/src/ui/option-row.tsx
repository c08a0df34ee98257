import type { ReactNode } from "react";
import { Icon, type IconShape } from "./icon";
import { CheckIcon } from "./icons";
import { Stack } from "./stack";
import { Caption, Text } from "./text";
import { createStyles, SPACE, TOUCH_TARGET, type ColorName } from "./theme";
import { Touchable } from "./touchable";

interface OptionRowProps {
  label: string;
  detail?: string;
  icon?: IconShape;
  /** At the end of the row. */
  accessory?: ReactNode;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row of a menu or a picker. */
export function OptionRow({
  label,
  detail,
  icon,
  accessory,
  color,
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  const labelColor = isDisabled ? "textMuted" : color;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {icon && <Icon shape={icon} color={labelColor} />}
      <Stack grow>
        <Text variant={isSelected ? "strong" : "body"} color={labelColor}>
          {label}
        </Text>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Stack>
      {accessory}
      {isSelected && <Icon shape={CheckIcon} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  row: {
    minHeight: isWide ? TOUCH_TARGET : 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    paddingHorizontal: isWide ? SPACE.sm : 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));

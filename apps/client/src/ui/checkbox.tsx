import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { CheckIcon } from "./icons";
import { Stack } from "./stack";
import { Caption, Text } from "./text";
import { createStyles, RADIUS, SPACE } from "./theme";
import { Touchable } from "./touchable";

interface CheckboxProps {
  label: string;
  /** In a table row, where only screen readers need the label. */
  isLabelHidden?: boolean;
  hint?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox(props: CheckboxProps): ReactNode {
  const { label, isLabelHidden, hint, isChecked, onChange } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      feedback="fade"
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon shape={CheckIcon} color="background" size={14} />}
      </View>
      {!isLabelHidden && (
        <Stack style={styles.text}>
          <Text>{label}</Text>
          {hint !== undefined && <Caption>{hint}</Caption>}
        </Stack>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, controlHeight, isWide }) => ({
  row: {
    minHeight: isWide ? SPACE.xl : controlHeight,
    minWidth: isWide ? SPACE.xl : controlHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
  box: {
    width: isWide ? 16 : 22,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.borderStrong,
  },
  text: { flexShrink: 1 },
  checked: { borderColor: colors.text, backgroundColor: colors.text },
}));

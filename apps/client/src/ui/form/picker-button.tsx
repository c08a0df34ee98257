import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type View } from "react-native";
import { Icon, type IconShape } from "../icon";
import { ChevronDownIcon } from "../icons";
import { useControlStyles } from "../input";
import { Text } from "../text";
import { SPACE } from "../theme";
import { Touchable } from "../touchable";

interface PickerButtonProps {
  ref?: Ref<View>;
  label: string;
  valueText: string | undefined;
  /** Shown while there is no value. */
  placeholder?: string;
  icon?: IconShape;
  isInvalid?: boolean;
  isReadOnly?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton(props: PickerButtonProps): ReactNode {
  const {
    ref,
    label,
    valueText,
    placeholder,
    icon = ChevronDownIcon,
    isInvalid,
    isReadOnly,
    onPress,
  } = props;
  const { t } = useTranslation();
  const controlStyles = useControlStyles();
  const text = valueText ?? placeholder ?? t("common.choose");
  return (
    <Touchable
      ref={ref}
      aria-label={`${label}, ${text}`}
      disabled={isReadOnly}
      onPress={onPress}
      style={[
        controlStyles.control,
        styles.button,
        isInvalid && controlStyles.invalid,
        isReadOnly && controlStyles.readOnly,
      ]}
    >
      <Text color={valueText === undefined ? "textMuted" : "text"} numberOfLines={1}>
        {text}
      </Text>
      <Icon shape={icon} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.xs,
  },
});

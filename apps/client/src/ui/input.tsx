import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { SELECT_ON_FOCUS } from "../platform/select-on-focus";
import { Icon, type IconShape } from "./icon";
import { SearchIcon } from "./icons";
import { Text, useTextStyles } from "./text";
import { createStyles, RADIUS, SPACE, useTheme } from "./theme";

const SUFFIX_CHARACTER_WIDTH = 11;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  isInvalid?: boolean;
  icon?: IconShape;
  /** A unit or a currency. */
  suffix?: string;
  /** An icon button at the right end. */
  accessory?: ReactNode;
}

export function Input({
  label,
  isInvalid,
  icon,
  suffix,
  accessory,
  selectTextOnFocus,
  style,
  ...props
}: InputProps): ReactNode {
  const { colors } = useTheme();
  const styles = useControlStyles();
  const textStyles = useTextStyles();
  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.textMuted}
        style={[
          textStyles.body,
          styles.control,
          isInvalid && styles.invalid,
          props.readOnly && styles.readOnly,
          props.multiline && styles.multiline,
          icon && styles.withIcon,
          accessory !== undefined && styles.withAccessory,
          suffix !== undefined && {
            paddingRight: SPACE.md + suffix.length * SUFFIX_CHARACTER_WIDTH,
          },
          style,
        ]}
        {...(selectTextOnFocus && SELECT_ON_FOCUS)}
        {...props}
      />
      {icon && (
        <View style={styles.icon}>
          <Icon shape={icon} color="textMuted" />
        </View>
      )}
      {suffix !== undefined && (
        <Text color="textMuted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

export function SearchInput(props: Omit<InputProps, "label">): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      label={t("common.search")}
      placeholder={t("common.search")}
      icon={SearchIcon}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The look of everything that takes a value. */
export const useControlStyles = createStyles(({ colors, controlHeight }) => ({
  frame: { justifyContent: "center" },
  control: {
    minHeight: controlHeight,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.borderStrong,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.surface },
  multiline: { minHeight: 2 * controlHeight, paddingVertical: SPACE.sm, verticalAlign: "top" },
  withIcon: { paddingLeft: SPACE.xxl + SPACE.xs },
  withAccessory: { paddingRight: controlHeight - SPACE.md },
  accessory: { position: "absolute", right: 0 },
  icon: { position: "absolute", left: SPACE.sm + 2, pointerEvents: "none" },
  suffix: { position: "absolute", right: SPACE.sm, pointerEvents: "none" },
}));

import { use, useState, type ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { runAction, type Action } from "./action";
import { IsConfirmingContext } from "./confirming-context";
import { Icon, type IconShape } from "./icon";
import { Stack } from "./stack";
import { Caption, Text } from "./text";
import { createStyles, LARGE_TOUCH_TARGET, RADIUS, SPACE, useTheme, type ColorName } from "./theme";
import { Touchable } from "./touchable";

interface ButtonProps extends Action {
  variant?: "primary" | "secondary" | "quiet";
  isLarge?: boolean;
  /** For a row of buttons that shows their `disabledReason` once. */
  isReasonHidden?: boolean;
}

/** Hidden while the action waits for the person's answer, and not for the app. */
function Spinner({ color }: { color: string }): ReactNode {
  const styles = useStyles();
  if (use(IsConfirmingContext)) return null;
  return <ActivityIndicator aria-hidden color={color} style={styles.spinner} />;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, onPress, disabledReason, isDestructive, variant = "secondary" } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);

  function handlePress(): void {
    if (isBusy) return;
    setIsBusy(true);
    void runAction(onPress).finally(() => setIsBusy(false));
  }

  const accentColor: ColorName = isDestructive ? "danger" : "text";
  const color = variant === "primary" ? "background" : accentColor;
  const button = (
    <Touchable
      aria-busy={isBusy}
      disabled={disabledReason !== undefined}
      feedback={variant === "primary" ? "fade" : "highlight"}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        props.isLarge && styles.large,
        variant === "primary" && { backgroundColor: colors[accentColor] },
        disabledReason !== undefined && styles.disabled,
      ]}
    >
      {icon && <Icon shape={icon} color={color} />}
      <Text variant="strong" color={color} align="center" style={isBusy && styles.disabled}>
        {label}
      </Text>
      {isBusy && <Spinner color={colors[color]} />}
    </Touchable>
  );
  if (disabledReason === undefined || props.isReasonHidden) return button;
  if (variant === "quiet") {
    return (
      <Stack align="flex-end">
        {button}
        <Caption align="right" style={styles.quietReason}>
          {disabledReason}
        </Caption>
      </Stack>
    );
  }
  return (
    <Stack gap="xs">
      {button}
      <Caption align="center">{disabledReason}</Caption>
    </Stack>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconShape;
  onPress: () => void;
}

export function IconButton({ label, icon, onPress }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, styles.square]}>
      <Icon shape={icon} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, controlHeight, isWide }) => ({
  button: {
    minHeight: controlHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    borderRadius: RADIUS,
  },
  primary: { minHeight: isWide ? controlHeight : 48, paddingHorizontal: SPACE.lg },
  secondary: { paddingHorizontal: SPACE.md, borderWidth: 1, borderColor: colors.borderStrong },
  quiet: { paddingHorizontal: SPACE.sm },
  quietReason: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  large: { minHeight: LARGE_TOUCH_TARGET },
  square: { width: controlHeight },
  disabled: { opacity: 0.4 },
  spinner: { position: "absolute" },
}));

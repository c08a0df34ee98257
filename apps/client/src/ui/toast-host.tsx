import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useObservable } from "../data/use-observable";
import { runAction } from "./action";
import { Row } from "./stack";
import { Text } from "./text";
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from "./theme";
import { currentToast } from "./toast";
import { Touchable } from "./touchable";

const TOAST_DURATION_MS = 6000;

/** Mounted once: announces each toast, and removes it after a while. */
export function ToastHost(): ReactNode {
  const toast = useObservable(currentToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => currentToast.setValue(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastView />;
}

export function ToastView(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useObservable(currentToast);

  function undoChange(): void {
    currentToast.setValue(null);
    if (toast?.onUndo) void runAction(toast.onUndo);
  }

  return (
    <View role="status" style={[styles.host, { marginBottom: bottom }]}>
      {toast && (
        <Row style={styles.toast}>
          <Text color="background" style={styles.text}>
            {toast.text}
          </Text>
          {toast.onUndo && (
            <Touchable feedback="fade" onPress={undoChange}>
              <Text variant="strong" color="background" style={styles.text}>
                {t("common.undo")}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  host: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    // Clear of the tab bar and the main action.
    bottom: isWide ? SPACE.xl : 136,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS,
    backgroundColor: colors.text,
  },
  text: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));

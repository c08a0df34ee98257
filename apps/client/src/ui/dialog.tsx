import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCROLLER_STYLE } from "../platform/layout-styles";
import { useFocusRestoration } from "../platform/page";
import { IconButton } from "./button";
import { XIcon } from "./icons";
import { ModalWindow } from "./modal-window";
import { ScrollArea } from "./scroll-area";
import { Row } from "./stack";
import { Text } from "./text";
import { createStyles, RADIUS, SPACE, useTheme } from "./theme";

interface DialogProps {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling content, and gives the dialog a fixed height. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet from the bottom on phones, a centred panel on wide screens. Shown while mounted. */
export function Dialog({ title, onClose, toolbar, footer, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  useFocusRestoration();
  return (
    <ModalWindow
      transparent
      aria-label={title}
      // iOS cannot present the next dialog or a picker while this one is fading out.
      animationType={isWide || Platform.OS === "ios" ? "none" : "fade"}
      onRequestClose={onClose}
      style={styles.backdrop}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        style={[styles.panel, Boolean(toolbar) && styles.tall, { paddingBottom: insets.bottom }]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text variant="heading">{title}</Text>
          <IconButton label={t("common.close")} icon={XIcon} onPress={onClose} />
        </Row>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <ScrollArea
          // The keyboard must reach content that is only text. A toolbar's list is made of buttons.
          tabIndex={toolbar ? undefined : 0}
          style={SCROLLER_STYLE}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollArea>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalWindow>
  );
}

const useStyles = createStyles(({ colors, isWide }) => {
  const padding = isWide ? SPACE.xl : SPACE.lg;
  return {
    backdrop: {
      // The panel takes the bottom inset, so that its background reaches the edge.
      paddingBottom: 0,
      alignItems: "center",
      justifyContent: isWide ? "center" : "flex-end",
      backgroundColor: colors.backdrop,
    },
    panel: {
      width: "100%",
      maxWidth: 520,
      maxHeight: "92%",
      borderRadius: RADIUS,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    tall: { height: 560 },
    header: { paddingLeft: padding, paddingRight: padding / 2, paddingVertical: SPACE.md },
    toolbar: { paddingHorizontal: padding, paddingBottom: SPACE.sm },
    content: { gap: SPACE.lg, paddingHorizontal: padding, paddingBottom: padding },
    footer: {
      flexDirection: isWide ? "row" : "column",
      justifyContent: "flex-end",
      gap: SPACE.sm,
      paddingHorizontal: padding,
      paddingVertical: SPACE.md,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
  };
});

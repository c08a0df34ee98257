import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";
import { useFocusRestoration } from "../platform/page";
import { ModalWindow } from "./modal-window";
import { ScrollArea } from "./scroll-area";
import { createStyles, RADIUS, SPACE } from "./theme";

const WIDTH = 300;

interface PopoverProps {
  label: string;
  /** The control that opened it, in window coordinates. */
  anchor: LayoutRectangle;
  onClose: () => void;
  children: ReactNode;
}

/** A panel against its control, on the side that has more room. Shown while mounted. */
export function Popover({ label, anchor, onClose, children }: PopoverProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  useFocusRestoration();

  const left = Math.max(SPACE.lg, anchor.x + anchor.width - WIDTH);
  const top = anchor.y + anchor.height + SPACE.xs;
  const bottom = height - anchor.y + SPACE.xs;
  const offset = top < bottom ? { top } : { bottom };
  const maxHeight = height - Math.min(top, bottom) - SPACE.lg;
  return (
    <ModalWindow transparent aria-label={label} onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={[styles.panel, { left, maxHeight }, offset]}>
        <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>
      </View>
    </ModalWindow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    position: "absolute",
    width: WIDTH,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  // Leaves room for a focus ring.
  content: { padding: SPACE.xs },
}));

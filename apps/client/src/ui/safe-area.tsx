import type { ReactNode } from "react";
import { KeyboardAvoidingView, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills a window, and keeps its children clear of the system bars, the notch and the keyboard. */
export function SafeArea({ style, children }: Pick<ViewProps, "style" | "children">): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView
      // Android needs it too: an edge-to-edge window is not resized for the keyboard.
      behavior="padding"
      // The keyboard covers the bottom inset, which must not count twice.
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      <View style={[{ flex: 1 }, padding, style]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

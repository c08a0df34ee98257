import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COVERED_STYLE } from "../platform/layout-styles";

/** Holds a screen. While another one covers it, a browser neither paints it nor lets Tab reach it. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The tab navigator toggles `pointerEvents` above. Inherited, it would restyle the whole screen.
  scene: { flex: 1, pointerEvents: "auto" },
  covered: COVERED_STYLE,
});

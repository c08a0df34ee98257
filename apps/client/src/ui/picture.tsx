import { Image, type ImageSource } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "./icon";
import { ImageIcon } from "./icons";
import { createStyles, RADIUS } from "./theme";

export interface PictureProps {
  /** Null shows a placeholder, and so does a source that fails to load. */
  source: ImageSource | null;
  /** For screen readers. Omit it where the text beside the picture says the same. */
  label?: string;
  fit?: "cover" | "contain";
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function Picture({ source, label, fit = "cover", style }: PictureProps): ReactNode {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden={label === undefined} style={[styles.frame, style]}>
      {source && source.uri !== failedUri ? (
        <Image
          source={source}
          accessibilityLabel={label ?? ""}
          contentFit={fit}
          recyclingKey={source.uri}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon shape={ImageIcon} color="borderStrong" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));

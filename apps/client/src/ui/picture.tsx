import type { ImageSource } from "expo-image";
import { useState, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { FittedImage } from "./fitted-image";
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
        <FittedImage
          source={source}
          label={label ?? ""}
          fit={fit}
          onError={() => setFailedUri(source.uri)}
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

import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { FittedImageProps } from "./fitted-image-props";

/** Fills its parent. */
export function FittedImage({ source, label, fit, onError }: FittedImageProps): ReactNode {
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={fit}
      recyclingKey={source.uri}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

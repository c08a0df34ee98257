import type { ReactNode } from "react";
import type { FittedImageProps } from "./fitted-image-props";

/** A browser caches and fits images by itself, so the portals' first load leaves expo-image out. */
export function FittedImage({ source, label, fit, onError }: FittedImageProps): ReactNode {
  return (
    <img
      key={source.uri}
      src={source.uri}
      alt={label}
      loading="lazy"
      onError={onError}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: fit }}
    />
  );
}

import type { ImageSource } from "expo-image";

export interface FittedImageProps {
  source: ImageSource;
  label: string;
  fit: "cover" | "contain";
  onError: () => void;
}

import { CameraType } from "expo-image-picker";
import { Platform } from "react-native";
import type { LocalFile } from "../local-file";
import { takePhoto } from "../take-photo";
import { compressPhoto } from "./compress-photo";
import { createTemporaryFile } from "./temporary-file";

/** Photographs a page. Null when the user cancels. */
export async function capturePhoto(): Promise<LocalFile | null> {
  const uri = await takePhoto({
    cameraType: CameraType.back,
    // The iOS editor crops only to a square, which would cut off part of a page.
    allowsEditing: Platform.OS === "android",
  });
  if (uri === null) return null;
  return createTemporaryFile("photo.jpg", "image/jpeg", await compressPhoto(uri));
}

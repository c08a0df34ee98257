import { getDocumentAsync } from "expo-document-picker";
import { CameraType, launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";
import type { LocalFile } from "../local-file";
import { compressPhoto } from "./compress-photo";
import { createTemporaryFile } from "./temporary-file";

/**
 * Takes a photo, or picks one when the camera is denied. Null when the user cancels. A browser
 * opens the camera on a phone and its file picker on a desktop.
 */
export async function capturePhoto(): Promise<LocalFile | null> {
  const { granted } = await requestCameraPermissionsAsync();
  const { assets } = granted
    ? await launchCameraAsync({
        cameraType: CameraType.back,
        // The iOS editor crops only to a square, which would cut off part of a page.
        allowsEditing: Platform.OS === "android",
      })
    : await getDocumentAsync({ type: "image/*" });

  const uri = assets?.[0]?.uri;
  if (uri === undefined) return null;
  return createTemporaryFile("photo.jpg", "image/jpeg", await compressPhoto(uri));
}

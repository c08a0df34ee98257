import { AppError } from "@iom/core/errors";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { compressPhoto } from "./documents/compress-photo";
import { createTemporaryFile } from "./documents/temporary-file";
import type { LocalFile } from "./local-file";
import { pickFiles } from "./pick-files";

export type PhotoSource = "camera" | "library";

interface PhotoOptions {
  source: PhotoSource;
  /** The longer side of the result, in pixels. A smaller photo is not enlarged. */
  maxLength: number;
  multiple?: boolean;
}

async function pickOriginals({ source, multiple }: PhotoOptions): Promise<{ uri: string }[]> {
  if (source === "library") {
    // The system's photo picker needs no permission.
    return (await launchImageLibraryAsync({ allowsMultipleSelection: multiple })).assets ?? [];
  }
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return pickFiles({ contentTypes: ["image/*"], multiple });
  return (await launchCameraAsync()).assets ?? [];
}

/** An upright JPEG whose longer side is at most `maxLength` pixels. */
export async function resizePhoto(uri: string, maxLength: number): Promise<LocalFile> {
  const bytes = await compressPhoto(uri, maxLength).catch(() => {
    throw new AppError("unsupported_file_type");
  });
  return createTemporaryFile("photo.jpg", "image/jpeg", bytes);
}

/** Empty when the person cancels. A denied camera falls back to the file picker. */
export async function pickPhotos(options: PhotoOptions): Promise<LocalFile[]> {
  const photos = [];
  // One at a time, because each decoded original takes tens of megabytes.
  for (const { uri } of await pickOriginals(options)) {
    photos.push(await resizePhoto(uri, options.maxLength));
  }
  return photos;
}

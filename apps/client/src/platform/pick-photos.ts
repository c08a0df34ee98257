import { AppError } from "@iom/core/errors";
import { launchImageLibraryAsync } from "expo-image-picker";
import { compressPhoto } from "./documents/compress-photo";
import { createTemporaryFile } from "./documents/temporary-file";
import type { LocalFile } from "./local-file";
import { takePhoto } from "./take-photo";

export type PhotoSource = "camera" | "library";

interface PhotoOptions {
  source: PhotoSource;
  /** The longer side of the result, in pixels. A smaller photo is not enlarged. */
  maxLength: number;
  multiple?: boolean;
}

async function pickOriginalUris({ source, multiple }: PhotoOptions): Promise<string[]> {
  if (source === "camera") {
    const uri = await takePhoto();
    return uri === null ? [] : [uri];
  }
  // The system's photo picker needs no permission.
  const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: multiple });
  return (assets ?? []).map(({ uri }) => uri);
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
  for (const uri of await pickOriginalUris(options)) {
    photos.push(await resizePhoto(uri, options.maxLength));
  }
  return photos;
}

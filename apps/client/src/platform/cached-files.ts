import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

/** Where Expo's modules leave copies of the photos and documents that were picked. */
const PICKED_FILE_DIRECTORIES = ["Camera", "DocumentPicker", "ImageManipulator", "ImagePicker"];

/** expo-asset keeps the app's own fonts and pages under this prefix. */
const ASSET_PREFIX = "ExponentAsset-";

/** Deletes the images shown, and the documents opened, shared or picked. */
export async function clearCachedFiles(): Promise<void> {
  await Image.clearMemoryCache();
  await Image.clearDiskCache();
  for (const item of Paths.cache.list()) {
    const isUserContent =
      item instanceof File
        ? !item.name.startsWith(ASSET_PREFIX)
        : PICKED_FILE_DIRECTORIES.includes(item.name);
    if (isUserContent) item.delete();
  }
}

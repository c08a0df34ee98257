import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

/**
 * Keeps cached figures and unsent files out of iCloud. AsyncStorage excludes itself, and Android's
 * backups are turned off in `app.config.ts`.
 */
export async function excludeDataFromBackup(): Promise<void> {
  if (Platform.OS === "ios") await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
}

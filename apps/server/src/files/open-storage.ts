import { describeError } from "../logging/serialize-error";
import type { FileStorage } from "../ports";
import { StartupError } from "../run-process";
import { createDiskStorage } from "./disk-storage";
import { createS3Storage } from "./s3-storage";
import type { StorageSettings } from "./storage-settings";

const PROBE_PATH = "startup-check";

/** Writes and reads a small file, so that a wrong setting stops the start and not the first upload. */
export async function openStorage(settings: StorageSettings): Promise<FileStorage> {
  const isDisk = "directory" in settings;
  const storage = isDisk ? createDiskStorage(settings.directory) : createS3Storage(settings);
  try {
    await storage.write(PROBE_PATH, Buffer.from("ok"));
    await storage.read(PROBE_PATH);
    return storage;
  } catch (error) {
    const settingNames = isDisk ? "FILES_DIRECTORY" : "the S3_* settings";
    throw new StartupError(
      `Cannot use the file storage (${describeError(error)}). Check ${settingNames}.`,
    );
  }
}

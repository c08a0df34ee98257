import { Directory, File, Paths } from "expo-file-system";
import type { CacheStorage } from "../data/response-cache";

/**
 * Files, because Android caps AsyncStorage at 6 MB, which the outbox needs. Not in the cache
 * directory, which the system may empty while there is no network to fill it again.
 */
function getDirectory(): Directory {
  return new Directory(Paths.document, "responses");
}

export const cacheStorage: CacheStorage = {
  async readAll() {
    const directory = getDirectory();
    const files = directory.exists ? directory.list().filter((item) => item instanceof File) : [];
    return Promise.all(files.map(async (file) => [file.name, await file.text()] as const));
  },

  async write(key, text) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    new File(directory, key).write(text);
  },

  async delete(key) {
    const file = new File(getDirectory(), key);
    if (file.exists) file.delete();
  },

  async clear() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};

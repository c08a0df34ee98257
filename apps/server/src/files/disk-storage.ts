import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { FileStorage } from "../ports";

export function createDiskStorage(directory: string): FileStorage {
  return {
    async write(path, bytes) {
      const target = join(directory, path);
      await mkdir(dirname(target), { recursive: true, mode: 0o700 });
      // Renaming is atomic, so a crash never leaves half a file under its final name.
      const temporary = `${target}.${randomUUID()}.tmp`;
      await writeFile(temporary, bytes, { flush: true });
      await rename(temporary, target);
    },
    read: (path) => readFile(join(directory, path)),
  };
}

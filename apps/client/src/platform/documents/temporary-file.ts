import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import type { LocalFile } from "../local-file";

/** Writes to the cache directory, which the system empties when storage runs low. */
export function createTemporaryFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array<ArrayBuffer>,
): LocalFile {
  const file = new File(Paths.cache, `${randomUUID()}-${name}`);
  file.create();
  file.write(content);
  return { uri: file.uri, name, mimeType, size: file.size };
}

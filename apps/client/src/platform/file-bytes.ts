import { File } from "expo-file-system";
import type { LocalFile } from "./local-file";

export function readFileBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
  return new File(file.uri).bytes();
}

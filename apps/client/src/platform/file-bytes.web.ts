import type { LocalFile } from "./local-file";

export async function readFileBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(file.uri);
  return new Uint8Array(await response.arrayBuffer());
}

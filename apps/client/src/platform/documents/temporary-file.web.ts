import type { LocalFile } from "../local-file";

export function createTemporaryFile(name: string, mimeType: string, content: BlobPart): LocalFile {
  const blob = new Blob([content], { type: mimeType });
  return { uri: URL.createObjectURL(blob), name, mimeType, size: blob.size };
}

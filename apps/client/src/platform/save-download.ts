import type { Download } from "@iom/core/contract/files";
import type { DownloadStream } from "@iom/core/contract/transport";
import { AppError } from "@iom/core/errors";
import { File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";

async function getShareableFile(name: string): Promise<File> {
  if (!(await isAvailableAsync())) throw new AppError("sharing_unavailable");
  return new File(Paths.cache, name.replace(/[^\p{L}\p{N}.-]/gu, "_"));
}

/** Opens the share sheet, from which the file can be viewed, saved or sent. */
export async function saveDownload({ name, contentType, bytes }: Download): Promise<void> {
  const file = await getShareableFile(name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType });
}

/** Writes each chunk to disk as it arrives, and opens the share sheet once the file is complete. */
export async function saveDownloadStream(
  { name, contentType, body }: DownloadStream,
  onChunk: (byteCount: number) => void,
): Promise<void> {
  const file = await getShareableFile(name);
  file.create({ overwrite: true });
  const reader = body.getReader();
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      file.write(chunk.value, { append: true });
      onChunk(chunk.value.length);
    }
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: contentType });
}

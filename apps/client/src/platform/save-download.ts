import type { Download } from "@iom/core/contract/files";
import { AppError } from "@iom/core/errors";
import { File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";

/** Opens the share sheet, from which the file can be viewed, saved or sent. */
export async function saveDownload({ name, contentType, bytes }: Download): Promise<void> {
  if (!(await isAvailableAsync())) throw new AppError("sharing_unavailable");
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}.-]/gu, "_"));
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: contentType });
}

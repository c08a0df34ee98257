import { File, Paths } from "expo-file-system";

/** In the documents directory, because the system may empty the cache before the upload is sent. */
function getUploadFile(key: string): File {
  return new File(Paths.document, `upload-${key}`);
}

export async function writeUpload(key: string, bytes: Uint8Array): Promise<void> {
  getUploadFile(key).write(bytes);
}

export function readUpload(key: string): Promise<Uint8Array<ArrayBuffer>> {
  return getUploadFile(key).bytes();
}

export async function deleteUpload(key: string): Promise<void> {
  const file = getUploadFile(key);
  if (file.exists) file.delete();
}

import { getDocumentAsync } from "expo-document-picker";
import type { LocalFile } from "./local-file";

/** Opens the system's file picker. Empty when the person cancels. */
export async function pickFiles(options: {
  contentTypes: readonly string[];
  multiple?: boolean;
}): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...options.contentTypes],
    multiple: options.multiple,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType = "", size = 0 }) => ({
    uri,
    name,
    mimeType,
    size,
  }));
}

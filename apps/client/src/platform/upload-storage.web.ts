import { del, get, set } from "idb-keyval";

export function writeUpload(key: string, bytes: Uint8Array): Promise<void> {
  return set(`upload/${key}`, bytes);
}

export async function readUpload(key: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(`upload/${key}`);
  if (!bytes) throw new Error(`no stored upload for key ${key}`);
  return bytes;
}

export function deleteUpload(key: string): Promise<void> {
  return del(`upload/${key}`);
}

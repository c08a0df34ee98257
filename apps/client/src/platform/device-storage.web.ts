import { del, get, keys, set } from "idb-keyval";

export async function readValue<Value>(key: string): Promise<Value | null> {
  return (await get<Value>(key)) ?? null;
}

export function writeValue(key: string, value: unknown): Promise<void> {
  return set(key, value);
}

export function deleteValue(key: string): Promise<void> {
  return del(key);
}

export function listKeys(): Promise<readonly string[]> {
  return keys<string>();
}

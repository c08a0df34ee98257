import type { Member } from "@iom/core/contract/auth";
import { randomUUID } from "expo-crypto";
import { cacheStorage } from "../platform/cache-storage";
import { clearCachedFiles } from "../platform/cached-files";
import type { Fields } from "./fields";
import { ResponseCache } from "./response-cache";

let current: { member: Member; cache: ResponseCache } | null = null;

/** Another person, or other rights, start from an empty cache. */
export function getCacheScope(member: Member): string {
  return [member.id, member.company.id, ...member.permissions].join();
}

/** Null while no member is signed in. */
export function getMemberCache(): typeof current {
  return current;
}

export function openMemberCache(member: Member): void {
  const scope = getCacheScope(member);
  if (current?.cache.scope === scope) {
    current = { ...current, member };
    return;
  }
  void current?.cache.close();
  current = { member, cache: new ResponseCache(cacheStorage, scope, randomUUID) };
}

export async function clearMemberCache(): Promise<void> {
  const cache = current?.cache;
  current = null;
  await cache?.close();
  await cacheStorage.clear();
  await clearCachedFiles();
}

/** The newest cached copy of a record that has one of `keys`. */
export function findCachedRecord(id: unknown, ...keys: string[]): Fields | undefined {
  return current?.cache.findRecord(id, (record) => keys.some((key) => key in record))?.record;
}

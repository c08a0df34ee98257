import { Session } from "@iom/core/contract/auth";
import { notifyOtherTabs } from "../platform/browser-tabs";
import { deleteValue, readValue, writeValue } from "../platform/device-storage";
import { clearMemberCache, getCacheScope, getMemberCache, openMemberCache } from "./member-cache";
import { Observable } from "./observable";

const STORAGE_KEY = "session";

export const SESSION_TOPIC = "session";

interface StoredSession {
  session: unknown;
  scope: string;
  confirmedAt: number;
}

/** When the server last confirmed the sign-in, in milliseconds since the epoch. */
export const sessionConfirmedAt = new Observable(0);

async function replaceStoredSession(next: StoredSession | null): Promise<void> {
  const previous = await readValue<StoredSession>(STORAGE_KEY);
  const hasScopeChanged = previous?.scope !== next?.scope;
  // Another tab may have replaced the stored session while this one's cache was still open.
  const cachedScopes = [previous?.scope, getMemberCache()?.cache.scope];
  try {
    if (cachedScopes.some((scope) => scope && scope !== next?.scope)) await clearMemberCache();
  } finally {
    await (next ? writeValue(STORAGE_KEY, next) : deleteValue(STORAGE_KEY));
    if (hasScopeChanged) notifyOtherTabs(SESSION_TOPIC);
  }
}

/** Keeps what the server answered. Another person, other rights or null clear the cached data. */
export async function storeSession(session: Session | null): Promise<void> {
  const member = session?.member;
  const confirmedAt = Date.now();
  sessionConfirmedAt.setValue(confirmedAt);
  const next = member ? { session, scope: getCacheScope(member), confirmedAt } : null;
  // A device without usable storage still works online.
  await replaceStoredSession(next).catch(() => {});
  if (member) openMemberCache(member);
}

/** Undefined when none is stored, or an earlier release stored it in another shape. */
export async function restoreSession(): Promise<Session | undefined> {
  const stored = await readValue<StoredSession>(STORAGE_KEY);
  const session = Session.safeParse(stored?.session).data;
  if (!stored || !session?.member) return undefined;
  sessionConfirmedAt.setValue(stored.confirmedAt);
  openMemberCache(session.member);
  return session;
}

import type { Session } from "@iom/core/contract/auth";
import type { AppError } from "@iom/core/errors";
import { useEffect } from "react";
import useSWR, { mutate } from "swr";
import { subscribeToOtherTabs } from "../platform/browser-tabs";
import { isSignedOut, SESSION_TRANSPORT, storeSessionToken } from "../platform/connection";
import { api, serverStatus } from "./api";
import { useRefreshAfterWrites } from "./query-cache";
import {
  isRevocationPending,
  revokeSession,
  sendPendingRevocation,
  startRevocationRetries,
} from "./session-revocation";
import { restoreSession, SESSION_TOPIC, storeSession } from "./stored-session";
import { useObservable } from "./use-observable";
import type { Query } from "./use-query";

const SESSION_KEY = "session";

/** How long the app waits for the server at start-up before it opens offline. */
const START_TIMEOUT_MS = 5000;

let signOutCount = 0;

async function fetchSession(): Promise<Session | null> {
  if (isSignedOut() || (await isRevocationPending())) return null;
  try {
    return await api.getSession({});
  } catch (error) {
    if ((error as AppError).code === "unauthenticated") return null;
    throw error;
  }
}

/** The server's answer, or the stored session while the server is unreachable. */
async function loadSession(): Promise<Session | null> {
  const signOutCountAtStart = signOutCount;
  try {
    const session = await fetchSession();
    // An answer that was in flight during a sign-out must not be stored.
    if (signOutCount === signOutCountAtStart) await storeSession(session);
    return session;
  } catch (error) {
    const session = (error as AppError).code === "unreachable" && (await restoreSession());
    if (!session) throw error;
    return session;
  }
}

async function startOffline(): Promise<void> {
  const session = await restoreSession();
  if (!session) return;
  serverStatus.setValue("unreachable");
  await mutate(SESSION_KEY, session, { revalidate: false });
}

export async function refreshSession(): Promise<void> {
  await mutate(SESSION_KEY);
}

/** The data is null while nobody is signed in. */
export function useSession(): Query<Session | null> {
  const { data, error } = useSWR<Session | null, AppError>(SESSION_KEY, loadSession, {
    loadingTimeout: START_TIMEOUT_MS,
    onLoadingSlow: () => void startOffline(),
  });
  useRefreshAfterWrites(refreshSession);
  useEffect(() => subscribeToOtherTabs(SESSION_TOPIC, () => void refreshSession()), []);

  const isRevoked = useObservable(serverStatus) === "unauthenticated" && Boolean(data);
  useEffect(() => {
    if (isRevoked) void refreshSession();
  }, [isRevoked]);

  const hasNoSession = data === null;
  useEffect(() => (hasNoSession ? startRevocationRetries() : undefined), [hasNoSession]);
  return { data, error };
}

export async function signIn(credentials: { email: string; code: string }): Promise<void> {
  // The new cookie replaces the previous one, whose session could then no longer be revoked.
  await sendPendingRevocation();
  const { token } = await api.signIn({ ...credentials, transport: SESSION_TRANSPORT });
  await storeSessionToken(token);
  await refreshSession();
}

export async function signOut(): Promise<void> {
  await revokeSession();
  signOutCount++;
  await storeSessionToken(null);
  await storeSession(null);
  await mutate(SESSION_KEY, null, { revalidate: false });
}

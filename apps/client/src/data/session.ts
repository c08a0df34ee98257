import type { Session } from "@iom/core/contract/auth";
import type { AppError } from "@iom/core/errors";
import { useEffect } from "react";
import useSWR, { mutate } from "swr";
import { SESSION_TRANSPORT, storeSessionToken } from "../platform/connection";
import { api, serverStatus } from "./api";
import { useRefreshAfterWrites } from "./query-cache";
import { useObservable } from "./use-observable";
import type { Query } from "./use-query";

const SESSION_KEY = "session";

async function fetchSession(): Promise<Session | null> {
  try {
    return await api.getSession({});
  } catch (error) {
    if ((error as AppError).code === "unauthenticated") return null;
    throw error;
  }
}

export async function refreshSession(): Promise<void> {
  await mutate(SESSION_KEY);
}

/** The data is null while nobody is signed in. */
export function useSession(): Query<Session | null> {
  const { data, error } = useSWR<Session | null, AppError>(SESSION_KEY, fetchSession);
  useRefreshAfterWrites(refreshSession);

  const isRevoked = useObservable(serverStatus) === "unauthenticated" && Boolean(data);
  useEffect(() => {
    if (isRevoked) void refreshSession();
  }, [isRevoked]);
  return { data, error };
}

export async function signIn(credentials: { email: string; code: string }): Promise<void> {
  const { token } = await api.signIn({ ...credentials, transport: SESSION_TRANSPORT });
  await storeSessionToken(token);
  await refreshSession();
}

export async function signOut(): Promise<void> {
  await api.signOut({});
  await storeSessionToken(null);
  await mutate(SESSION_KEY, null, { revalidate: false });
}

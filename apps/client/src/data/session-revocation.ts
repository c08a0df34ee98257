import type { AppError } from "@iom/core/errors";
import { runExclusive } from "../platform/browser-tabs";
import { SESSION_TRANSPORT } from "../platform/connection";
import { deleteValue, readValue, writeValue } from "../platform/device-storage";
import { api, serverStatus } from "./api";

// A phone can destroy its token, but only the server can clear a browser's HttpOnly cookie.
// A browser that signs out without the server stores a flag, and ignores its cookie until then.

const PENDING_KEY = "pending-revocation";
const RETRY_DELAY_MS = 5000;

export async function isRevocationPending(): Promise<boolean> {
  // A device without usable storage still works online.
  return (await readValue<boolean>(PENDING_KEY).catch(() => null)) ?? false;
}

/** Revokes the session on the server now or, failing that, records that it is still to do. */
export async function revokeSession(): Promise<void> {
  const isOffline = serverStatus.getValue() === "unreachable";
  const isRevoked =
    !isOffline &&
    (await api.signOut({}).then(
      () => true,
      () => false,
    ));
  if (!isRevoked && SESSION_TRANSPORT === "cookie") await writeValue(PENDING_KEY, true);
}

/** Locked across tabs, so that a late response cannot clear the cookie of the next sign-in. */
export function sendPendingRevocation(): Promise<void> {
  return runExclusive(PENDING_KEY, async () => {
    if (!(await isRevocationPending())) return;
    try {
      // Consumes the page's preloaded response, which the next person to sign in would get.
      await api.getSession({});
      await api.signOut({});
    } catch (error) {
      if ((error as AppError).code !== "unauthenticated") throw error;
    }
    await deleteValue(PENDING_KEY);
  });
}

/** Sends the pending revocation until the server answers. Returns the function that stops it. */
export function startRevocationRetries(): () => void {
  let isStopped = false;
  function attemptRevocation(): void {
    if (isStopped) return;
    sendPendingRevocation().catch(() => setTimeout(attemptRevocation, RETRY_DELAY_MS));
  }
  attemptRevocation();
  return () => {
    isStopped = true;
  };
}

import { useSyncExternalStore } from "react";
import { serverStatus } from "./api";
import { subscribeToMinutes } from "./clock";
import { isConfirmationExpired } from "./offline-rules";
import { sessionConfirmedAt } from "./stored-session";
import { useObservable } from "./use-observable";

export function useIsOffline(): boolean {
  return useObservable(serverStatus) === "unreachable";
}

/** True while offline with a sign-in that the server has not confirmed for 24 hours. */
export function useIsReadOnly(): boolean {
  const isOffline = useIsOffline();
  return useSyncExternalStore(
    subscribeToMinutes,
    () => isOffline && isConfirmationExpired(sessionConfirmedAt.getValue()),
  );
}

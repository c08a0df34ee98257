import { useEffect } from "react";
import { AppState } from "react-native";
import { forbiddenCount } from "../../data/api";
import { refreshSession } from "../../data/session";

const POLL_INTERVAL_MS = 30_000;

/** Refetches the session after a 403, and regularly while in view, to notice changed rights. */
export function useRightsRefresh(): void {
  useEffect(() => forbiddenCount.subscribe(() => void refreshSession()), []);
  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState === "active") void refreshSession();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}

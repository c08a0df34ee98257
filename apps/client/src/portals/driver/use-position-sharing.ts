import { use, useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { readPosition } from "../../platform/location";
import { callPortal, LinkTokenContext } from "../portal-api";
import { startBackgroundSharing, stopBackgroundSharing } from "./background-sharing";

const REPORT_INTERVAL_MS = 20_000;

export interface PositionSharing {
  state: "locating" | "foreground" | "background" | "denied";
  /** Sends a position now. After a denial, it asks for the permission again. */
  sharePosition: () => Promise<void>;
}

/** Returns the permission's status, or null when no position was available. */
async function reportPosition(token: string): Promise<"granted" | "denied" | null> {
  const reading = await readPosition();
  if (reading === "unavailable") return null;
  const position = reading === "denied" ? null : reading;
  // Never queued: a late position would mislead, and the next one replaces it.
  await callPortal(token, "reportPosition", { position }).catch(() => {});
  return position ? "granted" : "denied";
}

/** While `isRoundActive`: shares at intervals, on return, and whenever `actionCount` changes. */
export function usePositionSharing(isRoundActive: boolean, actionCount: number): PositionSharing {
  const token = use(LinkTokenContext);
  const [permission, setPermission] = useState<"unknown" | "granted" | "denied">("unknown");
  const [isInBackground, setIsInBackground] = useState(false);
  const isSharing = isRoundActive && permission !== "denied";

  function sharePosition(): Promise<void> {
    if (!isRoundActive) return Promise.resolve();
    return reportPosition(token).then((result) => setPermission((known) => result ?? known));
  }

  const shareIfInView = useEffectEvent(() => {
    if (AppState.currentState === "active") void sharePosition();
  });

  useEffect(() => {
    if (!isSharing) return undefined;
    shareIfInView();
    const timer = setInterval(() => shareIfInView(), REPORT_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", () => shareIfInView());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isSharing, actionCount]);

  useEffect(() => {
    if (!isSharing) void stopBackgroundSharing(token);
    else if (permission === "granted") void startBackgroundSharing(token).then(setIsInBackground);
  }, [isSharing, permission, token]);

  const grantedState = isInBackground ? "background" : "foreground";
  const states = { unknown: "locating", granted: grantedState, denied: "denied" } as const;
  return { state: states[permission], sharePosition };
}

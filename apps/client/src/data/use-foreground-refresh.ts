import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshQueries } from "./query-cache";

/** Refetches what is on screen each time that the app returns to the foreground. */
export function useForegroundRefresh(): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshQueries();
    });
    return () => subscription.remove();
  }, []);
}

import { useEffect, useState } from "react";
import { BackHandler } from "react-native";

/** The page that a portal shows, such as "orders". Android's back button retraces the pages. */
export function usePortalPath(): [path: string, openPath: (path: string) => void] {
  const [history, setHistory] = useState<readonly string[]>([]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setHistory(history.slice(0, -1));
      return history.length > 0;
    });
    return () => subscription.remove();
  }, [history]);
  return [history.at(-1) ?? "", (path) => setHistory((paths) => [...paths, path])];
}

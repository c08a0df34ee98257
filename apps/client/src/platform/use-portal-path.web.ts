import { useSyncExternalStore } from "react";

function subscribeToHash(listener: () => void): () => void {
  window.addEventListener("hashchange", listener);
  return () => window.removeEventListener("hashchange", listener);
}

function openPath(path: string): void {
  location.hash = path;
}

/** The path lives in the URL's fragment, so that back, reload and emailed links keep the page. */
export function usePortalPath(
  defaultPath: string,
): [path: string, openPath: (path: string) => void] {
  const path = useSyncExternalStore(subscribeToHash, () => location.hash.slice(1));
  return [path || defaultPath, openPath];
}

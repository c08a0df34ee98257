import { Observable } from "../data/observable";
import { useObservable } from "../data/use-observable";
import { useBackButton } from "../ui/use-back-button";

const pathHistory = new Observable<readonly string[]>([]);

/** Starts at the page that a link names in its fragment, as emails about an order do. */
export function resetPortalPath(linkUrl: string): void {
  pathHistory.setValue([new URL(linkUrl).hash.slice(1)]);
}

function openPath(path: string): void {
  pathHistory.setValue([...pathHistory.getValue(), path]);
}

/** The page that a portal shows, such as "orders". Android's back button retraces the pages. */
export function usePortalPath(): [path: string, openPath: (path: string) => void] {
  const paths = useObservable(pathHistory);
  useBackButton(paths.length > 1, () => pathHistory.setValue(paths.slice(0, -1)));
  return [paths.at(-1) ?? "", openPath];
}

import { Observable } from "../data/observable";
import { useObservable } from "../data/use-observable";
import { useBackButton } from "../ui/use-back-button";

const pathHistory = new Observable<readonly string[]>([]);

/** Starts at the page that a link names in its fragment, as emails about an order do. */
export function resetPortalPath(linkUrl: string): void {
  pathHistory.setValue([new URL(linkUrl).hash.slice(1)]);
}

/** The page that a portal shows, such as "orders". Android's back button retraces the pages. */
export function usePortalPath(
  defaultPath: string,
): [path: string, openPath: (path: string) => void] {
  const paths = useObservable(pathHistory);
  useBackButton(paths.length > 1, () => pathHistory.setValue(paths.slice(0, -1)));

  // A path is in the history once. The back button would otherwise reopen the dialog that it closed.
  function openPath(path: string): void {
    const history = pathHistory.getValue();
    const index = history.findIndex((visited) => (visited || defaultPath) === path);
    pathHistory.setValue(index < 0 ? [...history, path] : history.slice(0, index + 1));
  }

  return [paths.at(-1) || defaultPath, openPath];
}

import { useEffect, useRef } from "react";
import { refreshQueries } from "../data/query-cache";

/** Refetches what is on screen when a polled `revision` changes. It is undefined until loaded. */
export function useRefreshOnChange(revision: string | number | undefined): void {
  const previousRevision = useRef(revision);
  useEffect(() => {
    const previous = previousRevision.current;
    previousRevision.current = revision;
    if (previous !== undefined && previous !== revision) void refreshQueries();
  }, [revision]);
}

import { startTransition, useEffect, useState, type ReactNode } from "react";

/**
 * False in a component's first render, then true in a background render that a tap can interrupt.
 * Unlike with `useDeferredValue`, nested uses take one render each: blocks, then their last rows.
 */
export function useIsPainted(): boolean {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => startTransition(() => setIsPainted(true)), []);
  return isPainted;
}

/** Renders after the first paint, so that the top of the screen shows at once. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}

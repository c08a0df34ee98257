import { useDeferredValue, type ReactNode } from "react";

/** False in a component's first render, then true in a background render that a tap can interrupt. */
export function useIsPainted(): boolean {
  return useDeferredValue(true, false);
}

/** Renders after the first paint, so that the top of the screen shows at once. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}

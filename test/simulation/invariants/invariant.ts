import type { World } from "../world";

/** Returns what violates it: nothing when it holds. */
export type Invariant = (world: World) => Promise<unknown[]> | unknown[];

export type Invariants = Record<string, Invariant>;

/** An invariant whose violations are the rows of a query. */
export function forbidRows(text: string): Invariant {
  return ({ query }) => query(text);
}

import type { Context } from "../../context";
import { acquireLock } from "../../db/advisory-lock";

/**
 * The first step of every write that can change a landed cost. Without it, a bill and a receipt
 * saved at the same moment would each miss the other.
 */
export function lockCosts(ctx: Context): Promise<void> {
  return acquireLock(ctx.db, `costs:${ctx.company.id}`);
}

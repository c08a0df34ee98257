import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 90_000;

/** Returns false if `condition` still fails at the timeout. */
export async function waitUntil(condition: () => Promise<boolean> | boolean) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) return false;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return true;
}

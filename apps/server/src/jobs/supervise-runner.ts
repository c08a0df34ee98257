import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import type { Runner } from "graphile-worker";

const RESTART_DELAY_MS = 1000;

/**
 * A runner shuts down for good when it cannot save a job's outcome. It also caches a failure of its
 * first query, after which every poll fails.
 */
const FAILURE_EVENTS = ["pool:gracefulShutdown", "worker:getJob:error"];

/** Replaces a runner that has failed. Returns the function that stops the current one. */
export async function superviseRunner(
  startRunner: () => Promise<Runner>,
  logger: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, "abort");

  function logFailure(err: unknown): null {
    logger.error({ err }, "job runner failed to restart");
    return null;
  }

  async function startReplacement(): Promise<Runner | null> {
    await setTimeout(RESTART_DELAY_MS);
    if (stopController.signal.aborted) return null;
    return (await startRunner().catch(logFailure)) ?? startReplacement();
  }

  async function runUntilStopped(runner: Runner | null): Promise<void> {
    if (!runner) return;
    await Promise.race([stopRequest, ...FAILURE_EVENTS.map((name) => once(runner.events, name))]);
    if (stopController.signal.aborted) return runner.stop();
    // Not awaited, because a runner that has failed may never finish stopping.
    runner.stop().catch(logFailure);
    return runUntilStopped(await startReplacement());
  }

  const running = runUntilStopped(await startRunner());
  return () => {
    stopController.abort();
    return running;
  };
}

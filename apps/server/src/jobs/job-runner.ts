import { groupBy } from "@iom/core/collections";
import { parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type pg from "pg";
import type { Services } from "../context";
import type { Job } from "./job";
import { toJobLogger } from "./job-logger";
import { superviseRunner } from "./supervise-runner";

const CONCURRENCY = 4;

function toTask(job: Job, services: Services): Task {
  return async (payload, { job: { id, attempts, max_attempts: maxAttempts } }) => {
    try {
      await job.run(services, payload);
    } catch (err) {
      if (attempts < maxAttempts) throw err;
      // Completing the job deletes its payload, which may hold personal data.
      const details = { err, job: job.name, jobId: String(id), attempts };
      services.logger.error(details, "job failed on its last attempt");
    }
  };
}

function startWorkers(pool: pg.Pool, services: Services, jobs: readonly Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule, retryCount }) =>
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: { backfillPeriod: 0, maxAttempts: retryCount + 1 },
          },
        ]
      : [],
  );
  return run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Stopping waits only for batched outcomes. An unsaved one would make its job run again.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: toJobLogger(services.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, toTask(job, services)])),
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Returns a function that stops taking jobs, and resolves once the running ones have ended. */
export async function startJobRunner(
  pool: pg.Pool,
  services: Services,
  allJobs: readonly Job[],
): Promise<() => Promise<void>> {
  const stopFunctions: (() => Promise<void>)[] = [];
  for (const jobs of groupBy(allJobs, (job) => job.callsConnector).values()) {
    const startRunner = (): Promise<Runner> => startWorkers(pool, services, jobs);
    stopFunctions.push(await superviseRunner(startRunner, services.logger));
  }
  return async () => {
    await Promise.all(stopFunctions.map((stopRunner) => stopRunner()));
  };
}

import { parseCronItems, run, type Runner, type Task } from "graphile-worker";
import type pg from "pg";
import type { Services } from "../context";
import { jobs } from "../features/jobs";
import type { Job } from "./job";
import { toJobLogger } from "./job-logger";

const CONCURRENCY = 4;

function toTask(job: Job, services: Services): Task {
  return async (payload, { job: { attempts, max_attempts: maxAttempts } }) => {
    try {
      await job.run(services, payload);
    } catch (err) {
      if (attempts < maxAttempts) throw err;
      // Completing the job deletes its payload, which may hold personal data.
      services.logger.error({ err, job: job.name, attempts }, "job failed on its last attempt");
    }
  };
}

export function startJobRunner(pool: pg.Pool, services: Services): Promise<Runner> {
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
    logger: toJobLogger(services.logger),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, toTask(job, services)])),
    parsedCronItems: parseCronItems(cronItems),
  });
}

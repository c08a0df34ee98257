import { sql } from "kysely";
import type { Job } from "./job";

/** Longer than any job runs. The job runner would wait 4 hours. */
const LOCK_TIMEOUT = "10 minutes";

/** Takes back the jobs of a server that was killed or lost its database connection. */
export const recoverJobsJob: Job = {
  name: "recover-jobs",
  retryCount: 3,
  schedule: "*/5 * * * *",
  async run({ database, logger }) {
    await sql`
      select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
      where locked_at < now() - ${LOCK_TIMEOUT}::interval
    `.execute(database);

    // A job interrupted in its last attempt would stay in the queue, unreported, for ever.
    const { rows: exhaustedJobs } = await sql<{ jobId: string }>`
      select id::text as job_id, task_identifier as job, attempts from graphile_worker.jobs
      where attempts >= max_attempts and locked_at is null
    `.execute(database);
    for (const job of exhaustedJobs) logger.error(job, "job failed on its last attempt");
    const jobIds = exhaustedJobs.map((job) => job.jobId);
    await sql`select from graphile_worker.complete_jobs(${jobIds})`.execute(database);
  },
};

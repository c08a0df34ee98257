import { sql } from "kysely";
import type { Services } from "../context";
import type { Database } from "../db/database";

export interface Job<Payload = unknown> {
  name: string;
  /** Retries after the first attempt, with exponential backoff. The last failure is logged. */
  retryCount: number;
  /** A cron expression in UTC, for a job that enqueues itself. */
  schedule?: string;
  run(services: Services, payload: Payload): Promise<void>;
}

/** Within a transaction, the job commits or rolls back with it, and runs after the commit. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  const maxAttempts = job.retryCount + 1;
  await sql`select enqueue_job(${job.name}, ${JSON.stringify(payload)}, ${maxAttempts})`.execute(
    db,
  );
}

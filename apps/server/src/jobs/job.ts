import { sql } from "kysely";
import type { Services } from "../context";
import type { Database } from "../db/database";

export interface Job<Payload = unknown> {
  name: string;
  /** Retries after the first attempt, with exponential backoff. The last failure is logged. */
  retryCount: number;
  /** A cron expression in UTC, for a job that enqueues itself. */
  schedule?: string;
  /** Such jobs have workers of their own, so that an outage never delays an email. */
  callsConnector?: true;
  run(services: Services, payload: Payload): Promise<void>;
}

/** Within a transaction, the jobs commit or roll back with it, and run after the commit. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: readonly Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const maxAttempts = job.retryCount + 1;
  await sql`
    select enqueue_job(${job.name}, payload, ${maxAttempts})
    from json_array_elements(${JSON.stringify(payloads)}) payload
  `.execute(db);
}

export function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  return enqueueJobs(db, job, [payload]);
}

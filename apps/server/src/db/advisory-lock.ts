import { sql } from "kysely";
import type { Database } from "./database";

/** Waits for the lock called `name`, and holds it until the transaction ends. */
export async function acquireLock(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

/** Like `acquireLock`, but excludes only the transactions that call `acquireLock`. */
export async function acquireSharedLock(db: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(db);
}

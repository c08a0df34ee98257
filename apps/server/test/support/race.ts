import { expect } from "vitest";
import type { TestServer } from "./test-server";

async function countBlockedTransactions(server: TestServer) {
  const blocked = await server.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return blocked.length;
}

/** Holds the locks of `lockSql` until each request in turn has blocked, then lets them all go. */
export async function raceBehindLock(server: TestServer, lockSql: string, requests) {
  const client = await server.pool.connect();
  const outcomes = [];
  try {
    await client.query(`begin; ${lockSql}`);
    for (const sendRequest of requests) {
      outcomes.push(Promise.allSettled([sendRequest()]));
      await expect
        .poll(() => countBlockedTransactions(server), { timeout: 10_000 })
        .toBe(outcomes.length);
    }
  } finally {
    await client.query("rollback");
    client.release();
  }
  return (await Promise.all(outcomes)).flat();
}

import type { TestServer } from "./test-server";

/** The server takes locks and keeps connections only inside transactions. */
export async function countOpenTransactions(server: TestServer) {
  const sessions = await server.query(`
    select from pg_stat_activity
    where datname = current_database() and state like 'idle in transaction%'
  `);
  return sessions.length;
}

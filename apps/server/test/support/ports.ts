import { onTestFinished } from "vitest";
import type { Ports } from "../../src/ports";
import type { TestServer } from "./test-server";

/** Until the end of the current test. */
export function replacePort(server: TestServer, name: keyof Ports, port) {
  const original = server.ports[name];
  server.ports[name] = port;
  onTestFinished(() => {
    server.ports[name] = original;
  });
}

/** The server takes locks and keeps connections only inside transactions. */
export async function countOpenTransactions(server: TestServer) {
  const sessions = await server.query(`
    select from pg_stat_activity
    where datname = current_database() and state like 'idle in transaction%'
  `);
  return sessions.length;
}

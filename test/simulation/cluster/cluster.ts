import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import getPort from "get-port";
import pg from "pg";
import { startSmtpInbox } from "../../../apps/server/test/support/smtp-inbox";
import { createTemporaryDatabase } from "../../../dev/local-database";
import { bundleServer } from "./bundle-server";
import { startDatabaseProxy } from "./database-proxy";
import { recordQueuedMail } from "./job-queue";
import { ServerProcess } from "./server-process";

const APPLICATION_NAME = "simulated-server";

/** Inside the repository, where the bundle finds node_modules. */
const PARENT_DIRECTORY = resolve(".data");

export type Cluster = Awaited<ReturnType<typeof createCluster>>;

/** Two servers that share a temporary database, a file directory and an SMTP server. */
export async function createCluster() {
  await mkdir(PARENT_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(join(PARENT_DIRECTORY, "simulation-"));
  const entryPath = await bundleServer(directory);
  const filesDirectory = join(directory, "files");
  const database = await createTemporaryDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const inbox = await startSmtpInbox();
  const pool = new pg.Pool({ connectionString: database.url, max: 1, idleTimeoutMillis: 0 });

  const environment = {
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith("PG"))),
    PGAPPNAME: APPLICATION_NAME,
    // The minimum, which would expose a request that needs a second connection.
    DATABASE_POOL_SIZE: "6",
    SMTP_URL: inbox.url,
    MAIL_FROM: "app@example.com",
    PUBLIC_URL: "http://127.0.0.1",
    COMPANY_CREATORS: "@example.com",
    TRUSTED_PROXIES: "127.0.0.1",
    FILES_DIRECTORY: filesDirectory,
    LOG_LEVEL: "warn",
  };
  const servers: ServerProcess[] = [];
  // One server only goes through the proxy, which slows every query.
  for (const url of [database.url, proxy.url]) {
    const port = String(await getPort());
    servers.push(new ServerProcess(entryPath, { ...environment, DATABASE_URL: url, PORT: port }));
  }

  return {
    databaseUrl: database.url,
    filesDirectory,
    inbox,
    pool,
    proxy,
    servers,

    async start() {
      for (const server of servers) await server.start();
      await recordQueuedMail(pool);
    },

    /** Ends the servers' connections to this database only. Returns how many. */
    async terminateBackends() {
      const { rowCount } = await pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = $1`,
        [APPLICATION_NAME],
      );
      return rowCount;
    },

    /** Forgets the emails and logs that have been checked. */
    async clearHistory() {
      await pool.query("delete from simulation.queued_mails");
      inbox.mails.length = 0;
      for (const server of servers) server.logs.length = 0;
    },

    async stop() {
      await Promise.all(servers.map((server) => server.kill()));
      await Promise.all([pool.end(), proxy.stop(), inbox.stop()]);
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}

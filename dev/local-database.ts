import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { connectPool } from "@iom/server/db/database";
import { StartupError } from "@iom/server/run-process";
import pg from "pg";
import { pino } from "pino";

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";

/** DATABASE_URL, else a database on the local server, reached the way psql would. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const defaultHost = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : "127.0.0.1";
  const { PGHOST: host = defaultHost, PGUSER: user = userInfo().username } = process.env;
  return `postgres://${encodeURIComponent(user)}@${encodeURIComponent(host)}/iom_dev`;
}

function replaceDatabaseName(url: string, name: string): string {
  const replaced = new URL(url);
  replaced.pathname = `/${name}`;
  return replaced.href;
}

async function runOnServer(url: string, work: (pool: pg.Pool) => Promise<unknown>): Promise<void> {
  const pool = await connectPool(replaceDatabaseName(url, "postgres"), pino());
  try {
    await work(pool);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfAbsent(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await runOnServer(url, async (pool) => {
    const existing = await pool.query("select from pg_database where datname = $1", [name]);
    if (existing.rowCount) return;
    await pool.query(`create database ${pg.escapeIdentifier(name)}`).catch((error: Error) => {
      throw new StartupError(
        `Cannot create the database ${name} (${error.message}). ` +
          "Set DATABASE_URL to a user with CREATEDB and CREATEROLE.",
      );
    });
  });
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the development one, for tests, benchmarks and type generation. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `iom_tmp_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfAbsent(url);
  return { url, drop: () => runOnServer(url, (pool) => pool.query(`drop database ${name}`)) };
}

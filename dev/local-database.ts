import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { connectPool } from "@iom/server/db/database";
import { StartupError } from "@iom/server/run-process";
import pg from "pg";
import { pino } from "pino";

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";
const EMPTY_TEMPLATE = "template1";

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

async function queryServer(url: string, text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const pool = await connectPool(replaceDatabaseName(url, "postgres"), pino());
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}

export async function hasDatabase(name: string, url = getDevDatabaseUrl()): Promise<boolean> {
  const { rowCount } = await queryServer(url, "select from pg_database where datname = $1", [name]);
  return rowCount === 1;
}

export async function copyDatabase(
  sourceName: string,
  name: string,
  url = getDevDatabaseUrl(),
): Promise<void> {
  const statement = `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(sourceName)}`;
  await queryServer(url, statement).catch((error: Error) => {
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      `Cannot create the database ${name} (${error.message}). ` +
        "Set DATABASE_URL to a user with CREATEDB and CREATEROLE.",
    );
  });
}

export async function createDatabaseIfAbsent(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  if (!(await hasDatabase(name, url))) await copyDatabase(EMPTY_TEMPLATE, name, url);
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<unknown>;
}

/** A database beside the development one, for tests, benchmarks and type generation. */
export async function createTemporaryDatabase(
  templateName = EMPTY_TEMPLATE,
): Promise<TemporaryDatabase> {
  const name = `iom_tmp_${randomBytes(6).toString("hex")}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await copyDatabase(templateName, name);
  return { name, url, drop: () => queryServer(url, `drop database ${name}`) };
}

import type { FastifyBaseLogger } from "fastify";
import { Kysely } from "kysely";
import pg from "pg";
import { StartupError } from "../run-process";
import { camelCaseResults, SnakeCaseDialect } from "./column-names";
import type { DB } from "./schema.generated";

export type Database = Kysely<DB>;

export const DEFAULT_POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection has to fill its catalog caches, which makes its first requests much slower. */
const IDLE_TIMEOUT_MS = 600_000;

function createTypeParsers(): pg.TypeOverrides {
  const types = new pg.TypeOverrides();
  // A Date would shift a calendar date by the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);
  // Times of day are whole minutes.
  types.setTypeParser(pg.types.builtins.TIME, (time) => time.slice(0, 5));
  // bigint holds counts and sequence numbers only.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

/** Throws a StartupError that says what to do when PostgreSQL does not answer. */
export async function connectPool(
  url: string,
  logger: FastifyBaseLogger,
  size = DEFAULT_POOL_SIZE,
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    types: createTypeParsers(),
    // Compiling a plan takes longer than our queries run, and the default page cost is a hard disk's.
    options: "-c jit=off -c random_page_cost=1.1",
  });

  // Without listeners, a dropped connection would crash the process.
  const logError = (err: Error): void => logger.error({ err }, "database connection failed");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));

  try {
    await pool.query("select 1");
    return pool;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). ` +
        "Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.",
    );
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new SnakeCaseDialect({ pool }),
    plugins: [camelCaseResults],
  });
}

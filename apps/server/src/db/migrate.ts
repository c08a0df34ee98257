import { readdir, readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import type { FastifyBaseLogger } from "fastify";
import { runMigrations } from "graphile-worker";
import { Migrator, sql, type Migration } from "kysely";
import type pg from "pg";
import { toJobLogger } from "../jobs/job-logger";
import { resolvePackagePath } from "../package-path";
import { StartupError } from "../run-process";
import { acquireLock } from "./advisory-lock";
import { createDatabase, type Database } from "./database";

const MIGRATIONS_DIRECTORY = resolvePackagePath("migrations");

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith(".sql")) continue;
    const statements = await readFile(join(MIGRATIONS_DIRECTORY, fileName), "utf8");
    migrations[basename(fileName, ".sql")] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

export async function listAppliedMigrations(database: Database): Promise<string[]> {
  const table = await sql`
    select from pg_tables where schemaname = 'migrations' and tablename = 'kysely_migration'
  `.execute(database);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`
    select name from migrations.kysely_migration order by name
  `.execute(database);
  return rows.map((row) => row.name);
}

async function applyMigrations(pool: pg.Pool, logger: FastifyBaseLogger): Promise<void> {
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations },
    migrationTableSchema: "migrations",
  });
  try {
    await runMigrations({ pgPool: pool, logger: toJobLogger(logger) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } catch (error) {
    throw new StartupError(
      `Cannot migrate the database (${(error as Error).message}). ` +
        "The user in DATABASE_URL must own it and have CREATEROLE.",
    );
  }
}

async function assertMigrationsKnown(database: Database): Promise<void> {
  const migrations = await getMigrations();
  const unknownName = (await listAppliedMigrations(database)).find((name) => !(name in migrations));
  if (unknownName) {
    throw new StartupError(
      `The database belongs to a newer release (it has the migration ${unknownName}). ` +
        "Run that release, or restore a backup from before the upgrade.",
    );
  }
}

/** Applies pending migrations in one transaction, under a lock that other servers wait for. */
export function migrateDatabase(pool: pg.Pool, logger: FastifyBaseLogger): Promise<void> {
  const database = createDatabase(pool);
  return database.transaction().execute(async (lockHolder) => {
    await acquireLock(lockHolder, "migrations");
    await assertMigrationsKnown(database);
    await applyMigrations(pool, logger);
  });
}

import { readdir, readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import type { FastifyBaseLogger } from "fastify";
import { runMigrations } from "graphile-worker";
import { Migrator, sql, type Migration } from "kysely";
import type pg from "pg";
import { toJobLogger } from "../jobs/job-logger";
import { resolvePackagePath } from "../package-path";
import { StartupError } from "../run-process";
import { createDatabase } from "./database";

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

/** Applies pending migrations in one transaction, under a lock that other servers wait for. */
export async function migrateDatabase(pool: pg.Pool, logger: FastifyBaseLogger): Promise<void> {
  await runMigrations({ pgPool: pool, logger: toJobLogger(logger) });

  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations },
    migrationTableSchema: "migrations",
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new StartupError(
      `Cannot migrate the database (${(error as Error).message}). ` +
        "The user in DATABASE_URL must own it and have CREATEROLE.",
    );
  }
}

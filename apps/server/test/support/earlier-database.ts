import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { runMigrations } from "graphile-worker";
import pg from "pg";
import { onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../../../../dev/local-database";
import { resolvePackagePath } from "../../src/package-path";

const DIRECTORY = resolvePackagePath("migrations");

/** A database migrated up to just before `migrationName`, holding one company. */
export async function createDatabaseBefore(migrationName: string) {
  const companyId = randomUUID();
  const database = await createTemporaryDatabase();
  const pool = new pg.Pool({
    connectionString: database.url,
    options: `-c app.company_id=${companyId}`,
  });
  onTestFinished(() => pool.end().then(() => database.drop()));
  const runFile = async (name) => pool.query(await readFile(join(DIRECTORY, name), "utf8"));

  await runMigrations({ connectionString: database.url });
  for (const name of (await readdir(DIRECTORY)).sort()) {
    if (name < migrationName) await runFile(name);
  }
  await pool.query(`
    insert into companies (name, base_currency, time_zone, depot_address, default_vat_pct)
    values ('Test Imports', 'EUR', 'UTC', 'Depot', 20)
  `);
  return { pool, companyId, applyMigration: () => runFile(migrationName) };
}

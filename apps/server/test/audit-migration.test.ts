import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { runMigrations } from "graphile-worker";
import pg from "pg";
import { expect, test } from "vitest";
import { createTemporaryDatabase } from "../../../dev/local-database";
import { resolvePackagePath } from "../src/package-path";

const DIRECTORY = resolvePackagePath("migrations");
const MIGRATION_NAME = "0009_audit_events.sql";
const COMPANY_ID = "00000000-0000-4000-8000-000000000001";
const SUPPLIER_ID = "00000000-0000-4000-8000-000000000002";

test("earlier entries are grouped by transaction and filed under their record", async ({
  onTestFinished,
}) => {
  const database = await createTemporaryDatabase();
  const pool = new pg.Pool({
    connectionString: database.url,
    options: `-c app.company_id=${COMPANY_ID}`,
  });
  onTestFinished(() => pool.end().then(() => database.drop()));
  const applyMigration = async (name) => pool.query(await readFile(join(DIRECTORY, name), "utf8"));

  await runMigrations({ connectionString: database.url });
  for (const name of (await readdir(DIRECTORY)).sort()) {
    if (name < MIGRATION_NAME) await applyMigration(name);
  }
  await pool.query(`
    insert into companies (name, base_currency, time_zone, depot_address, default_vat_pct)
    values ('Test Imports', 'EUR', 'UTC', 'Depot', 20);
    insert into suppliers (id, name, country, currency) values ('${SUPPLIER_ID}', 'Ningbo', 'CN', 'USD');
    insert into supplier_accounts (supplier_id, currency, account_number, status)
    values ('${SUPPLIER_ID}', 'USD', '1234', 'pending');
  `);
  await pool.query("update supplier_accounts set status = 'approved'");

  await applyMigration(MIGRATION_NAME);

  const { rows } = await pool.query({
    text: "select event_id::int, entity, record_id, starts_statement from audit_entries order by seq",
    rowMode: "array",
  });
  expect(rows).toEqual([
    [1, "companies", COMPANY_ID, true],
    [1, "suppliers", SUPPLIER_ID, true],
    [1, "supplier_accounts", SUPPLIER_ID, true],
    [2, "supplier_accounts", SUPPLIER_ID, true],
  ]);
});

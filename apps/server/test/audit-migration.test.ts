import { expect, test } from "vitest";
import { createDatabaseBefore } from "./support/earlier-database";

const SUPPLIER_ID = "00000000-0000-4000-8000-000000000002";

test("earlier entries are grouped by transaction and filed under their record", async () => {
  const { pool, companyId, applyMigration } = await createDatabaseBefore("0009_audit_events.sql");
  await pool.query(`
    insert into suppliers (id, name, country, currency) values ('${SUPPLIER_ID}', 'Ningbo', 'CN', 'USD');
    insert into supplier_accounts (supplier_id, currency, account_number, status)
    values ('${SUPPLIER_ID}', 'USD', '1234', 'pending');
  `);
  await pool.query("update supplier_accounts set status = 'approved'");

  await applyMigration();

  const { rows } = await pool.query({
    text: "select event_id::int, entity, record_id, starts_statement from audit_entries order by seq",
    rowMode: "array",
  });
  expect(rows).toEqual([
    [1, "companies", companyId, true],
    [2, "suppliers", SUPPLIER_ID, true],
    [2, "supplier_accounts", SUPPLIER_ID, true],
    [3, "supplier_accounts", SUPPLIER_ID, true],
  ]);
});

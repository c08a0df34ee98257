import { expect, test } from "vitest";
import { createDatabaseBefore } from "./support/earlier-database";

test("stored payments pass the new constraints, with or without a base amount", async () => {
  const { pool, applyMigration } = await createDatabaseBefore("0023_supplier_refunds.sql");
  await pool.query(`
    insert into suppliers (name, country, currency) values ('Ningbo', 'CN', 'USD');
    insert into imports (supplier_id, ref, currency, total) select id, 'PI-1', 'USD', 100 from suppliers;
    insert into supplier_payments (import_id, paid_on, amount, base_amount)
    select id, '2026-03-01', amount, base_amount
    from imports, (values (30, 27.10), (70, null)) payments (amount, base_amount);
  `);

  await applyMigration();

  const { rows } = await pool.query(
    "select amount, base_amount from supplier_payments order by amount",
  );
  expect(rows).toEqual([
    { amount: "30", base_amount: "27.10" },
    { amount: "70", base_amount: null },
  ]);
});

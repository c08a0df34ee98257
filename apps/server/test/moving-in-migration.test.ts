import { expect, test } from "vitest";
import { createDatabaseBefore } from "./support/earlier-database";

test("an existing company keeps its invoices and numbering, and gets no checklist", async () => {
  const { pool, applyMigration } = await createDatabaseBefore("0011_moving_in.sql");
  await pool.query(`
    insert into stores (name, street, city, country, language) values ('Shop', '1 rue', 'Nice', 'FR', 'fr');
    insert into document_counters (kind, last_number) values ('invoice', 1);
    insert into sales_docs (kind, status, number, store_id, issued_on, net_total, vat_total, total, credited_total)
    select 'invoice', 'sent', 'INV-0001', id, '2026-12-01', 100, 20, 120, 12 from stores;
  `);

  await applyMigration();

  const { rows } = await pool.query({
    text: `select is_carried_over, balance, prefix, digit_count, is_checklist_dismissed
      from sales_docs, document_counters, companies`,
    rowMode: "array",
  });
  expect(rows).toEqual([[false, "108", null, 4, true]]);
});

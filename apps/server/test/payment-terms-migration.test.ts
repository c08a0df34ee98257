import { expect, test } from "vitest";
import { createDatabaseBefore } from "./support/earlier-database";

test("an existing store keeps its term in days, which is not end-of-month", async () => {
  const { pool, applyMigration } = await createDatabaseBefore("0022_end_of_month_terms.sql");
  await pool.query(`
    insert into stores (name, street, city, country, language, payment_term_days)
    values ('Shop', '1 rue', 'Nice', 'FR', 'fr', 45)
  `);

  await applyMigration();

  const { rows } = await pool.query(
    "select payment_term_days, is_end_of_month_term, days_after_month_end from stores",
  );
  expect(rows).toEqual([
    { payment_term_days: 45, is_end_of_month_term: false, days_after_month_end: null },
  ]);
});

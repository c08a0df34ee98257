import { expect, test } from "vitest";
import { createDatabaseBefore } from "./support/earlier-database";

async function migrateStoredRecords() {
  const { pool, applyMigration } = await createDatabaseBefore("0014_forecasts.sql");
  await pool.query(`
    insert into suppliers (name, country, currency) values ('Ningbo', 'CN', 'USD');
    insert into imports (supplier_id, ref, currency, total) select id, 'PI-1', 'USD', 100 from suppliers;
    insert into containers (mode, number, arrived_on) values ('sea', 'MSKU1234565', '2026-03-01');
    insert into products (sku, name, vat_pct, on_hand) values ('MUG', 'Mug', 20, 10);
    insert into stock_moves (product_id, kind, ref_id, moved_on, qty, value, on_hand_after)
    select id, 'opening', id, '2026-03-02', 10, 25.50, 10 from products;
  `);
  const rowsBefore = await readRows(pool);
  await applyMigration();
  return { rowsBefore, rowsAfter: await readRows(pool) };
}

/** The row of each table that the migration alters or indexes, by table. */
async function readRows(pool) {
  const { rows } = await pool.query(`
    select to_jsonb(companies) as company, to_jsonb(suppliers) as supplier, to_jsonb(imports) as import,
      to_jsonb(containers) as container, to_jsonb(products) as product, to_jsonb(stock_moves) as move
    from companies, suppliers, imports, containers, products, stock_moves
  `);
  return rows[0];
}

test("stored records keep every value", async () => {
  const { rowsBefore, rowsAfter } = await migrateStoredRecords();

  expect(rowsAfter).toMatchObject(rowsBefore);
});

test("the forecast inputs of stored records are unknown, not zero", async () => {
  const { rowsAfter } = await migrateStoredRecords();

  expect(rowsAfter).toMatchObject({
    company: {
      typed_balance: null,
      typed_balance_on: null,
      weekly_outgoings: null,
      balance_advance_days: null,
      freight_per_m3: null,
      customs_per_m3: null,
      fees_per_m3: null,
    },
    supplier: { typed_lead_days: null },
    container: {
      free_days: null,
      daily_charge: null,
      has_papers: false,
      pickup_on: null,
      left_port_on: null,
    },
    product: { typed_monthly_sales: null },
  });
});

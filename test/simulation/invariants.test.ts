import { afterAll, beforeAll, expect, test } from "vitest";
import { createCluster, type Cluster } from "./cluster/cluster";
import { faults } from "./faults";
import { findViolations, invariants } from "./invariants/invariants";
import { Random } from "./random";
import { Statistics } from "./statistics";
import { drawSteps, runSteps } from "./steps";
import { createWorld, type World } from "./world";

const VALUE_INVARIANT = "shares sum to costs, and value spent equals value sold, lost and held";

let cluster: Cluster;
let world: World;

function refuseEveryWrite(code: string) {
  return { settledWrites: world.settledWrites.map((write) => ({ ...write, refusal: { code } })) };
}

function replaceServers(server: object) {
  return { cluster: { ...cluster, servers: [server] } };
}

/** By invariant: SQL that breaks it, or a function that returns the world's corrupted fields. */
const CORRUPTIONS = {
  "nothing stays in an outbox, or vanishes from it": () => ({ settledWrites: [] }),
  "no write is parked for an outage": () => refuseEveryWrite("internal"),
  "an accepted write is committed": "delete from idempotency_keys",
  "a refused write has no effect": () => refuseEveryWrite("insufficient_stock"),
  "every change comes from the one transaction of a write": "update stores set city = 'Nice'",
  "an accepted write inserts its record once": `
    insert into stock_moves (product_id, kind, ref_id, reason, note, moved_on, qty, on_hand_after)
    select product_id, kind, id, reason, note, moved_on, qty, 0 from stock_moves where note is not null`,
  "an accepted write's files are stored whole": "update files set sha256 = 'missing'",
  "on hand and stock value equal the sum of moves": "update products set on_hand = on_hand + 1",
  "on hand is never negative": "update stock_moves set qty = -qty where kind = 'opening'",
  "receipts, invoices and returns move exactly their units": "update sales_lines set qty = qty + 1",
  "lots add up to their line, and are received at most once": "update lots set qty = qty + 1",
  "an order reserves its units from confirmation to invoice":
    "update store_order_lines set is_reserved = not is_reserved",
  [VALUE_INVARIANT]: "update products set stock_value = stock_value + 1",
  "invoice, credit note and order numbers have no gap":
    "update sales_docs set number = 'INV-9999' where number = 'INV-0001'",
  "an invoice's balance follows its payments and credit notes":
    "update sales_docs set paid_total = paid_total + 0.01",
  "a bank line's matches add up, and cite no reversed payment":
    "update bank_lines set matched_amount = amount / 2",
  "an order is on one open stop at most, and on one when out for delivery":
    "update store_orders set status = 'out_for_delivery', picked_at = now()",
  "replaying the audit log gives the tables' contents":
    "alter table stores disable trigger audit_update; update stores set city = 'Nice'",
  "no request fails with a 500": () => replaceServers({ logs: [{ msg: "request failed" }] }),
  "no server exits unless it is killed": () => replaceServers({ crashes: ["exit code 1"] }),
  "queued mail is delivered or logged":
    "insert into simulation.queued_mails values ('0', 'store@example.com', 'Never sent')",
};

async function checkCorruptedWorld(name: string, corruption: string | (() => object)) {
  if (typeof corruption === "function") return invariants[name]({ ...world, ...corruption() });
  const client = await world.pool.connect();
  try {
    await client.query(`begin; set local role none; ${corruption}; set local role iom_app`);
    const query = async (text, values) => (await client.query(text, values)).rows;
    return await invariants[name]({ ...world, query });
  } finally {
    await client.query("rollback");
    client.release();
  }
}

beforeAll(async () => {
  cluster = await createCluster();
  await cluster.start();
  const statistics = new Statistics();
  const actionSteps = drawSteps(new Random("steps"), 1).filter(({ name }) => !(name in faults));
  world = await createWorld(cluster, new Random("world"), statistics);
  await runSteps(world, actionSteps.slice(0, 300), statistics);
  await world.settle();
});

afterAll(async () => {
  await world?.close();
  await cluster?.stop();
});

test("every invariant holds before the corruptions", async () => {
  expect(await findViolations(world)).toEqual({});
});

test.for(Object.keys(invariants))("a corruption breaks: %s", async (name) => {
  expect(await checkCorruptedWorld(name, CORRUPTIONS[name])).not.toEqual([]);
});

test.for([
  ["shares of a bill", "update cost_entries set amount = amount + 0.02"],
  ["goods of an import", "update imports set total = total + 0.02"],
  ["receipts of a product", "update stock_moves set value = value + 1 where kind = 'receipt'"],
])("a corruption breaks the comparison of the %s", async ([subject, corruption]) => {
  const violations = await checkCorruptedWorld(VALUE_INVARIANT, corruption);
  expect(violations).toContainEqual(expect.objectContaining({ subject }));
});

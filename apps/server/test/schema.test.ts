import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect } from "vitest";
import { test } from "./support/api-test";

/** The log itself, request bookkeeping, and bulk data from the ECB and the tracking service. */
const UNAUDITED_TABLES = [
  "audit_entries",
  "ecb_rates",
  "idempotency_keys",
  "invitation_mails",
  "rate_counters",
  "tracking_failures",
  "vessel_positions",
];

const PUBLIC_TABLES = "pg_class c where relkind = 'r' and relnamespace = 'public'::regnamespace";

test("every table has the company policy, and no other", async ({ server }) => {
  const unprotected = await server.query(`
    select relname from ${PUBLIC_TABLES} and not (
      relrowsecurity and array(select pg_get_expr(polqual, polrelid) from pg_policy where polrelid = c.oid)
        = array['(company_id = current_company_id())']
    )
  `);
  expect(unprotected).toEqual([]);
});

test("every view runs with its caller's policies", async ({ server }) => {
  const unprotected = await server.query(`
    select relname from pg_class
    where relkind in ('v', 'm') and relnamespace = 'public'::regnamespace
      and not coalesce('security_invoker=true' = any(reloptions), false)
  `);
  expect(unprotected).toEqual([]);
});

test("the request role can use no other schema", async ({ server }) => {
  const schemas = await server.query(`
    select nspname from pg_namespace
    where has_schema_privilege('iom_app', oid, 'usage') and nspname !~ '^(pg_|information_schema)'
  `);
  expect(schemas).toEqual([{ nspname: "public" }]);
});

test("every foreign key includes the company", async ({ server }) => {
  const unscoped = await server.query(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and pg_get_constraintdef(oid) !~ 'REFERENCES (companies.id.|[a-z_]+.company_id, id.)'
  `);
  expect(unscoped).toEqual([]);
});

test("every table is audited, apart from a short list", async ({ server }) => {
  const unaudited = await server.query(`
    select relname from ${PUBLIC_TABLES} and 3 <> (
      select count(*) from pg_trigger
      where tgrelid = c.oid and tgfoid = 'internal.write_audit_entries'::regproc
    ) order by relname
  `);
  expect(unaudited.map(({ relname }) => relname)).toEqual(UNAUDITED_TABLES);
});

test("the request role cannot write to the audit log", async ({ server }) => {
  const [{ allowed }] = await server.query(
    "select has_table_privilege('iom_app', 'audit_entries', 'insert, update, delete, truncate') as allowed",
  );
  expect(allowed).toBe(false);
});

test("the generated types match the migrations", async () => {
  const command = ["--import", "tsx", "dev/generate-database-types.ts", "--verify"];
  await expect(promisify(execFile)(process.execPath, command)).resolves.toMatchObject({
    stdout: "",
  });
});

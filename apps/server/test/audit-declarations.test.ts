import { LANGUAGES } from "@iom/core/language";
import { i18n } from "@iom/core/locales/i18n";
import { expect } from "vitest";
import { AUDITED_TABLES, SHOWN_TABLES } from "../src/features/audit/audited-tables";
import { INTERNAL } from "../src/features/audit/declaration";
import { test } from "./support/api-test";

const UNLOGGED_COLUMNS = ["company_id", "id", "created_at", "version", "search_text"];

/** The trigger's arguments, which name the columns that it omits, each end with a zero byte. */
function listAuditedColumns(server) {
  return server.query(
    `select tgrelid::regclass::text as entity, attname::text as name,
       array(select enumlabel::text from pg_enum where enumtypid = atttypid) as "enumValues"
     from pg_trigger join pg_attribute on attrelid = tgrelid and attnum > 0 and not attisdropped
     where tgname = 'audit_insert'
       and attname <> all($1::text[] || string_to_array(encode(tgargs, 'escape'), '\\000'))`,
    [UNLOGGED_COLUMNS],
  );
}

test("every audited table and column is declared", async ({ server }) => {
  const undeclared = (await listAuditedColumns(server))
    .filter(({ entity }) => AUDITED_TABLES[entity] !== INTERNAL)
    .filter(({ entity, name }) => !SHOWN_TABLES.get(entity)?.columns[name])
    .map(({ entity, name }) => `${entity}.${name}`);

  const failureMessage =
    "declare each in apps/server/src/features/audit/tables, with its label and rights, or as INTERNAL (see docs/architecture.md)";
  expect(undeclared, failureMessage).toEqual([]);
});

test("every declared column is audited", async ({ server }) => {
  const audited = (await listAuditedColumns(server)).map(({ entity, name }) => `${entity}.${name}`);
  const declared = [...SHOWN_TABLES].flatMap(([entity, { columns }]) =>
    Object.keys(columns).map((name) => `${entity}.${name}`),
  );
  expect(declared.filter((column) => !audited.includes(column))).toEqual([]);
});

test("every value of a shown enum has a text in each language", async ({ server }) => {
  const keys = (await listAuditedColumns(server)).flatMap(({ entity, name, enumValues }) => {
    const column = SHOWN_TABLES.get(entity)?.columns[name];
    if (!column || column === INTERNAL) return [];
    return enumValues.map((value) => `${column.valuesKey ?? `${entity}.${name}`}.${value}`);
  });

  expect(keys).toContain("imports.status.shipped");
  expect(keys.filter((key) => LANGUAGES.some((lng) => !i18n.exists(key, { lng })))).toEqual([]);
});

test("the declared parents are those that the trigger files entries under", async ({ server }) => {
  const rows = await server.query(`
    select entity, array_remove(array_remove(array[record_column, related_column], null), 'id') as parents
    from internal.audit_parents
  `);
  const declared = [...SHOWN_TABLES].map(([entity, { parents }]) => [entity, parents]);

  expect(
    Object.fromEntries(declared),
    "list a table's parents in internal.audit_parents too",
  ).toEqual(Object.fromEntries(rows.map(({ entity, parents }) => [entity, parents])));
});

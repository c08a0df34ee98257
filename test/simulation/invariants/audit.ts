import { isDeepStrictEqual } from "node:util";
import type { World } from "../world";
import type { Invariants } from "./invariant";

const BOOKKEEPING_COLUMNS = ["company_id", "id", "created_at", "version", "search_text"];

function omitNulls(row: object) {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
}

/** The rows that the log describes, by table and id. */
async function replayLog({ query }: World) {
  const rows = new Map();
  const entries = await query(
    "select entity || '/' || entity_id as key, action, after from audit_entries order by seq",
  );
  for (const { key, action, after } of entries) {
    if (action === "delete") rows.delete(key);
    else rows.set(key, omitNulls({ ...rows.get(key), ...after }));
  }
  return rows;
}

/** The rows of the audited tables, without the derived and secret columns that a trigger names. */
async function readTables({ query }: World) {
  const rows = new Map();
  const tables = await query(
    "select tgrelid::regclass::text as name, tgargs from pg_trigger where tgname = 'audit_insert'",
  );
  for (const { name, tgargs } of tables) {
    const omittedColumns = [...BOOKKEEPING_COLUMNS, ...tgargs.toString().split("\0")];
    const records = await query(
      `select id, jsonb_strip_nulls(to_jsonb(t) - $1::text[]) as row from ${name} t`,
      [omittedColumns],
    );
    for (const { id, row } of records) rows.set(`${name}/${id}`, row);
  }
  return rows;
}

export const auditInvariants: Invariants = {
  async "replaying the audit log gives the tables' contents"(world) {
    const replayedRows = await replayLog(world);
    const storedRows = await readTables(world);
    return [...new Set([...replayedRows.keys(), ...storedRows.keys()])]
      .map((key) => ({ key, replayed: replayedRows.get(key), stored: storedRows.get(key) }))
      .filter(({ replayed, stored }) => !isDeepStrictEqual(replayed, stored));
  },
};

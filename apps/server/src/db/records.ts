import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import { sql, type Insertable, type RawBuilder, type Updateable } from "kysely";
import type { Context } from "../context";
import { mapBatchesInTimeSlices } from "../time-slices";
import { renameKeys, toSnakeCase } from "./column-names";
import type { DB } from "./schema.generated";

type TableWith<Column extends string> = {
  [Table in keyof DB]: Column extends keyof DB[Table] ? Table : never;
}[keyof DB];

// Kysely cannot type a query over a generic table. `suppliers` has each column used here, so the
// functions below type their query as one over it, after checking their arguments against `table`.

export async function assertExists(
  ctx: Context,
  table: TableWith<"id">,
  id: string,
): Promise<void> {
  await ctx.db
    .selectFrom(table as "suppliers")
    .select("id")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

export function insertRecord<Table extends TableWith<"id">>(
  ctx: Context,
  table: Table,
  record: Insertable<DB[Table]>,
): Promise<Saved> {
  return ctx.db
    .insertInto(table as "suppliers")
    .values(record as Insertable<DB["suppliers"]>)
    .returning("id")
    .executeTakeFirstOrThrow();
}

/** Applies an edit made from `version`. Throws `version_conflict` if the record changed since. */
export async function updateVersioned<Table extends TableWith<"version">>(
  ctx: Context,
  table: Table,
  { id, version, ...changes }: { id: string; version: number } & Updateable<DB[Table]>,
): Promise<Saved> {
  const updated = await ctx.db
    .updateTable(table as "suppliers")
    .set({ ...(changes as object), version: version + 1 })
    .where("id", "=", id)
    .where("version", "=", version)
    .returning("id")
    .executeTakeFirst();
  if (updated) return updated;

  await assertExists(ctx, table, id);
  throw new AppError("version_conflict");
}

/** For columns that are outside the record's form, and so cannot conflict with an edit of it. */
export function updateRecord<Table extends TableWith<"id">>(
  ctx: Context,
  table: Table,
  { id, ...changes }: { id: string } & Updateable<DB[Table]>,
): Promise<Saved> {
  return ctx.db
    .updateTable(table as "suppliers")
    .set(changes as Updateable<DB["suppliers"]>)
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirstOrThrow();
}

export function setArchived(
  ctx: Context,
  table: TableWith<"isArchived">,
  { id, isArchived }: { id: string; isArchived: boolean },
): Promise<Saved> {
  return updateRecord(ctx, table, { id, isArchived });
}

/** Updates many rows by id in one statement. Every row must have the same keys. */
export async function updateRows<Table extends TableWith<"id">>(
  ctx: Context,
  table: Table,
  rows: readonly ({ id: string } & Updateable<DB[Table]>)[],
): Promise<void> {
  if (!rows[0]) return;
  const keys = Object.keys(rows[0]).filter((key) => key !== "id");
  const assignments = keys.map((key) => sql`${sql.ref(key)} = changes.${sql.ref(key)}`);
  // The list of ids gives the planner a row count, which it cannot estimate from JSON.
  await sql`
    update ${sql.table(table)} target set ${sql.join(assignments)}
    from ${toRecordSet(table, await serializeRows(rows))} changes
    where target.id = changes.id and target.id = any(${rows.map((row) => row.id)})
  `.execute(ctx.db);
}

/** Inserts more rows than a statement has parameters for. Every row must have the same keys. */
export async function insertRows<Table extends TableWith<"id">>(
  ctx: Context,
  table: Table,
  rows: readonly Insertable<DB[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = sql.join(Object.keys(rows[0]).map((key) => sql.ref(key)));
  await sql`
    insert into ${sql.table(table)} (${columns}) select ${columns} from ${toRecordSet(table, await serializeRows(rows))}
  `.execute(ctx.db);
}

/** Whole rows, of which the updated ones are locked and carry their stored `version`. */
export interface RowChanges<Row> {
  created: Row[];
  updated: Row[];
}

/** Locks every row of the company, in id order. */
export async function lockAllRows(ctx: Context, table: TableWith<"id">): Promise<void> {
  await sql`
    select count(*) from (select from ${sql.table(table)} order by id for no key update) locked
  `.execute(ctx.db);
}

export function incrementVersions<Row extends { version: number }>(rows: readonly Row[]): Row[] {
  return rows.map((row) => ({ ...row, version: row.version + 1 }));
}

async function serializeRows(rows: readonly object[]): Promise<string> {
  const batches = await mapBatchesInTimeSlices(rows, (batch) =>
    JSON.stringify(renameKeys(batch, toSnakeCase)).slice(1, -1),
  );
  return `[${batches.join()}]`;
}

function toRecordSet(table: keyof DB, json: string): RawBuilder<unknown> {
  return sql`json_populate_recordset(null::${sql.table(table)}, ${json})`;
}

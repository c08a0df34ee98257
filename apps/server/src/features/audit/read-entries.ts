import type { AuditAction } from "@iom/core/contract/audit";
import { sql, type Expression } from "kysely";
import type { Context } from "../../context";
import { REWRITTEN_TABLE_NAMES, type RowKey } from "./audited-tables";
import type { Row } from "./declaration";
import { buildReadableCondition, RECORD_COLUMNS, type Condition } from "./entry-conditions";

/** Of one table and action in one event: enough to find the change that heads it. */
const SAMPLE_SIZE = 3;

export interface Entry extends RowKey {
  eventId: number;
  seq: number;
  at: Date;
  userId: string | null;
  actor: string;
  action: AuditAction;
  recordId: string;
  before: Row;
  after: Row;
}

export interface SampledEntry extends Entry {
  isMatch: boolean;
  /** How many records the group that it was sampled from has changed. */
  recordCount: number;
}

/** The driver would parse a JSON number into a float. */
export function selectValuesAsText(json: Expression<unknown>): Expression<Row> {
  return sql`(select coalesce(json_object_agg(key, value), '{}') from jsonb_each_text(${json}))`;
}

const ENTRY_COLUMNS = sql`
  event_id, seq, at, user_id, actor, action, entity, entity_id, record_id,
  ${selectValuesAsText(sql`before`)} as before, ${selectValuesAsText(sql`after`)} as after
`;

/** A record's id, and those of its parts under which entries are filed in turn. */
export async function listRecordIds(ctx: Context, id: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from import_lines where import_id = ${id}
    union all select id from receipts where import_id = ${id}
    union all select id from supplier_payments where import_id = ${id}
    union all select id from cost_entries where container_id = ${id}
    union all select id from stops where round_id = ${id}
    union all select payment_id from payment_allocations where sales_doc_id = ${id}
  `.execute(ctx.db);
  return [id, ...rows.map((row) => row.id)];
}

interface EventSearch {
  condition: Condition;
  /** The event with which the page starts. Zero is the latest. */
  offset: number;
  limit: number;
}

/** `condition` must keep to the columns of `audit_entries_statements_idx`, for an index-only scan. */
export async function findCompanyEventIds(
  ctx: Context,
  { condition, offset, limit }: EventSearch,
): Promise<number[]> {
  const firstTime = sql`(select at from audit_entries where event_id = ${offset} limit 1)`;
  const isOnPage = offset === 0 ? sql`true` : sql`(at, event_id) <= (${firstTime}, ${offset})`;
  const { rows } = await sql<{ eventId: number }>`
    select event_id
    from (
      select distinct at, event_id from audit_entries
      where starts_statement and ${condition} and ${isOnPage}
      order by at desc, event_id desc
    ) candidate, lateral (
      select from audit_entries
      where event_id = candidate.event_id and ${condition} and ${buildReadableCondition(ctx)} limit 1
    ) readable
    order by at desc, event_id desc limit ${limit}
  `.execute(ctx.db);
  return rows.map((row) => row.eventId);
}

export async function findRecordEventIds(
  ctx: Context,
  recordIds: readonly string[],
  { condition, offset, limit }: EventSearch,
): Promise<number[]> {
  const isOnPage = offset === 0 ? sql`true` : sql`event_id <= ${offset}`;
  const isReadable = buildReadableCondition(ctx);
  // One ordered index scan per id and column, so that a long history is never read whole.
  const scans = RECORD_COLUMNS.map(
    (column) => sql`(
      select distinct event_id from audit_entries
      where ${column} = filed.id and ${condition} and ${isOnPage} and ${isReadable}
      order by event_id desc limit ${limit}
    )`,
  );
  const { rows } = await sql<{ eventId: number }>`
    select distinct event_id
    from unnest(${recordIds}::uuid[]) filed (id), lateral (${sql.join(scans, sql` union all `)}) events
    order by event_id desc limit ${limit}
  `.execute(ctx.db);
  return rows.map((row) => row.eventId);
}

/** An event can hold thousands of entries, of which a list needs a few. */
export async function sampleEntries(
  ctx: Context,
  eventIds: readonly number[],
  isMatch: Condition,
): Promise<SampledEntry[]> {
  // Rewritten rows are all read, because most of them cancel out.
  const isRewritten = sql`
    entity = any(${REWRITTEN_TABLE_NAMES}) and bool_or(action = 'delete') over (partition by event_id, entity)
  `;
  const sampleSize = sql`case when ${isRewritten} then count(*) else ${SAMPLE_SIZE} end`;
  const { rows } = await sql<SampledEntry>`
    with samples as materialized (
      select event_id, ${isMatch} as is_match, count(distinct record_id) as record_count,
        unnest((array_agg(seq order by seq))[1:${sampleSize}]) as seq
      from audit_entries
      where event_id = any(${eventIds}) and ${buildReadableCondition(ctx)}
      group by event_id, entity, action, is_match
    )
    select entry.*, is_match, record_count
    from samples, lateral (
      select ${ENTRY_COLUMNS} from audit_entries
      where event_id = samples.event_id and seq = samples.seq limit 1
    ) entry
    order by seq
  `.execute(ctx.db);
  return rows;
}

export async function listEventEntries(
  ctx: Context,
  eventId: string,
  condition: Condition,
): Promise<Entry[]> {
  const { rows } = await sql<Entry>`
    select ${ENTRY_COLUMNS} from audit_entries
    where event_id = ${eventId} and ${condition} and ${buildReadableCondition(ctx)}
    order by seq
  `.execute(ctx.db);
  return rows;
}

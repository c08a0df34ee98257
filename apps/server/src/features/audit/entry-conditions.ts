import { JOB_ACTORS, type ActivityFilters } from "@iom/core/contract/audit";
import { addDays } from "@iom/core/dates";
import { LINK_KINDS } from "@iom/core/links";
import { hasPermissions } from "@iom/core/permissions";
import { sql, type Expression } from "kysely";
import type { Context } from "../../context";
import { toInstant } from "../../db/to-instant";
import { listShownColumns, REWRITTEN_TABLE_NAMES, SHOWN_TABLES } from "./audited-tables";

/** A condition on the columns of `audit_entries`. */
export type Condition = Expression<unknown>;

export const RECORD_COLUMNS = ["record_id", "related_id", "former_related_id"].map((name) =>
  sql.ref(name),
);

const INTERNAL_COLUMNS_JSON = JSON.stringify(
  Object.fromEntries(
    [...SHOWN_TABLES].map(([entity, table]) => {
      const shownColumns = new Map(listShownColumns(table));
      const internalNames = Object.keys(table.columns).filter((name) => !shownColumns.has(name));
      return [entity, `{${internalNames.join()}}`];
    }),
  ),
);

export function joinConditions(conditions: readonly Condition[]): Condition {
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** The entries whose existence the member may know of, and that have something to show. */
export function buildReadableCondition({ actor: { permissions } }: Context): Condition {
  const tables = [...SHOWN_TABLES].filter(([, { rights }]) => hasPermissions(permissions, rights));
  const kindConditions = tables.flatMap(([entity, { kindRights }]) => {
    if (!kindRights) return [];
    const kinds = kindRights.listReadableKinds(permissions);
    return sql`case when entity = ${entity} then ${kindRights.kind} = any(${kinds}) else true end`;
  });
  return joinConditions([
    sql`entity = any(${tables.map(([entity]) => entity)})`,
    sql`(action <> 'update' or after - (${INTERNAL_COLUMNS_JSON}::jsonb ->> entity)::text[] <> '{}')`,
    ...kindConditions,
  ]);
}

export function buildRecordCondition(recordIds: readonly string[]): Condition {
  return sql`array[${sql.join(RECORD_COLUMNS)}] && ${recordIds}::uuid[]`;
}

/** Selects entries within an event. */
export function buildChangeCondition({ kind, action }: Partial<ActivityFilters>): Condition {
  const conditions: Condition[] = [];
  if (kind) conditions.push(sql`entity = ${kind}`);
  if (action) conditions.push(sql`action = ${action}`);
  if (action && !kind) {
    // Otherwise every save of a draft would count as a deletion and as a creation.
    conditions.push(sql`entity <> all(${REWRITTEN_TABLE_NAMES})`);
  }
  return joinConditions(conditions);
}

/** Jobs and links have no user, which is the predicate of an index. */
function buildActorCondition(actor: string): Condition {
  if (JOB_ACTORS.some((job) => job === actor)) return sql`user_id is null and actor = ${actor}`;
  if (LINK_KINDS.some((kind) => kind === actor)) {
    return sql`user_id is null and starts_with(actor, ${`${actor} link `})`;
  }
  return sql`user_id = ${actor}`;
}

/** Selects whole events. */
export function buildEventCondition(
  ctx: Context,
  { actor, from, to }: Partial<ActivityFilters>,
): Condition {
  const conditions: Condition[] = [];
  if (actor) conditions.push(buildActorCondition(actor));
  if (from) conditions.push(sql`at >= ${toInstant(ctx, from, "00:00")}`);
  if (to) conditions.push(sql`at < ${toInstant(ctx, addDays(to, 1), "00:00")}`);
  return joinConditions(conditions);
}

import { getRequired, groupBy, listUnique } from "@iom/core/collections";
import { sql } from "kysely";
import type { Context } from "../../context";
import { listReferences, SHOWN_TABLES, type RowKey } from "./audited-tables";
import type { Row } from "./declaration";
import { selectValuesAsText } from "./read-entries";

/** The longest chain that a sentence follows: a receipt's line, its lot, the import's line. */
const REFERENCE_DEPTH = 3;

interface RowVersion extends RowKey {
  /** The event that deleted the row or changed its currency. Null for the row as it is now. */
  endEventId: number | null;
  values: Row;
}

function toMapKey({ entity, entityId }: RowKey): string {
  return `${entity}/${entityId}`;
}

/** Latest first. */
async function loadVersions(ctx: Context, keys: readonly RowKey[]): Promise<RowVersion[]> {
  const selects = [...groupBy(keys, (key) => key.entity)].map(([entity, tableKeys]) => {
    // Naming the declared columns keeps tokens and credentials in the database.
    const columns = Object.keys(getRequired(SHOWN_TABLES, entity).columns).map((name) =>
      sql.ref(name),
    );
    const values = sql`(select to_jsonb(declared) from (select ${sql.join(columns)}) declared)`;
    return sql`
      select ${entity}, id, null, ${values} from ${sql.table(entity)}
      where id = any(${listUnique(tableKeys.map((key) => key.entityId))})
    `;
  });
  const { rows } = await sql<RowVersion>`
    select entity, entity_id, event_id as end_event_id, ${selectValuesAsText(sql`before`)} as values
    from (
      select entity, entity_id, event_id, before from audit_entries
      where entity_id = any(${listUnique(keys.map((key) => key.entityId))})
        and (action = 'delete' or before ? 'currency' or before ? 'last_currency')
      union all ${sql.join(selects, sql` union all `)}
    ) versions
    order by event_id desc nulls first
  `.execute(ctx.db);
  return rows;
}

/** The rows that some entries cite, for their names and currencies. */
export class RowStore {
  private readonly versions = new Map<string, RowVersion[]>();

  static async load(ctx: Context, keys: readonly RowKey[]): Promise<RowStore> {
    const store = new RowStore();
    let pendingKeys = keys;
    for (let depth = 0; depth < REFERENCE_DEPTH && pendingKeys.length > 0; depth++) {
      const versions = await loadVersions(ctx, pendingKeys);
      for (const [key, group] of groupBy(versions, toMapKey)) store.versions.set(key, group);
      pendingKeys = pendingKeys
        .flatMap((key) => listReferences(getRequired(SHOWN_TABLES, key.entity), store.getRow(key)))
        .filter((key) => !store.versions.has(toMapKey(key)));
    }
    return store;
  }

  exists(key: RowKey): boolean {
    return this.listVersions(key)[0]?.endEventId === null;
  }

  /** The row's latest values, but with the currency that it had just before event `eventId`. */
  getRow(key: RowKey, eventId = Infinity): Row {
    const versions = this.listVersions(key);
    const row = { ...versions[0]?.values };
    for (const { endEventId, values } of versions) {
      if (endEventId === null || endEventId < eventId) continue;
      row.currency = values.currency;
      row.last_currency = values.last_currency;
    }
    return row;
  }

  private listVersions(key: RowKey): RowVersion[] {
    return this.versions.get(toMapKey(key)) ?? [];
  }
}

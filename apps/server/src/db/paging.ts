import type { Page, PageQuery } from "@iom/core/contract/paging";
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Cursor } from "./cursor";

export interface PageRange extends Pick<PageQuery, "offset" | "limit"> {
  /** Set by a caller that reads every page in order, for which offsets would take quadratic time. */
  cursor?: Cursor;
}

/** Fetches one extra row to learn whether a next page exists, without counting. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { offset, limit, cursor }: PageRange,
): Promise<Page<Row>> {
  if (cursor) {
    const items = await cursor.fetchRows<Row>(query, limit);
    return { items, nextOffset: items.length === limit ? offset + limit : null };
  }

  const rows = await query
    .offset(offset)
    .limit(limit + 1)
    .execute();
  return { items: rows.slice(0, limit), nextOffset: rows.length > limit ? offset + limit : null };
}

/** True when each word of `search` occurs in one of `columns`, which hold normalised text. */
export function matchesSearch(search: string, ...columns: string[]): Expression<SqlBool> {
  const text = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  const conditions = search
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => sql`strpos(${text}, normalize_search(${word})) > 0`);
  return sql<SqlBool>`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** The sort key "latest" always puts the newest record first. */
export function getSortDirection(query: PageQuery & { sort: string }): PageQuery["direction"] {
  return query.sort === "latest" ? "desc" : query.direction;
}

import type { Page, PageQuery } from "@iom/core/contract/paging";
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from "kysely";

/** Fetches one extra row to learn whether a next page exists, without counting. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { offset, limit }: Pick<PageQuery, "offset" | "limit">,
): Promise<Page<Row>> {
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

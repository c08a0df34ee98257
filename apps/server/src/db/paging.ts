import type { Page, PageQuery } from "@iom/core/contract/paging";
import type { SelectQueryBuilder } from "kysely";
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

/** A page of a list that is computed in memory. */
export function slicePage<Item>(items: readonly Item[], { offset, limit }: PageRange): Page<Item> {
  const end = offset + limit;
  return { items: items.slice(offset, end), nextOffset: items.length > end ? end : null };
}

/** The sort key "latest" always puts the newest record first. */
export function getSortDirection(query: PageQuery & { sort: string }): PageQuery["direction"] {
  return query.sort === "latest" ? "desc" : query.direction;
}

import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { Store } from "@iom/core/contract/stores";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import { buildSearchCondition } from "../../db/search";

const priceListName = sql<string>`(
  select name from price_lists where coalesce(id = stores.price_list_id, is_default)
)`.as("priceListName");

export async function listStores(ctx: Context, query: InputOf<"listStores">): Promise<Page<Store>> {
  const stores = ctx.db
    .selectFrom("stores")
    .selectAll()
    .select(priceListName)
    .where("isArchived", "=", query.filter === "archived")
    .where(await buildSearchCondition(ctx, query.search, "stores"))
    .orderBy(
      query.sort === "name" ? sql`search_text` : sql`normalize_search(city)`,
      query.direction,
    )
    .orderBy("id", query.direction);
  return fetchPage(stores, query);
}

export function getStore(ctx: Context, id: string): Promise<Store> {
  return ctx.db
    .selectFrom("stores")
    .selectAll()
    .select(priceListName)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

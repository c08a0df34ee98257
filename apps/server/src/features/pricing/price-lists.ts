import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { PriceList } from "@iom/core/contract/pricing";
import type { DecimalString } from "@iom/core/money/decimal";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage, matchesSearch } from "../../db/paging";
import { insertRecord } from "../../db/records";

export function listPriceLists(
  ctx: Context,
  query: InputOf<"listPriceLists">,
): Promise<Page<PriceList>> {
  const priceLists = ctx.db
    .selectFrom("priceLists")
    .selectAll()
    .where(matchesSearch(query.search, "searchText"))
    .orderBy("isDefault", "desc")
    .orderBy("searchText")
    .orderBy("id");
  return fetchPage(priceLists, query);
}

export async function createDefaultPriceList(
  ctx: Context,
  fields: { name: string; markupPct: DecimalString },
): Promise<void> {
  await insertRecord(ctx, "priceLists", { ...fields, isDefault: true });
}

/** The store's own list, else the default one. */
export function getStorePriceList(
  ctx: Context,
  storeId: string | null,
): Promise<{ id: string; markupPct: DecimalString | null }> {
  const ownListId = sql`(select price_list_id from stores where id = ${storeId})`;
  return ctx.db
    .selectFrom("priceLists")
    .select(["id", "markupPct"])
    .where(sql<boolean>`coalesce(id = ${ownListId}, is_default)`)
    .executeTakeFirstOrThrow();
}

import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Page } from "@iom/core/contract/paging";
import type { PriceList } from "@iom/core/contract/pricing";
import { AppError } from "@iom/core/errors";
import type { DecimalString } from "@iom/core/money/decimal";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import { insertRecord, insertRows, setArchived } from "../../db/records";
import type { DB } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";

/** What pricing needs of a list. */
export interface Markup {
  id: string;
  markupPct: DecimalString | null;
}

const storeCount = sql<number>`(
  select count(*) from stores
  where not is_archived and coalesce(price_list_id = price_lists.id, price_lists.is_default)
)`;

const overrideCount = sql<number>`(
  select count(*) from price_overrides join products on products.id = product_id
  where price_list_id = price_lists.id and not is_archived
)`;

function selectPriceLists(ctx: Context): SelectQueryBuilder<DB, "priceLists", PriceList & Markup> {
  return ctx.db
    .selectFrom("priceLists")
    .selectAll()
    .select([storeCount.as("storeCount"), overrideCount.as("overrideCount")]);
}

export async function listPriceLists(
  ctx: Context,
  query: InputOf<"listPriceLists">,
): Promise<Page<PriceList>> {
  const priceLists = selectPriceLists(ctx)
    .where("isArchived", "=", query.filter === "archived")
    .where(await buildSearchCondition(ctx, query.search, "priceLists"))
    .orderBy("isDefault", "desc")
    .orderBy("searchText")
    .orderBy("id");
  return fetchPage(priceLists, query);
}

export function getPriceList(ctx: Context, id: string): Promise<PriceList & Markup> {
  return selectPriceLists(ctx).where("id", "=", id).executeTakeFirstOrThrow();
}

/** A list in use is refused, because archiving must not change anyone's prices. */
export async function archivePriceList(
  ctx: Context,
  input: InputOf<"archivePriceList">,
): Promise<Saved> {
  const priceList = await getPriceList(ctx, input.id);
  const link = await ctx.db
    .selectFrom("links")
    .select("id")
    .where("priceListId", "=", input.id)
    .where("revokedAt", "is", null)
    .executeTakeFirst();
  const isInUse = priceList.isDefault || priceList.storeCount > 0 || link !== undefined;
  if (input.isArchived && isInUse) throw new AppError("price_list_in_use");
  return setArchived(ctx, "priceLists", input);
}

export async function createDefaultPriceList(
  ctx: Context,
  fields: { name: string; markupPct: DecimalString },
): Promise<void> {
  await insertRecord(ctx, "priceLists", { ...fields, isDefault: true });
}

/** Lists without a markup, which give a product its override or else its base price. */
export function createPriceLists(
  ctx: Context,
  lists: readonly { id: string; name: string }[],
): Promise<void> {
  return insertRows(ctx, "priceLists", lists);
}

/** The store's own list, else the default one. */
export function getStorePriceList(ctx: Context, storeId: string | null): Promise<Markup> {
  const ownListId = sql`(select price_list_id from stores where id = ${storeId})`;
  return ctx.db
    .selectFrom("priceLists")
    .select(["id", "markupPct"])
    .where(sql<boolean>`coalesce(id = ${ownListId}, is_default)`)
    .executeTakeFirstOrThrow();
}

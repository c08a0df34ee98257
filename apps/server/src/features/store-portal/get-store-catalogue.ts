import type { InputOf } from "@iom/core/contract/api";
import type { StoreCatalogue } from "@iom/core/contract/store-portal";
import { DAY_MS } from "@iom/core/dates";
import { getOrderableQty } from "@iom/core/rules/store-orders";
import { sql } from "kysely";
import type { LinkContext } from "../../context";
import { getLinkStoreId } from "../links/link-subject";
import { listStorePrices } from "../pricing/store-prices";
import { sumReservedUnits } from "../stock/reservations";

const RESTOCK_NOTICE_MS = 7 * DAY_MS;

const families = sql<string[]>`array(
  select distinct family from products where not is_archived and family is not null
)`;

export async function getStoreCatalogue(
  ctx: LinkContext,
  { limit }: InputOf<"getStoreCatalogue">,
): Promise<StoreCatalogue> {
  const storeId = getLinkStoreId(ctx);
  const noticeStart = new Date(ctx.now.getTime() - RESTOCK_NOTICE_MS);
  const watches = sql`select product_id from restock_watches where store_id = ${storeId}`;
  const store = await ctx.db
    .selectFrom("stores")
    .select([
      "id as storeId",
      "name as storeName",
      sql<boolean>`email is not null`.as("hasEmail"),
      sql<string[]>`array(${watches} and notified_at is null)`.as("watchedIds"),
      sql<string[]>`array(${watches} and notified_at > ${noticeStart})`.as("restockedIds"),
      families.as("families"),
    ])
    .where("id", "=", storeId)
    .executeTakeFirstOrThrow();

  const reserved = await sumReservedUnits(ctx);
  const products = (await listStorePrices(ctx, storeId, { limit })).map((product) => {
    const available = product.onHand - (reserved.get(product.id) ?? 0);
    return Object.assign(product, {
      orderableQty: getOrderableQty(available, product.unitsPerCarton),
    });
  });
  return { ...store, products, isComplete: products.length !== limit };
}

import type { ProductIdentity, ProductQuery } from "@iom/core/contract/products";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { matchesSearch } from "../../db/paging";
import type { DB } from "../../db/schema.generated";

/** The base of every list of products: their identity, narrowed by search, family and code. */
export function selectProducts(
  ctx: Context,
  { search = "", family = null, code = null }: Partial<ProductQuery> = {},
): SelectQueryBuilder<DB, "products", ProductIdentity> {
  const hasCode = sql<boolean>`(ltrim(barcode, '0') = ltrim(${code}, '0') or upper(sku) = upper(${code}))`;
  return ctx.db
    .selectFrom("products")
    .select(["products.id", "sku", "products.name", "family", "thumbnailFileKey", "unitsPerCarton"])
    .where(matchesSearch(search, "products.searchText"))
    .$if(family !== null, (builder) => builder.where("family", "=", family))
    .$if(code !== null, (builder) => builder.where(hasCode));
}

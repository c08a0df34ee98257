import type { ProductIdentity, ProductQuery } from "@iom/core/contract/products";
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from "kysely";
import type { Context } from "../../context";
import type { DB } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";

/** The base of every list of products: their identity. */
export function selectProducts(ctx: Context): SelectQueryBuilder<DB, "products", ProductIdentity> {
  return ctx.db
    .selectFrom("products")
    .select([
      "products.id",
      "sku",
      "products.name",
      "family",
      "thumbnailFileKey",
      "unitsPerCarton",
    ]);
}

/** Narrows a list of products by search, family and code. */
export async function buildProductCondition(
  ctx: Context,
  { search = "", family = null, code = null }: Partial<ProductQuery>,
): Promise<Expression<SqlBool>> {
  // Row-level security keeps `ltrim` and `upper` from using an index, so the search finds a code.
  const codeWords = code?.replace(/^0+/, "") ?? "";
  const conditions = [await buildSearchCondition(ctx, `${search} ${codeWords}`, "products")];
  if (family !== null) conditions.push(sql`family = ${family}`);
  if (code !== null) {
    conditions.push(
      sql`(ltrim(barcode, '0') = ltrim(${code}, '0') or upper(sku) = upper(${code}))`,
    );
  }
  return sql`(${sql.join(conditions, sql` and `)})`;
}

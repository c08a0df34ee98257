import { sql, type RawBuilder } from "kysely";

/** Without `productIds`, every product matches. */
export function matchesProducts(productIds: readonly string[] | undefined): RawBuilder<boolean> {
  return productIds ? sql`product_id = any(${productIds})` : sql`true`;
}

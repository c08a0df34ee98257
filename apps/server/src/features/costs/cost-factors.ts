// A bill can be shared by the products' duty rates or carton weights: their cost factors.
import { sql } from "kysely";
import type { Context } from "../../context";

/** Call it before changing the products' factors, so that the lots already received keep theirs. */
export async function freezeCostFactors(
  ctx: Context,
  productIds: readonly string[],
): Promise<void> {
  await sql`
    update lots set
      duty_pct = coalesce(lots.duty_pct, products.duty_pct),
      carton_kg = coalesce(lots.carton_kg, products.carton_kg)
    from import_lines join products on products.id = product_id
    where import_lines.id = import_line_id and product_id = any(${productIds})
      and exists (select from receipt_lines where lot_id = lots.id)
  `.execute(ctx.db);
}

/** Makes every lot of the products follow their current factors again. */
export async function unfreezeCostFactors(
  ctx: Context,
  productIds: readonly string[],
): Promise<void> {
  await sql`
    update lots set duty_pct = null, carton_kg = null
    from import_lines
    where import_lines.id = import_line_id and product_id = any(${productIds})
  `.execute(ctx.db);
}

import { randomUUID } from "node:crypto";
import { groupBy } from "@iom/core/collections";
import type { ImportLineInput } from "@iom/core/contract/imports";
import type { SupplierProduct } from "@iom/core/contract/suppliers";
import type { Currency } from "@iom/core/money/currency";
import { keySupplierItems } from "@iom/core/rules/supplier-items";
import type { Context } from "../../context";
import { createProducts, type NewProduct } from "../products/create-products";

type LinkedLine = ImportLineInput & { productId: string };

interface Order {
  supplierId: string;
  currency: Currency;
  lines: readonly ImportLineInput[];
}

export function listSupplierProducts(ctx: Context, supplierId: string): Promise<SupplierProduct[]> {
  return ctx.db
    .selectFrom("supplierProducts")
    .innerJoin("products", "products.id", "productId")
    .selectAll("supplierProducts")
    .select(["sku", "name", "unitsPerCarton", "cartonCm3"])
    .where("supplierId", "=", supplierId)
    .execute();
}

async function rememberLinks(
  ctx: Context,
  order: Order,
  lines: readonly LinkedLine[],
): Promise<void> {
  const linesByItem = groupBy(keySupplierItems(lines), ({ itemKey }) => itemKey);
  const rows = [...linesByItem.values()].map(([{ itemKey, line }]) => ({
    supplierId: order.supplierId,
    itemKey,
    productId: line.productId,
    pricedUnit: line.pricedUnit,
    unitsPerPricedUnit: line.unitsPerPricedUnit,
    lastUnitPrice: line.unitPrice,
    lastCurrency: order.currency,
  }));
  await ctx.db
    .insertInto("supplierProducts")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["companyId", "supplierId", "itemKey"]).doUpdateSet((eb) => ({
        productId: eb.ref("excluded.productId"),
        pricedUnit: eb.ref("excluded.pricedUnit"),
        unitsPerPricedUnit: eb.ref("excluded.unitsPerPricedUnit"),
        lastUnitPrice: eb.ref("excluded.lastUnitPrice"),
        lastCurrency: eb.ref("excluded.lastCurrency"),
      })),
    )
    .execute();
}

/** Creates a product for each item that has none, and remembers every link for the next order. */
export async function linkProducts(ctx: Context, order: Order): Promise<LinkedLine[]> {
  const newProducts = new Map<string, NewProduct>();
  const lines = keySupplierItems(order.lines).map(({ itemKey, line }) => {
    if (line.productId) return { ...line, productId: line.productId };
    const product = newProducts.get(itemKey) ?? {
      ...line,
      id: randomUUID(),
      preferredSku: line.supplierCode,
      name: line.description,
    };
    newProducts.set(itemKey, product);
    return { ...line, productId: product.id };
  });

  await createProducts(ctx, [...newProducts.values()]);
  await rememberLinks(ctx, order, lines);
  return lines;
}

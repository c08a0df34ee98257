import { randomUUID } from "node:crypto";
import { groupBy } from "@iom/core/collections";
import type { ImportLineInput } from "@iom/core/contract/imports";
import type { SupplierProduct } from "@iom/core/contract/suppliers";
import type { Currency } from "@iom/core/money/currency";
import { keySupplierItems } from "@iom/core/rules/supplier-items";
import type { Context } from "../../context";
import { createProducts, type NewProduct } from "../products/create-products";

type LinkedLine = Omit<ImportLineInput, "isNewProduct"> & { productId: string };

interface Order {
  id: string;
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
    .orderBy("itemKey")
    .execute();
}

async function findReorderedProductIds(ctx: Context, order: Order): Promise<Set<string>> {
  const lines = await ctx.db
    .selectFrom("importLines")
    .innerJoin("imports", "imports.id", "importId")
    .select("productId")
    .distinct()
    .where("supplierId", "=", order.supplierId)
    .where("seq", ">", ctx.db.selectFrom("imports").select("seq").where("id", "=", order.id))
    .execute();
  return new Set(lines.map((line) => line.productId));
}

/** Editing an old import does not overwrite what a later one has recorded. */
async function rememberLinks(
  ctx: Context,
  order: Order,
  lines: readonly LinkedLine[],
): Promise<void> {
  const reorderedIds = await findReorderedProductIds(ctx, order);
  const items = keySupplierItems(lines).filter(({ line }) => !reorderedIds.has(line.productId));
  if (items.length === 0) return;

  const linesByItem = groupBy(items, ({ itemKey }) => itemKey);
  const rows = [...linesByItem.values()].map(([{ itemKey, line }]) => ({
    supplierId: order.supplierId,
    itemKey,
    productId: line.productId,
    pricedUnit: line.pricedUnit,
    unitsPerPricedUnit: line.unitsPerPricedUnit,
    lastUnitPrice: line.unitPrice,
    lastCurrency: order.currency,
  }));
  // Locked in one order, so that two imports saved at once cannot deadlock.
  rows.sort((a, b) => (a.itemKey < b.itemKey ? -1 : 1));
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
  const items = await listSupplierProducts(ctx, order.supplierId);
  const productIdsByKey = new Map(items.map((item) => [item.itemKey, item.productId]));

  const lines = keySupplierItems(order.lines).map(({ itemKey, fullKey, line: input }) => {
    const { isNewProduct, ...line } = input;
    const rememberedId = productIdsByKey.get(fullKey) ?? productIdsByKey.get(itemKey);
    const productId = line.productId ?? (isNewProduct ? null : rememberedId);
    if (productId) return { ...line, productId };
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

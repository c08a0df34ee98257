import { LIMITS } from "@iom/core/limits";
import { sql } from "kysely";
import type { Context } from "../../context";
import { truncateText } from "../../truncate-text";

export interface NewProduct {
  id: string;
  /** Used as the SKU when no product has it yet. */
  preferredSku: string | null;
  name: string;
  unitsPerCarton: number | null;
  cartonCm3: number | null;
}

const GENERATED_SKU_STEM = "ART";
const SUFFIX_LENGTH = 7;

function getSkuStem({ preferredSku }: NewProduct): string {
  return truncateText(preferredSku ?? GENERATED_SKU_STEM, LIMITS.codeLength - SUFFIX_LENGTH);
}

/** The SKUs, in upper case, that equal one of `stems` with or without a numeric suffix. */
async function findUsedSkus(ctx: Context, stems: readonly string[]): Promise<Set<string>> {
  const upperStems = stems.map((stem) => stem.toUpperCase());
  const { rows } = await sql<{ sku: string }>`
    select sku from products
    where array[upper(sku), regexp_replace(upper(sku), '-[0-9]+$', '')] && ${upperStems}
  `.execute(ctx.db);
  return new Set(rows.map((row) => row.sku.toUpperCase()));
}

function findFreeSku(product: NewProduct, usedSkus: ReadonlySet<string>): string {
  const stem = getSkuStem(product);
  for (let suffix = 1; ; suffix++) {
    const sku = suffix === 1 && product.preferredSku ? stem : `${stem}-${suffix}`;
    if (!usedSkus.has(sku.toUpperCase())) return sku;
  }
}

/** Creates products from a supplier's lines. Two suppliers may use one code for different goods. */
export async function createProducts(ctx: Context, products: readonly NewProduct[]): Promise<void> {
  if (products.length === 0) return;
  const usedSkus = await findUsedSkus(ctx, products.map(getSkuStem));

  const rows = products.map((product) => {
    const sku = findFreeSku(product, usedSkus);
    usedSkus.add(sku.toUpperCase());
    return {
      id: product.id,
      sku,
      name: truncateText(product.name, LIMITS.nameLength),
      unitsPerCarton: product.unitsPerCarton,
      cartonCm3: product.cartonCm3,
      vatPct: ctx.company.defaultVatPct,
    };
  });
  await ctx.db.insertInto("products").values(rows).execute();
}

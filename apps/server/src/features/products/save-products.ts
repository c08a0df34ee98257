import { indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import { isSameDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import {
  incrementVersions,
  insertRecord,
  insertRows,
  lockAllRows,
  updateRows,
  updateVersioned,
  type RowChanges,
} from "../../db/records";
import { freezeCostFactors, unfreezeCostFactors } from "../costs/cost-factors";
import { lockCosts, revalueReceipts } from "../costs/value-receipts";
import { findStoredFile } from "../files/stored-files";
import { lockProducts, lockStock } from "../stock/stock-balances";

/** The fields of a product by which a bill can be shared. */
const COST_FACTORS = ["dutyPct", "cartonKg"] as const;

type CostFactors = Partial<Record<(typeof COST_FACTORS)[number], DecimalString | null>>;

async function assertPhotos(ctx: Context, product: InputOf<"createProduct">): Promise<void> {
  await findStoredFile(ctx, product.photoFileKey, "product_photo");
  await findStoredFile(ctx, product.thumbnailFileKey, "product_photo");
}

/** The products whose cost factors differ from those given. */
async function findChangedProductIds(
  ctx: Context,
  factorsByProduct: ReadonlyMap<string, CostFactors>,
): Promise<string[]> {
  const products = await ctx.db
    .selectFrom("products")
    .select(["id", ...COST_FACTORS])
    .where("id", "=", anyOf([...factorsByProduct.keys()]))
    .execute();
  const changedProducts = products.filter((product) =>
    COST_FACTORS.some((name) => {
      const factor = factorsByProduct.get(product.id)?.[name];
      return factor !== undefined && !isSameDecimal(factor, product[name]);
    }),
  );
  return changedProducts.map((product) => product.id);
}

async function findImportIds(ctx: Context, productIds: readonly string[]): Promise<string[]> {
  const lines = await ctx.db
    .selectFrom("importLines")
    .select("importId")
    .distinct()
    .where("productId", "=", anyOf(productIds))
    .execute();
  return lines.map((line) => line.importId);
}

interface ProductUpdate {
  factorsByProduct: ReadonlyMap<string, CostFactors>;
  isCorrection?: boolean;
  write: () => Promise<unknown>;
}

/** Goods already received take a new cost factor only if they had none, or on a correction. */
async function updateAndRevalue(
  ctx: Context,
  { factorsByProduct, isCorrection, write }: ProductUpdate,
): Promise<void> {
  await lockCosts(ctx);
  const ids = [...factorsByProduct.keys()];
  const changedIds = isCorrection ? ids : await findChangedProductIds(ctx, factorsByProduct);
  const importIds = changedIds.length > 0 ? await findImportIds(ctx, changedIds) : [];
  if (importIds.length === 0) {
    await lockProducts(ctx, ids);
    await write();
    return;
  }

  await lockStock(ctx);
  if (isCorrection) await unfreezeCostFactors(ctx, changedIds);
  else await freezeCostFactors(ctx, changedIds);
  await write();
  await revalueReceipts(ctx, { importIds });
}

export async function createProduct(ctx: Context, input: InputOf<"createProduct">): Promise<Saved> {
  await assertPhotos(ctx, input);
  return insertRecord(ctx, "products", input);
}

export async function updateProduct(
  ctx: Context,
  { isCorrection, ...product }: InputOf<"updateProduct">,
): Promise<Saved> {
  await assertPhotos(ctx, product);
  await updateAndRevalue(ctx, {
    factorsByProduct: indexById([product]),
    isCorrection,
    write: () => updateVersioned(ctx, "products", product),
  });
  return { id: product.id };
}

export function updateProducts(ctx: Context, input: InputOf<"updateProducts">): Promise<void> {
  const { ids, ...changes } = input;
  async function write(): Promise<void> {
    const { numUpdatedRows } = await ctx.db
      .updateTable("products")
      .set((eb) => ({ ...changes, version: eb("version", "+", 1) }))
      .where("id", "=", anyOf(ids))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows < new Set(ids).size) throw new AppError("not_found");
  }
  const factorsByProduct = new Map(ids.map((id) => [id, changes]));
  return updateAndRevalue(ctx, { factorsByProduct, write });
}

export interface ProductRow extends Omit<
  InputOf<"updateProduct">,
  "photoFileKey" | "thumbnailFileKey" | "isCorrection"
> {
  isArchived: boolean;
}

export async function lockAllProducts(ctx: Context): Promise<void> {
  await lockCosts(ctx);
  await lockStock(ctx);
  await lockAllRows(ctx, "products");
}

/** Gives each product its own values. Call `lockAllProducts` before reading the rows. */
export async function saveProductRows(
  ctx: Context,
  { created, updated }: RowChanges<ProductRow>,
): Promise<void> {
  await updateAndRevalue(ctx, {
    factorsByProduct: indexById(updated),
    write: () => updateRows(ctx, "products", incrementVersions(updated)),
  });
  await insertRows(ctx, "products", created);
}

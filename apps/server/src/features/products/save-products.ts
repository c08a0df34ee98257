import { indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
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
import { lockCosts } from "../costs/cost-lock";
import { assertStoredFiles } from "../files/stored-files";
import { lockStock } from "../stock/stock-balances";
import { updateAndRevalue } from "./update-and-revalue";

function assertPhotos(ctx: Context, product: InputOf<"createProduct">): Promise<void> {
  return assertStoredFiles(ctx, [product.photoFileKey, product.thumbnailFileKey], "product_photo");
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

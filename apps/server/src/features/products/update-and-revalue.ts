import { isSameDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { freezeCostFactors, unfreezeCostFactors } from "../costs/cost-factors";
import { lockCosts } from "../costs/cost-lock";
import { revalueReceipts } from "../costs/value-receipts";
import { lockProducts, lockStock } from "../stock/stock-balances";

/** The fields of a product by which a bill can be shared. */
const COST_FACTORS = ["dutyPct", "cartonKg"] as const;

type CostFactors = Partial<Record<(typeof COST_FACTORS)[number], DecimalString | null>>;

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
export async function updateAndRevalue(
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

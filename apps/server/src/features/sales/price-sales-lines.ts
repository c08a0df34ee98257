import { randomUUID } from "node:crypto";
import { indexById, listUnique } from "@iom/core/collections";
import type { SalesLineInput } from "@iom/core/contract/sales";
import { AppError } from "@iom/core/errors";
import { toMoneyString } from "@iom/core/money/currency";
import { computeLineNet, getLineVatPct, type VatTreatment } from "@iom/core/rules/sales-totals";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { Products } from "../../db/schema.generated";
import type { NewSalesLine } from "./sales-lines";

type SoldProduct = Pick<Selectable<Products>, "id" | "sku" | "name" | "unitsPerCarton" | "vatPct">;

export async function loadSoldProducts(
  ctx: Context,
  lines: readonly SalesLineInput[],
): Promise<Map<string, SoldProduct>> {
  const products = await ctx.db
    .selectFrom("products")
    .select(["id", "sku", "name", "unitsPerCarton", "vatPct"])
    .where("id", "=", anyOf(listUnique(lines.map((line) => line.productId))))
    .execute();
  return indexById(products);
}

/** Each line freezes its product's name, pack size and VAT rate. An exempt sale's rate is zero. */
export function priceSalesLines(
  ctx: Context,
  lines: readonly SalesLineInput[],
  productsById: ReadonlyMap<string, SoldProduct>,
  vatTreatment: VatTreatment,
): NewSalesLine[] {
  const { baseCurrency, defaultVatPct } = ctx.company;
  return lines.map((line) => {
    const product = line.productId === null ? null : productsById.get(line.productId);
    if (product === undefined) throw new AppError("invalid_reference");

    return {
      ...line,
      id: randomUUID(),
      sku: product?.sku,
      description: product?.name ?? line.description ?? "",
      unitsPerCarton: product?.unitsPerCarton,
      vatPct: getLineVatPct(product?.vatPct ?? line.vatPct ?? defaultVatPct, vatTreatment),
      net: toMoneyString(computeLineNet(line, baseCurrency), baseCurrency),
    };
  });
}

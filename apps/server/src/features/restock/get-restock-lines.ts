import { getRequired } from "@iom/core/collections";
import type { InputOf, OutputOf } from "@iom/core/contract/api";
import { roundUpToCartons } from "@iom/core/rules/restock";
import type { Context } from "../../context";
import { computeSuggestions, listSuggestedProducts } from "./compute-suggestions";

/** Repeats each product's latest line from the supplier, with the suggested quantity. */
export async function getRestockLines(
  ctx: Context,
  { supplierId, coverMonths }: InputOf<"getRestockLines">,
): Promise<OutputOf<"getRestockLines">> {
  const imports = ctx.db
    .selectFrom("imports")
    .where("supplierId", "=", supplierId)
    .where("status", "<>", "cancelled");
  const latestImport = await imports
    .select(["id", "currency"])
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirstOrThrow();

  const suggestions = await computeSuggestions(ctx, { coverMonths });
  const latestLines = await imports
    .innerJoin("importLines", "importId", "imports.id")
    .distinctOn("productId")
    .selectAll("importLines")
    .select("currency")
    .orderBy("productId")
    .orderBy("seq", "desc")
    .execute();
  const linesByProduct = new Map(latestLines.map((line) => [line.productId, line]));

  const toOrder = suggestions.filter(
    ({ plan, suggestedQty }) => plan.leadTime?.supplierId === supplierId && suggestedQty > 0,
  );
  const lines = (await listSuggestedProducts(ctx, toOrder)).map(({ id, sku, suggestedQty }) => {
    const line = getRequired(linesByProduct, id);
    // The supplier's carton and priced unit may differ from the product's own.
    const cartonQty = roundUpToCartons(suggestedQty, line.unitsPerCarton);
    const pricedQty = Math.ceil(cartonQty / line.unitsPerPricedUnit);
    return {
      ...line,
      sku,
      pricedQty: String(pricedQty),
      qty: pricedQty * line.unitsPerPricedUnit,
      unitPrice: line.currency === latestImport.currency ? line.unitPrice : null,
    };
  });
  return { importId: latestImport.id, lines };
}

import { getRequired } from "@iom/core/collections";
import type { ProductIdentity } from "@iom/core/contract/products";
import { computeSuggestedQty, DAYS_PER_MONTH } from "@iom/core/rules/restock";
import { sql } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { selectProducts } from "../products/select-products";
import { planRestock, type RestockPlan, type RestockScope } from "./plan-restock";

export interface Suggestion {
  plan: RestockPlan;
  suggestedQty: number;
}

function needsAttention({ plan, suggestedQty }: Suggestion): boolean {
  const { isLow, forecast, orderByDay } = plan;
  const hasGap = forecast !== null && forecast.gaps.length > 0;
  const isOrderDue = orderByDay !== null && orderByDay <= DAYS_PER_MONTH;
  return isLow || suggestedQty > 0 || hasGap || isOrderDue;
}

/** In no order. */
export async function computeSuggestions(
  ctx: Context,
  query: RestockScope & { coverMonths: number },
): Promise<Suggestion[]> {
  const coverDays = query.coverMonths * DAYS_PER_MONTH;
  return (await planRestock(ctx, query))
    .map((plan) => ({ plan, suggestedQty: computeSuggestedQty(plan.facts, coverDays) }))
    .filter(needsAttention);
}

/** The products of `suggestions`, by family and name. */
export async function listSuggestedProducts(
  ctx: Context,
  suggestions: readonly Suggestion[],
): Promise<(ProductIdentity & Suggestion & { onHand: number })[]> {
  const suggestionsById = new Map(suggestions.map((item) => [item.plan.productId, item]));
  const products = await selectProducts(ctx)
    .select("onHand")
    .where("id", "=", anyOf([...suggestionsById.keys()]))
    .orderBy(sql`normalize_search(family)`)
    .orderBy("searchText")
    .execute();
  return products.map((product) => ({ ...product, ...getRequired(suggestionsById, product.id) }));
}

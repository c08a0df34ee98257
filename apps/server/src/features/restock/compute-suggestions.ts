import { computeSuggestedQty, DAYS_PER_MONTH } from "@iom/core/rules/restock";
import type { Context } from "../../context";
import { planRestock, type RestockPlan, type RestockScope } from "./plan-restock";

export interface Suggestion {
  plan: RestockPlan;
  suggestedQty: number;
}

function needsAttention({ plan, suggestedQty }: Suggestion): boolean {
  const { product, forecast, orderByDay } = plan;
  const hasGap = forecast !== null && forecast.gaps.length > 0;
  const isOrderDue = orderByDay !== null && orderByDay <= DAYS_PER_MONTH;
  return product.isLow || suggestedQty > 0 || hasGap || isOrderDue;
}

/** By family. */
export async function computeSuggestions(
  ctx: Context,
  query: RestockScope & { coverMonths: number },
): Promise<Suggestion[]> {
  const coverDays = query.coverMonths * DAYS_PER_MONTH;
  return (await planRestock(ctx, query))
    .map((plan) => ({ plan, suggestedQty: computeSuggestedQty(plan.facts, coverDays) }))
    .filter(needsAttention);
}

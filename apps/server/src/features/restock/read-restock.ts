import { groupBy } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type {
  ProductForecast,
  RestockDates,
  RestockOrder,
  RestockSuggestion,
} from "@iom/core/contract/restock";
import { addDays } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { computeDemand, DAYS_PER_MONTH } from "@iom/core/rules/restock";
import { getRunOutDay } from "@iom/core/rules/stock-forecast";
import type { Context } from "../../context";
import { addStockLevels } from "../stock/stock-levels";
import { computeSuggestions, listSuggestedProducts, type Suggestion } from "./compute-suggestions";
import { planRestock, type RestockPlan } from "./plan-restock";

/** Without a lead time, the run-out is the latest that an order could be due. */
function getDeadlineDay({ plan: { orderByDay, forecast, facts } }: Suggestion): number {
  if (forecast) return orderByDay ?? getRunOutDay(forecast);
  return facts.waitingQty > facts.incoming ? 0 : Number.MAX_SAFE_INTEGER;
}

function toRestockDates({ today }: Context, plan: RestockPlan): RestockDates {
  const { facts, history, forecast, orderByDay } = plan;
  return {
    monthlySales: computeDemand(facts.pace, DAYS_PER_MONTH),
    paceSource: facts.pace.source,
    watcherCount: history.watcherCount,
    daysLeft: forecast?.daysLeft ?? null,
    runsOutOn: forecast && addDays(today, getRunOutDay(forecast)),
    gaps: (forecast?.gaps ?? []).map(({ startDay, endDay }) => ({
      startsOn: addDays(today, startDay),
      dayCount: endDay - startDay,
    })),
    orderBy: orderByDay === null ? null : addDays(today, orderByDay),
  };
}

function compareUrgency(a: Suggestion, b: Suggestion): number {
  return getDeadlineDay(a) - getDeadlineDay(b);
}

/** The first `count`, and those tied with the last of them, whose names decide their order. */
function selectMostUrgent(
  suggestions: readonly Suggestion[],
  count: number,
): readonly Suggestion[] {
  const last = [...suggestions].sort(compareUrgency)[count - 1];
  return last ? suggestions.filter((item) => compareUrgency(item, last) <= 0) : suggestions;
}

export async function listRestockSuggestions(
  ctx: Context,
  query: InputOf<"listRestockSuggestions">,
): Promise<Page<RestockSuggestion>> {
  const suggestions = await computeSuggestions(ctx, query);
  const end = query.offset + query.limit;
  const products =
    query.sort === "urgency"
      ? (await listSuggestedProducts(ctx, selectMostUrgent(suggestions, end))).sort(compareUrgency)
      : await listSuggestedProducts(ctx, suggestions);
  const page = await addStockLevels(ctx, products.slice(query.offset, end));
  return {
    items: page.map(({ plan, ...product }) => ({
      ...product,
      ...toRestockDates(ctx, plan),
      isLow: plan.isLow,
      supplierId: plan.leadTime?.supplierId ?? null,
      supplierName: plan.leadTime?.supplierName ?? null,
    })),
    nextOffset: end < suggestions.length ? end : null,
  };
}

export async function listRestockOrders(
  ctx: Context,
  query: InputOf<"listRestockOrders">,
): Promise<RestockOrder[]> {
  const suggestions = await computeSuggestions(ctx, query);
  const suppliers = suggestions
    .filter((suggestion) => suggestion.suggestedQty > 0)
    .flatMap(({ plan }) => plan.leadTime ?? []);
  const groups = groupBy(suppliers, (supplier) => supplier.supplierId);
  return [...groups.values()]
    .map((group) => ({ ...group[0], productCount: group.length }))
    .sort((a, b) => a.supplierName.localeCompare(b.supplierName));
}

export async function getProductForecast(
  ctx: Context,
  productId: string,
): Promise<ProductForecast> {
  const [plan] = await planRestock(ctx, { productId });
  if (!plan) throw new AppError("not_found");
  const { history, facts, leadTime, lots, forecast } = plan;
  return {
    ...history,
    ...toRestockDates(ctx, plan),
    waitingQty: facts.waitingQty,
    leadTime,
    coveredUntil: forecast && addDays(ctx.today, forecast.depletionDay),
    incomingLots: lots.map(({ lot, arrival }) => ({ ...lot, arrival })),
  };
}

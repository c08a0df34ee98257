import { groupBy } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { RestockOrder, RestockSuggestion } from "@iom/core/contract/restock";
import type { Context } from "../../context";
import { computeSuggestions } from "./compute-suggestions";

export async function listRestockSuggestions(
  ctx: Context,
  query: InputOf<"listRestockSuggestions">,
): Promise<Page<RestockSuggestion>> {
  const suggestions = await computeSuggestions(ctx, query);
  const end = query.offset + query.limit;
  return {
    items: suggestions.slice(query.offset, end),
    nextOffset: end < suggestions.length ? end : null,
  };
}

export async function listRestockOrders(
  ctx: Context,
  query: InputOf<"listRestockOrders">,
): Promise<RestockOrder[]> {
  const suggestions = await computeSuggestions(ctx, query);
  const toOrder = suggestions.filter((suggestion) => suggestion.suggestedQty > 0);
  return [...groupBy(toOrder, (suggestion) => suggestion.supplierId).values()].flatMap((group) => {
    const { supplierId, supplierName } = group[0];
    if (supplierId === null || supplierName === null) return [];
    return { supplierId, supplierName, productCount: group.length };
  });
}

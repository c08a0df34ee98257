import { getRequired } from "@iom/core/collections";
import type { restockEndpoints } from "@iom/core/contract/restock";
import { assertExists } from "../../db/records";
import type { Routes } from "../../http/handler";
import { setMonthlySales } from "../products/monthly-sales";
import { loadLeadTimes, setLeadTime } from "../suppliers/lead-times";
import { getRestockLines } from "./get-restock-lines";
import { getProductForecast, listRestockOrders, listRestockSuggestions } from "./read-restock";

export const restockRoutes: Routes<typeof restockEndpoints> = {
  listRestockSuggestions,
  listRestockOrders,
  getRestockLines,
  getProductForecast: (ctx, { id }) => getProductForecast(ctx, id),
  setMonthlySales,
  async getLeadTime(ctx, { id }) {
    await assertExists(ctx, "suppliers", id);
    return getRequired(await loadLeadTimes(ctx, [id]), id);
  },
  setLeadTime,
};

import type { restockEndpoints } from "@iom/core/contract/restock";
import type { Routes } from "../../http/handler";
import { getRestockLines } from "./get-restock-lines";
import { listRestockOrders, listRestockSuggestions } from "./read-restock";

export const restockRoutes: Routes<typeof restockEndpoints> = {
  listRestockSuggestions,
  listRestockOrders,
  getRestockLines,
};

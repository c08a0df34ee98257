import type { costEndpoints } from "@iom/core/contract/costs";
import type { Routes } from "../../http/handler";
import { compareCustomsSplits } from "./compare-customs-splits";
import { createCostEntry, deleteCostEntry, updateCostEntry } from "./cost-entries";
import { getContainerCostSheet, getImportCostSheet } from "./get-cost-sheet";

export const costRoutes: Routes<typeof costEndpoints> = {
  getContainerCostSheet: (ctx, { id }) => getContainerCostSheet(ctx, id),
  getImportCostSheet: (ctx, { id }) => getImportCostSheet(ctx, id),
  compareCustomsSplits,
  createCostEntry,
  updateCostEntry,
  deleteCostEntry: (ctx, { id }) => deleteCostEntry(ctx, id),
};

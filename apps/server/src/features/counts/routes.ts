import type { countEndpoints } from "@iom/core/contract/counts";
import type { Routes } from "../../http/handler";
import { discardStockCount, startStockCount } from "./open-count";
import { postStockCount } from "./post-stock-count";
import { getStockCount, listCountLines, listStockCounts } from "./read-counts";
import { saveCountLine } from "./save-count-line";

export const countRoutes: Routes<typeof countEndpoints> = {
  listStockCounts,
  getStockCount: (ctx, { id }) => getStockCount(ctx, id),
  listCountLines,
  startStockCount: (ctx, { id }) => startStockCount(ctx, id),
  saveCountLine,
  postStockCount: (ctx, { id }) => postStockCount(ctx, id),
  discardStockCount: (ctx, { id }) => discardStockCount(ctx, id),
};

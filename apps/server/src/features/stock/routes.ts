import type { stockEndpoints } from "@iom/core/contract/stock";
import type { Routes } from "../../http/handler";
import { listStockMoves } from "./list-stock-moves";
import { addOpeningStock, adjustStock, setMoveCost } from "./manual-moves";

export const stockRoutes: Routes<typeof stockEndpoints> = {
  listStockMoves,
  adjustStock,
  addOpeningStock,
  setMoveCost,
};

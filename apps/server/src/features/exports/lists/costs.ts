import type { CostSheetLine } from "@iom/core/contract/costs";
import type { ColumnsByList, ListColumn } from "../list-declaration";

const COST_SHEET_COLUMNS: ListColumn<CostSheetLine, unknown>[] = [
  { field: "sku" },
  { field: "name" },
  { field: "qty", type: "number" },
  { field: "lostQty", type: "number" },
  { field: "unitsPerCarton", type: "number" },
  { field: "goods", type: "money" },
  { field: "share", type: "money" },
  { field: "total", heading: "landedTotal", type: "money" },
  { field: "unitCost", type: "money" },
  { field: "cartonCost", type: "money" },
];

export const costColumns = {
  getContainerCostSheet: COST_SHEET_COLUMNS,
  getImportCostSheet: COST_SHEET_COLUMNS,
  getContainerPayback: [
    { field: "sku" },
    { field: "name" },
    { field: "soldQty", type: "number" },
    { field: "inStockQty", heading: "onHand", type: "number" },
    { field: "incomingQty", heading: "incoming", type: "number" },
    { field: "lostQty", type: "number" },
    { field: "invoiced", type: "money" },
    { field: "unsoldCost", type: "money" },
    { field: "unsoldValue", type: "money" },
  ],
} satisfies Partial<ColumnsByList>;

import { toMoneyString } from "@iom/core/money/currency";
import { toNullableDecimal } from "@iom/core/money/decimal";
import { CM3_PER_M3 } from "@iom/core/rules/import-totals";
import type { ColumnsByList } from "../list-declaration";

export const PRODUCT_COLUMNS = [{ field: "sku" }, { field: "name" }, { field: "family" }] as const;

export const stockColumns = {
  listProducts: [
    ...PRODUCT_COLUMNS,
    { field: "barcode" },
    { field: "onHand", type: "number" },
    { field: "reserved", type: "number" },
    { field: "available", type: "number" },
    { field: "incoming", type: "number" },
    { field: "threshold", type: "number" },
    { field: "unitCost", type: "money" },
    {
      field: "stockValue",
      type: "money",
      getCell: ({ stockValue }, { company }) =>
        typeof stockValue === "string" ? toMoneyString(stockValue, company.baseCurrency) : null,
    },
    { field: "basePrice", type: "money" },
    { field: "vatPct", type: "number" },
    { field: "unitsPerCarton", type: "number" },
    {
      field: "cartonCm3",
      heading: "cartonM3",
      type: "number",
      getCell: ({ cartonCm3 }) => toNullableDecimal(cartonCm3)?.div(CM3_PER_M3).toString() ?? null,
    },
    { field: "cartonKg", type: "number" },
    { field: "tariffCode" },
    { field: "dutyPct", type: "number" },
  ],
  listStockMoves: [
    { field: "movedOn", heading: "date", type: "date" },
    { field: "kind", getCell: ({ kind }, { t }) => t(`stock.kind.${kind}`) },
    { field: "reference" },
    { field: "reason", getCell: ({ reason }, { t }) => reason && t(`stock.reasons.${reason}`) },
    { field: "note", heading: "notes" },
    { field: "qty", type: "number" },
    { field: "onHandAfter", type: "number" },
    { field: "unitCost", type: "money" },
    { field: "value", type: "money" },
    { field: "unitCostAfter", type: "money" },
  ],
  listStockCounts: [
    { field: "startedOn", type: "date" },
    { field: "postedOn", type: "date" },
    { field: "families", heading: "family", getCell: ({ families }) => families.join(", ") },
    { field: "lineCount", type: "number" },
    { field: "differenceCount", type: "number" },
  ],
  listCountLines: [
    ...PRODUCT_COLUMNS,
    { field: "barcode" },
    { field: "expectedQty", type: "number" },
    { field: "countedQty", type: "number" },
    { field: "difference", type: "number" },
    { field: "value", type: "money" },
  ],
  listRestockSuggestions: [
    ...PRODUCT_COLUMNS,
    { field: "supplierName" },
    { field: "available", type: "number" },
    { field: "incoming", type: "number" },
    { field: "monthlySales", type: "number" },
    { field: "daysLeft", type: "number" },
    { field: "runsOutOn", type: "date" },
    { field: "orderBy", type: "date" },
    { field: "suggestedQty", type: "number" },
    { field: "unitsPerCarton", type: "number" },
  ],
} satisfies Partial<ColumnsByList>;

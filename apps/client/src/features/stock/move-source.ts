import type { StockMove } from "@iom/core/contract/stock";
import { toRecord, type Destination } from "../../navigation/routes";

/** The record that caused the move. */
export function getMoveSource({
  kind,
  importId,
  salesDocId,
  stockCountId,
}: StockMove): Destination | undefined {
  if (importId) return toRecord("Import", importId);
  if (stockCountId) return toRecord("StockCount", stockCountId);
  if (salesDocId) return toRecord(kind === "credit" ? "CreditNote" : "Invoice", salesDocId);
  return undefined;
}

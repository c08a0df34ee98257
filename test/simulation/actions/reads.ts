import { getDate } from "../../../apps/server/test/support/builders";
import type { Action, Actions } from "./action";

/** Opens one of the records that are being written to. */
function defineRecordRead(table: string): Action {
  return {
    weight: 25,
    buildInput: ({ drawRow }) => drawRow(`select id from ${table} order by created_at desc`),
  };
}

// A read of several queries sees the writes that commit between them, and must not fail on that.
export const readActions: Actions = {
  getImport: defineRecordRead("imports"),
  getImportBalance: defineRecordRead("imports"),
  getContainerCostSheet: defineRecordRead("containers"),
  getProduct: defineRecordRead("products"),
  getSalesDoc: defineRecordRead("sales_docs"),
  getPayment: defineRecordRead("payments"),
  getBankLine: defineRecordRead("bank_lines"),
  getOrder: defineRecordRead("store_orders"),
  getRoundDay: { weight: 25, buildInput: () => ({ date: getDate() }) },
};

import type { receiptEndpoints } from "@iom/core/contract/receipts";
import type { Routes } from "../../http/handler";
import { listLots } from "./list-lots";
import { receiveImport } from "./receive-import";

export const receiptRoutes: Routes<typeof receiptEndpoints> = {
  listLots: (ctx, { importId }) => listLots(ctx, importId),
  receiveImport,
};

import { z } from "zod";
import { LIMITS } from "../limits";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { Id, QuantityOrZero, Saved } from "./fields";

/** The units of one import line that travel together. */
export const Lot = z.object({
  id: Id,
  importLineId: Id,
  containerId: Id.nullable(),
  productId: Id,
  sku: z.string(),
  name: z.string(),
  unitsPerCarton: z.int().nullable(),
  qty: z.int(),
  damagedQty: z.int(),
  missingQty: z.int(),
  /** Not yet received as good, damaged or missing. */
  outstandingQty: z.int(),
});
export type Lot = z.output<typeof Lot>;

export const ReceiptFields = z.object({
  lines: z
    .array(
      z.object({
        lotId: Id,
        goodQty: QuantityOrZero,
        damagedQty: QuantityOrZero.default(0),
        missingQty: QuantityOrZero.default(0),
      }),
    )
    .min(1)
    .max(LIMITS.importLotCount),
});

export const receiptEndpoints = defineEndpoints({
  listLots: {
    summary: "List an import's lots with what is still to receive.",
    method: "GET",
    path: "/api/imports/:importId/lots",
    access: ANY_MEMBER,
    input: z.object({ importId: Id }),
    output: z.array(Lot),
  },
  receiveImport: {
    summary: "Put good units in stock at their landed cost. Units not listed are still to come.",
    method: "POST",
    path: "/api/imports/:importId/receipts",
    access: ["stock"],
    isOnlineOnly: true,
    input: ReceiptFields.extend({ id: Id, importId: Id }),
    output: Saved,
  },
});

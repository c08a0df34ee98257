import { z } from "zod";
import { LIMITS } from "../limits";
import { defineEndpoints } from "./endpoint";
import { CalendarDateInput, Id, LongText, optional, Quantity, Saved, UnitPrice } from "./fields";

export const OrderLineInput = z.object({
  productId: Id,
  qty: Quantity,
  /** Null takes the store's price. */
  unitPrice: optional(UnitPrice),
});
export type OrderLineInput = z.output<typeof OrderLineInput>;

export const OrderFields = z.object({
  storeId: Id,
  deliveryDate: optional(CalendarDateInput),
  notes: optional(LongText),
  lines: z.array(OrderLineInput).min(1).max(LIMITS.documentLineCount),
});

export const orderEndpoints = defineEndpoints({
  createOrder: {
    summary: "Create a confirmed order for a store, which reserves its units.",
    method: "POST",
    path: "/api/orders",
    access: ["sell"],
    isOnlineOnly: true,
    input: OrderFields.extend({ id: Id }),
    output: Saved,
  },
});

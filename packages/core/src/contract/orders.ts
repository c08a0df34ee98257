import { z } from "zod";
import { STORE_ORDER_STATUSES } from "../lifecycles/store-order-lifecycle";
import { LIMITS } from "../limits";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ById,
  CalendarDateInput,
  DateText,
  DecimalText,
  Id,
  LongText,
  NoInput,
  NoOutput,
  optional,
  Quantity,
  QuantityOrZero,
  Saved,
  UnitPrice,
} from "./fields";
import { definePage, PageQuery } from "./paging";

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

const ReviewedLine = z.object({
  lineId: Id,
  qty: QuantityOrZero,
  /** For a line that is "on request". A frozen price stays as it is. */
  unitPrice: optional(UnitPrice),
});
export type ReviewedLine = z.output<typeof ReviewedLine>;

export const ConfirmationFields = z.object({
  deliveryDate: optional(CalendarDateInput),
  /** Lines left out keep their quantity. */
  lines: z.array(ReviewedLine).max(LIMITS.documentLineCount).default([]),
});

export const ScheduleFields = z.object({ deliveryDate: CalendarDateInput });

/** The store reads the reason. */
export const ClosingFields = z.object({ reason: optional(LongText) });

const ByIds = z.object({ ids: z.array(Id).min(1).max(LIMITS.selectionSize) });

const NumberedRecord = z.object({ id: Id, number: z.string() });

export const OrderLine = z.object({
  id: Id,
  productId: Id,
  sku: z.string(),
  name: z.string(),
  thumbnailFileKey: Id.nullable(),
  unitsPerCarton: z.int(),
  /** Null is "on request". */
  unitPrice: DecimalText.nullable(),
  orderedQty: z.int(),
  confirmedQty: z.int().nullable(),
  pickedQty: z.int().nullable(),
  deliveredQty: z.int().nullable(),
  /** The latest of the four quantities. */
  qty: z.int(),
  shortPickReason: z.string().nullable(),
  /** The product's units that no order reserves. */
  available: z.int(),
});
export type OrderLine = z.output<typeof OrderLine>;

export const OrderSummary = NumberedRecord.extend({
  status: z.enum(STORE_ORDER_STATUSES),
  storeId: Id,
  storeName: z.string(),
  orderedAt: DateText,
  deliveryDate: DateText.nullable(),
  lineCount: z.int(),
  netTotal: DecimalText,
  /** What keeps a submitted order from being confirmed as it is. */
  obstacle: z.enum(["not_available", "price_missing"]).nullable(),
  invoiceId: Id.nullable(),
});
export type OrderSummary = z.output<typeof OrderSummary>;

export const Order = OrderSummary.extend({
  notes: z.string().nullable(),
  closingReason: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  /** Invoiced before a short delivery, and not yet credited. */
  needsCredit: z.boolean(),
  /** Some ordered units are neither supplied nor on a later order. */
  hasRemainder: z.boolean(),
  sourceOrder: NumberedRecord.nullable(),
  remainderOrders: z.array(NumberedRecord),
  lines: z.array(OrderLine),
});
export type Order = z.output<typeof Order>;

export const OrderCounts = z.object({
  submitted: z.int(),
  toDeliver: z.int(),
  /** Of those to deliver, the ones due today or earlier. */
  due: z.int(),
  toInvoice: z.int(),
  /** Changes whenever an order arrives or an open one changes. */
  revision: z.string(),
});
export type OrderCounts = z.output<typeof OrderCounts>;

export const ORDER_FILTERS = ["open", "submitted", "toDeliver", "toInvoice", "all"] as const;

export const orderEndpoints = defineEndpoints({
  listOrders: {
    summary: "List store orders. The open ones are those still to confirm, deliver or invoice.",
    method: "GET",
    path: "/api/orders",
    access: ANY_MEMBER,
    input: PageQuery.extend({
      filter: z.enum(ORDER_FILTERS).default("open"),
      storeId: optional(Id),
      sort: z.enum(["latest", "storeName", "orderedAt", "deliveryDate"]).default("latest"),
    }),
    output: definePage(OrderSummary),
  },
  countOrders: {
    summary: "Count the open orders. Cheap enough to poll.",
    method: "GET",
    path: "/api/order-counts",
    access: ANY_MEMBER,
    input: NoInput,
    output: OrderCounts,
  },
  getOrder: {
    summary: "Get a store order with its lines.",
    method: "GET",
    path: "/api/orders/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Order,
  },
  createOrder: {
    summary: "Create a confirmed order for a store, which reserves its units.",
    method: "POST",
    path: "/api/orders",
    access: ["sell"],
    isOnlineOnly: true,
    input: OrderFields.extend({ id: Id }),
    output: Saved,
  },
  confirmOrders: {
    summary: "Confirm submitted orders, all or none, and reserve their units.",
    method: "POST",
    path: "/api/orders/confirm",
    access: ["sell"],
    isOnlineOnly: true,
    input: ByIds.extend(ConfirmationFields.shape),
    output: NoOutput,
  },
  reduceOrder: {
    summary: "Lower the quantities of a confirmed order, which releases the difference.",
    method: "POST",
    path: "/api/orders/:id/reduce",
    access: ["sell"],
    isOnlineOnly: true,
    input: ById.extend({ lines: ConfirmationFields.shape.lines }),
    output: NoOutput,
  },
  scheduleOrders: {
    summary: "Set the delivery date of confirmed or prepared orders.",
    method: "POST",
    path: "/api/orders/schedule",
    access: ["sell"],
    input: ByIds.extend(ScheduleFields.shape),
    output: NoOutput,
  },
  rejectOrders: {
    summary: "Reject submitted orders.",
    method: "POST",
    path: "/api/orders/reject",
    access: ["sell"],
    isOnlineOnly: true,
    input: ByIds.extend(ClosingFields.shape),
    output: NoOutput,
  },
  cancelOrders: {
    summary: "Cancel confirmed or prepared orders, which releases their units.",
    method: "POST",
    path: "/api/orders/cancel",
    access: ["sell"],
    isOnlineOnly: true,
    input: ByIds.extend(ClosingFields.shape),
    output: NoOutput,
  },
  handOverOrders: {
    summary: "Mark orders as delivered outside a round.",
    method: "POST",
    path: "/api/orders/hand-over",
    access: ["sell"],
    input: ByIds,
    output: NoOutput,
  },
  invoiceOrders: {
    summary: "Issue one invoice per order, all or none, for the units delivered or else picked.",
    method: "POST",
    path: "/api/orders/invoice",
    access: ["sell"],
    isOnlineOnly: true,
    input: ByIds,
    output: NoOutput,
  },
  orderRemainder: {
    summary: "Make a submitted order of the units that an order did not supply, at its prices.",
    method: "POST",
    path: "/api/orders/:sourceOrderId/remainder",
    access: ["sell"],
    isOnlineOnly: true,
    input: z.object({ id: Id, sourceOrderId: Id }),
    output: Saved,
  },
});

import { z } from "zod";
import { SALES_DOC_KINDS } from "../lifecycles/sales-lifecycle";
import { STORE_ORDER_STATUSES } from "../lifecycles/store-order-lifecycle";
import { LIMITS } from "../limits";
import { CatalogueProduct } from "./catalogue";
import { defineEndpoints } from "./endpoint";
import {
  DateText,
  DecimalText,
  Id,
  LongText,
  NoOutput,
  optional,
  Quantity,
  Saved,
  UnitPrice,
} from "./fields";
import { Download } from "./files";
import { ByToken } from "./links";
import { definePage, PageRange } from "./paging";
import { PORTAL_ROUTES } from "./portal-routes";

// The outputs share nothing with the members' schemas, so no field added to those can reach a link.

const STORE_LINK = { linkKinds: ["store"] } as const;

const ByTokenAndId = ByToken.extend({ id: Id });

const PortalPageQuery = ByToken.extend(PageRange.shape);

export const StoreProduct = CatalogueProduct.extend({
  /** In units: whole cartons, or a part carton when less than one is available. */
  orderableQty: z.int(),
});
export type StoreProduct = z.output<typeof StoreProduct>;

export const StoreCatalogue = z.object({
  storeId: Id,
  storeName: z.string(),
  hasEmail: z.boolean(),
  /** The sold-out products whose bell is on. */
  watchedIds: z.array(Id),
  /** The watched products that came back recently. */
  restockedIds: z.array(Id),
  families: z.array(z.string()),
  products: z.array(StoreProduct),
  /** False when `limit` may have left products out. */
  isComplete: z.boolean(),
});
export type StoreCatalogue = z.output<typeof StoreCatalogue>;

export const PortalOrderSummary = z.object({
  id: Id,
  number: z.string(),
  status: z.enum(STORE_ORDER_STATUSES),
  orderedOn: DateText,
  deliveryDate: DateText.nullable(),
  netTotal: DecimalText,
});
export type PortalOrderSummary = z.output<typeof PortalOrderSummary>;

export const PortalOrder = PortalOrderSummary.extend({
  notes: z.string().nullable(),
  closingReason: z.string().nullable(),
  invoiceId: Id.nullable(),
  lines: z.array(
    z.object({
      productId: Id,
      name: z.string(),
      thumbnailFileKey: Id.nullable(),
      unitsPerCarton: z.int(),
      unitPrice: DecimalText.nullable(),
      orderedQty: z.int(),
      /** What is delivered, else picked, else confirmed, else ordered. */
      qty: z.int(),
    }),
  ),
});
export type PortalOrder = z.output<typeof PortalOrder>;

/** No balance, because a member without the `cash` right can open the link too. */
export const PortalInvoice = z.object({
  id: Id,
  kind: z.enum(SALES_DOC_KINDS),
  number: z.string(),
  issuedOn: DateText,
  dueOn: DateText.nullable(),
  total: DecimalText,
});
export type PortalInvoice = z.output<typeof PortalInvoice>;

const CartLineInput = z.object({
  productId: Id,
  qty: Quantity,
  /** The price that the store was shown. Null is "on request". */
  unitPrice: optional(UnitPrice),
});

export const storePortalEndpoints = defineEndpoints({
  getStoreCatalogue: {
    ...PORTAL_ROUTES.getStoreCatalogue,
    summary: "Get the active products by name, with the store's price and what it can order.",
    access: STORE_LINK,
    input: ByToken.extend({ limit: optional(z.int().min(1).max(LIMITS.pageSize)) }),
    output: StoreCatalogue,
  },
  setRestockWatch: {
    ...PORTAL_ROUTES.setRestockWatch,
    summary: "Turn the bell of a sold-out product on or off.",
    access: STORE_LINK,
    input: ByToken.extend({ productId: Id, isWatched: z.boolean() }),
    output: NoOutput,
  },
  submitOrder: {
    ...PORTAL_ROUTES.submitOrder,
    summary: "Submit an order. Fails with `cart_outdated` unless its prices are the current ones.",
    access: STORE_LINK,
    input: ByTokenAndId.extend({
      notes: optional(LongText),
      lines: z.array(CartLineInput).min(1).max(LIMITS.documentLineCount),
    }),
    output: Saved,
  },
  withdrawOrder: {
    ...PORTAL_ROUTES.withdrawOrder,
    summary: "Cancel one of the store's orders that is not yet confirmed.",
    access: STORE_LINK,
    input: ByTokenAndId,
    output: NoOutput,
  },
  listPortalOrders: {
    ...PORTAL_ROUTES.listPortalOrders,
    summary: "List the store's orders, latest first.",
    access: STORE_LINK,
    input: PortalPageQuery,
    output: definePage(PortalOrderSummary),
  },
  getPortalOrder: {
    ...PORTAL_ROUTES.getPortalOrder,
    summary: "Get one of the store's orders.",
    access: STORE_LINK,
    input: ByTokenAndId,
    output: PortalOrder,
  },
  listPortalInvoices: {
    ...PORTAL_ROUTES.listPortalInvoices,
    summary: "List the store's issued invoices and credit notes, latest first.",
    access: STORE_LINK,
    input: PortalPageQuery,
    output: definePage(PortalInvoice),
  },
  downloadPortalInvoice: {
    ...PORTAL_ROUTES.downloadPortalInvoice,
    summary: "Download one of the store's invoices or credit notes.",
    access: STORE_LINK,
    input: ByTokenAndId,
    output: Download,
  },
});

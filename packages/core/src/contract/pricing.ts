import { z } from "zod";
import { LIMITS } from "../limits";
import { LANDED_COST_RIGHTS } from "../permissions";
import { PRICE_SOURCES } from "../rules/pricing";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ArchiveInput,
  ById,
  DecimalText,
  Id,
  MarkupPercent,
  Name,
  NoOutput,
  optional,
  Saved,
  UnitPrice,
  Version,
} from "./fields";
import { ArchiveFilter, definePage, SearchQuery } from "./paging";
import { ProductIdentity, ProductQuery } from "./products";
import { restricted } from "./restricted";

export const PriceListFields = z.object({
  name: Name,
  markupPct: restricted(LANDED_COST_RIGHTS, MarkupPercent.nullable()),
});

export const PriceList = PriceListFields.extend({
  id: Id,
  version: Version,
  isDefault: z.boolean(),
  isArchived: z.boolean(),
  storeCount: z.int(),
  overrideCount: z.int(),
});
export type PriceList = z.output<typeof PriceList>;

export const OverrideFields = z.object({ price: UnitPrice.nullable() });

/** A product as one list prices it. */
export const ListedPrice = ProductIdentity.extend({
  /** Null is "on request". */
  price: DecimalText.nullable(),
  source: z.enum(PRICE_SOURCES).nullable(),
  unitCost: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
});
export type ListedPrice = z.output<typeof ListedPrice>;

/** A product as it is offered to one store. */
export const Offer = z.object({
  id: Id,
  sku: z.string(),
  name: z.string(),
  unitsPerCarton: z.int().nullable(),
  onHand: z.int(),
  vatPct: DecimalText,
  /** Null is "on request". */
  price: DecimalText.nullable(),
  unitCost: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
  stockValue: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
});
export type Offer = z.output<typeof Offer>;

export const pricingEndpoints = defineEndpoints({
  listPriceLists: {
    summary: "List price lists, the default first.",
    method: "GET",
    path: "/api/price-lists",
    access: ANY_MEMBER,
    input: SearchQuery.extend({ filter: ArchiveFilter }),
    output: definePage(PriceList),
  },
  getPriceList: {
    summary: "Get a price list.",
    method: "GET",
    path: "/api/price-lists/:id",
    access: ANY_MEMBER,
    input: ById,
    output: PriceList,
  },
  createPriceList: {
    summary: "Create a price list.",
    method: "POST",
    path: "/api/price-lists",
    access: ["sell"],
    input: PriceListFields.extend({ id: Id }),
    output: Saved,
  },
  updatePriceList: {
    summary: "Change a price list.",
    method: "PUT",
    path: "/api/price-lists/:id",
    access: ["sell"],
    input: PriceListFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  archivePriceList: {
    summary: "Archive a price list that nothing uses, or restore one.",
    method: "PUT",
    path: "/api/price-lists/:id/archived",
    access: ["sell"],
    input: ArchiveInput,
    output: Saved,
  },
  listPrices: {
    summary: "List the price that a list gives each product.",
    method: "GET",
    path: "/api/price-lists/:priceListId/prices",
    access: ["sell"],
    input: ProductQuery.extend({
      priceListId: Id,
      filter: z.enum(["all", "overridden"]).default("all"),
    }),
    output: definePage(ListedPrice),
  },
  setPriceOverride: {
    summary: "Fix a product's price in a list. Null removes the override.",
    method: "PUT",
    path: "/api/price-lists/:priceListId/prices/:productId",
    access: ["sell"],
    input: OverrideFields.extend({ priceListId: Id, productId: Id }),
    output: NoOutput,
  },
  findOffers: {
    summary: "Get a store's price and the stock of the given products.",
    method: "POST",
    isReadOnly: true,
    path: "/api/offers/lookup",
    access: ["sell"],
    input: z.object({
      storeId: optional(Id),
      productIds: z.array(Id).max(LIMITS.documentLineCount),
    }),
    output: z.array(Offer),
  },
});

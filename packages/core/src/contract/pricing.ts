import { z } from "zod";
import { LIMITS } from "../limits";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DecimalText, Id, MarkupPercent, Name, optional, Saved, Version } from "./fields";
import { definePage, PageQuery } from "./paging";
import { restricted } from "./restricted";

export const PriceListFields = z.object({
  name: Name,
  markupPct: restricted(LANDED_COST_RIGHTS, MarkupPercent.nullable()),
});

export const PriceList = PriceListFields.extend({
  id: Id,
  version: Version,
  isDefault: z.boolean(),
});
export type PriceList = z.output<typeof PriceList>;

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
    input: PageQuery.omit({ direction: true }),
    output: definePage(PriceList),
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

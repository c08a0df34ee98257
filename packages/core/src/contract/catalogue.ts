import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { DateText, DecimalText, Id, NoInput, optional, Saved } from "./fields";
import { ByToken } from "./links";
import { PORTAL_ROUTES } from "./portal-routes";

export const CatalogueLinkFields = z.object({ priceListId: optional(Id) });

export const CatalogueLink = z.object({
  id: Id,
  url: z.string(),
  createdOn: DateText,
  /** Null when the link shows no prices. */
  priceListName: z.string().nullable(),
});
export type CatalogueLink = z.output<typeof CatalogueLink>;

/** Shares nothing with the members' schemas, so that no field added to those can reach a link. */
export const CatalogueProduct = z.object({
  id: z.string(),
  sku: z.string(),
  name: z.string(),
  family: z.string().nullable(),
  thumbnailFileKey: z.string().nullable(),
  unitsPerCarton: z.int().nullable(),
  /** Before VAT. Null is "on request". */
  price: DecimalText.nullable(),
});
export type CatalogueProduct = z.output<typeof CatalogueProduct>;

export const catalogueEndpoints = defineEndpoints({
  listCatalogueLinks: {
    summary: "List the catalogue's valid links.",
    method: "GET",
    path: "/api/catalogue-links",
    access: ["sell"],
    input: NoInput,
    output: z.array(CatalogueLink),
  },
  createCatalogueLink: {
    summary: "Create a link to the catalogue. Only an owner can give it a price list.",
    method: "POST",
    path: "/api/catalogue-links",
    access: ["sell"],
    isOnlineOnly: true,
    input: CatalogueLinkFields.extend({ id: Id }),
    output: Saved,
  },
  getCatalogue: {
    ...PORTAL_ROUTES.getCatalogue,
    summary: "Get every active product, priced by the link's list if it has one.",
    access: { linkKinds: ["catalogue"] },
    input: ByToken,
    output: z.object({ hasPrices: z.boolean(), products: z.array(CatalogueProduct) }),
  },
  getCatalogueDetails: {
    ...PORTAL_ROUTES.getCatalogueDetails,
    summary: "Get what a portal shows of a product once it is opened.",
    access: { linkKinds: ["catalogue", "store"] },
    input: ByToken.extend({ id: Id }),
    output: z.object({
      photoFileKey: Id.nullable(),
      barcode: z.string().nullable(),
      cartonCm3: z.int().nullable(),
      cartonKg: DecimalText.nullable(),
    }),
  },
});

import { z } from "zod";
import { LIMITS } from "../limits";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ArchiveInput,
  ById,
  CartonCm3,
  Code,
  DecimalQuantity,
  DecimalText,
  Id,
  Name,
  NoOutput,
  optional,
  Percent,
  Quantity,
  QuantityOrZero,
  Saved,
  UnitPrice,
  Version,
} from "./fields";
import { definePage, PageQuery, SearchQuery } from "./paging";
import { restricted } from "./restricted";
import { StockLevels } from "./stock";

export const ProductFields = z.object({
  sku: Code,
  name: Name,
  family: optional(Name),
  barcode: optional(Code),
  photoFileKey: optional(Id),
  /** A small copy of the photo, for lists. */
  thumbnailFileKey: optional(Id),
  unitsPerCarton: optional(Quantity),
  cartonCm3: optional(CartonCm3),
  cartonKg: optional(DecimalQuantity),
  tariffCode: optional(Code),
  dutyPct: optional(Percent),
  threshold: optional(QuantityOrZero),
  basePrice: optional(UnitPrice),
  vatPct: Percent,
});

export const ProductEditFields = ProductFields.extend({
  /** Applies the duty rate and the carton weight to the goods already received too. */
  isCorrection: z.boolean().default(false),
});

/** A field that is left out stays as it is, and null clears it. */
export const ProductChanges = z
  .object({
    family: Name.nullable(),
    threshold: QuantityOrZero.nullable(),
    basePrice: UnitPrice.nullable(),
    vatPct: Percent,
    tariffCode: Code.nullable(),
    dutyPct: Percent.nullable(),
    isArchived: z.boolean(),
  })
  .partial();

/** How every list of products is narrowed. */
export const ProductQuery = SearchQuery.extend({
  family: optional(Name),
  /** A whole barcode or SKU. */
  code: optional(Name),
});
export type ProductQuery = z.output<typeof ProductQuery>;

/** What every list of products shows. */
export const ProductIdentity = z.object({
  id: Id,
  sku: z.string(),
  name: z.string(),
  family: z.string().nullable(),
  thumbnailFileKey: Id.nullable(),
  unitsPerCarton: z.int().nullable(),
});
export type ProductIdentity = z.output<typeof ProductIdentity>;

export const ProductSummary = ProductIdentity.extend({
  ...StockLevels.shape,
  threshold: z.int().nullable(),
  isLow: z.boolean(),
  unitCost: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
  isArchived: z.boolean(),
});
export type ProductSummary = z.output<typeof ProductSummary>;

export const Product = ProductSummary.extend({
  version: Version,
  barcode: z.string().nullable(),
  photoFileKey: Id.nullable(),
  cartonCm3: z.int().nullable(),
  cartonKg: DecimalText.nullable(),
  tariffCode: z.string().nullable(),
  dutyPct: DecimalText.nullable(),
  hasOpeningStock: z.boolean(),
  basePrice: DecimalText.nullable(),
  vatPct: DecimalText,
  stockValue: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
  suggestedPrice: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
});
export type Product = z.output<typeof Product>;

export const productEndpoints = defineEndpoints({
  listProducts: {
    summary: "List products with their stock.",
    method: "GET",
    path: "/api/products",
    access: ANY_MEMBER,
    input: ProductQuery.extend({
      direction: PageQuery.shape.direction,
      filter: z.enum(["active", "low", "archived"]).default("active"),
      sort: z.enum(["name", "sku", "family", "onHand"]).default("name"),
    }),
    output: definePage(Product),
  },
  listFamilies: {
    summary: "List the families of the active products. A family's id is its name.",
    method: "GET",
    path: "/api/families",
    access: ANY_MEMBER,
    input: SearchQuery,
    output: definePage(z.object({ id: z.string(), productCount: z.int() })),
  },
  getProduct: {
    summary: "Get a product.",
    method: "GET",
    path: "/api/products/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Product,
  },
  createProduct: {
    summary: "Create a product.",
    method: "POST",
    path: "/api/products",
    access: ["stock"],
    input: ProductFields.extend({ id: Id }),
    output: Saved,
  },
  updateProduct: {
    summary:
      "Change a product. With `isCorrection`, its duty rate and carton weight revalue its receipts.",
    method: "PUT",
    path: "/api/products/:id",
    access: ["stock"],
    input: ProductEditFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  updateProducts: {
    summary: "Give several products the same values. Fields that are left out do not change.",
    method: "POST",
    path: "/api/products/bulk-edits",
    access: ["stock"],
    input: ProductChanges.extend({ ids: z.array(Id).min(1).max(LIMITS.selectionSize) }),
    output: NoOutput,
  },
  archiveProduct: {
    summary: "Archive or restore a product.",
    method: "PUT",
    path: "/api/products/:id/archived",
    access: ["stock"],
    input: ArchiveInput,
    output: Saved,
  },
});

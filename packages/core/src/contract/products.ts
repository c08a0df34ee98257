import { z } from "zod";
import { LANDED_COST_RIGHTS } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ArchiveInput,
  ById,
  CartonCm3,
  Code,
  DecimalText,
  Id,
  Name,
  optional,
  Percent,
  Quantity,
  QuantityOrZero,
  Saved,
  UnitPrice,
  Version,
} from "./fields";
import { definePage, PageQuery } from "./paging";
import { restricted } from "./restricted";

export const ProductFields = z.object({
  sku: Code,
  name: Name,
  family: optional(Name),
  unitsPerCarton: optional(Quantity),
  cartonCm3: optional(CartonCm3),
  threshold: optional(QuantityOrZero),
  basePrice: optional(UnitPrice),
  vatPct: Percent,
});

export const ProductSummary = z.object({
  id: Id,
  sku: z.string(),
  name: z.string(),
  family: z.string().nullable(),
  unitsPerCarton: z.int().nullable(),
  onHand: z.int(),
  threshold: z.int().nullable(),
  isLow: z.boolean(),
  unitCost: restricted(LANDED_COST_RIGHTS, DecimalText.nullable()),
  isArchived: z.boolean(),
});
export type ProductSummary = z.output<typeof ProductSummary>;

export const Product = ProductSummary.extend({
  version: Version,
  cartonCm3: z.int().nullable(),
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
    input: PageQuery.extend({
      filter: z.enum(["active", "low", "archived"]).default("active"),
      sort: z.enum(["name", "sku", "family", "onHand"]).default("name"),
    }),
    output: definePage(ProductSummary),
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
    summary: "Change a product.",
    method: "PUT",
    path: "/api/products/:id",
    access: ["stock"],
    input: ProductFields.extend({ id: Id, version: Version }),
    output: Saved,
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

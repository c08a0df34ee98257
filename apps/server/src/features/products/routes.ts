import type { productEndpoints } from "@iom/core/contract/products";
import { insertRecord, setArchived, updateVersioned } from "../../db/records";
import type { Routes } from "../../http/handler";
import { getProduct, listProducts } from "./read-products";

export const productRoutes: Routes<typeof productEndpoints> = {
  listProducts,
  getProduct: (ctx, { id }) => getProduct(ctx, id),
  createProduct: (ctx, input) => insertRecord(ctx, "products", input),
  updateProduct: (ctx, input) => updateVersioned(ctx, "products", input),
  archiveProduct: (ctx, input) => setArchived(ctx, "products", input),
};

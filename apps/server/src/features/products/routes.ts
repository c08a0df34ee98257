import type { productEndpoints } from "@iom/core/contract/products";
import { setArchived } from "../../db/records";
import type { Routes } from "../../http/handler";
import { getProduct, listFamilies, listProducts } from "./read-products";
import { createProduct, updateProduct, updateProducts } from "./save-products";

export const productRoutes: Routes<typeof productEndpoints> = {
  listProducts,
  listFamilies,
  getProduct: (ctx, { id }) => getProduct(ctx, id),
  createProduct,
  updateProduct,
  updateProducts,
  archiveProduct: (ctx, input) => setArchived(ctx, "products", input),
};

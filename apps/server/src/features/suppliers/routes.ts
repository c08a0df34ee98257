import type { supplierEndpoints } from "@iom/core/contract/suppliers";
import { setArchived, updateVersioned } from "../../db/records";
import type { Routes } from "../../http/handler";
import { createSupplier } from "./create-supplier";
import { getSupplier, getSupplierDirectory, listSuppliers } from "./read-suppliers";
import {
  addSupplierAccount,
  approveSupplierAccount,
  retireSupplierAccount,
} from "./supplier-accounts";
import { listSupplierProducts } from "./supplier-products";

export const supplierRoutes: Routes<typeof supplierEndpoints> = {
  listSuppliers,
  getSupplierDirectory,
  getSupplier: (ctx, { id }) => getSupplier(ctx, id),
  listSupplierProducts: (ctx, { id }) => listSupplierProducts(ctx, id),
  createSupplier,
  updateSupplier: (ctx, input) => updateVersioned(ctx, "suppliers", input),
  archiveSupplier: (ctx, input) => setArchived(ctx, "suppliers", input),
  addSupplierAccount,
  approveSupplierAccount: (ctx, { id }) => approveSupplierAccount(ctx, id),
  retireSupplierAccount: (ctx, { id }) => retireSupplierAccount(ctx, id),
};

import type { supplierPaymentEndpoints } from "@iom/core/contract/supplier-payments";
import type { Routes } from "../../http/handler";
import { getImportBalance } from "./import-account";
import {
  createSupplierCredit,
  deleteSupplierCredit,
  updateSupplierCredit,
} from "./supplier-credits";
import {
  createSupplierPayment,
  deleteSupplierPayment,
  updateSupplierPayment,
} from "./supplier-payments";

export const supplierPaymentRoutes: Routes<typeof supplierPaymentEndpoints> = {
  getImportBalance: (ctx, { id }) => getImportBalance(ctx, id),
  createSupplierPayment,
  updateSupplierPayment,
  deleteSupplierPayment: (ctx, { id }) => deleteSupplierPayment(ctx, id),
  createSupplierCredit,
  updateSupplierCredit,
  deleteSupplierCredit: (ctx, { id }) => deleteSupplierCredit(ctx, id),
};

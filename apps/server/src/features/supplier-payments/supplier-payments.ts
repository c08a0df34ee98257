import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Context } from "../../context";
import { assertNotMatched } from "../bank/matched-records";
import { lockCosts } from "../costs/cost-lock";
import { assertStoredFiles } from "../files/stored-files";
import { getImportId } from "./import-account";
import {
  deleteSupplierPayments,
  insertSupplierPayments,
  overwriteSupplierPayments,
} from "./write-payments";

export async function createSupplierPayment(
  ctx: Context,
  payment: InputOf<"createSupplierPayment">,
): Promise<Saved> {
  await lockCosts(ctx);
  await assertStoredFiles(ctx, [payment.proofFileKey], "proof");
  await insertSupplierPayments(ctx, [payment]);
  return { id: payment.id };
}

export async function updateSupplierPayment(
  ctx: Context,
  payment: InputOf<"updateSupplierPayment">,
): Promise<Saved> {
  await lockCosts(ctx);
  await assertNotMatched(ctx, "supplierPaymentId", payment.id);
  const importId = await getImportId(ctx, "supplierPayments", payment.id);
  await assertStoredFiles(ctx, [payment.proofFileKey], "proof");
  await overwriteSupplierPayments(ctx, [{ ...payment, importId }]);
  return { id: payment.id };
}

export async function deleteSupplierPayment(ctx: Context, id: string): Promise<Saved> {
  await lockCosts(ctx);
  await assertNotMatched(ctx, "supplierPaymentId", id);
  const importId = await getImportId(ctx, "supplierPayments", id);
  await deleteSupplierPayments(ctx, [{ id, importId }]);
  return { id };
}

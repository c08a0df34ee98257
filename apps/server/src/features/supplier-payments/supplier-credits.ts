import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError, createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import { computeNetLineAmounts } from "@iom/core/rules/goods-value";
import type { Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import { lockCosts } from "../costs/cost-lock";
import { revalueReceipts } from "../costs/value-receipts";
import { getImportId, loadImportAccount } from "./import-account";

/** Checks a credit once it is saved: with the others, it must leave no line below zero. */
async function assertCreditFits(
  ctx: Context,
  credit: InputOf<"createSupplierCredit">,
): Promise<void> {
  const account = await loadImportAccount(ctx, credit.importId);
  assertWholeMinorUnits(credit.amount, account.currency, "amount");
  const lines = await ctx.db
    .selectFrom("importLines")
    .select(["id", "qty", "amount"])
    .where("importId", "=", credit.importId)
    .orderBy("position")
    .execute();

  const netAmounts = computeNetLineAmounts({ ...account, lines });
  if (credit.importLineId && !netAmounts.has(credit.importLineId)) {
    throw new AppError("invalid_reference");
  }
  if ([...netAmounts.values()].some((amount) => amount.lt(0))) {
    throw createFieldError("amount", "credit_exceeds_goods");
  }
}

export async function createSupplierCredit(
  ctx: Context,
  credit: InputOf<"createSupplierCredit">,
): Promise<Saved> {
  await lockCosts(ctx);
  const saved = await insertRecord(ctx, "supplierCredits", credit);
  await assertCreditFits(ctx, credit);
  await revalueReceipts(ctx, { importIds: [credit.importId] });
  return saved;
}

export async function updateSupplierCredit(
  ctx: Context,
  credit: InputOf<"updateSupplierCredit">,
): Promise<Saved> {
  await lockCosts(ctx);
  const importId = await getImportId(ctx, "supplierCredits", credit.id);
  const saved = await updateVersioned(ctx, "supplierCredits", credit);
  await assertCreditFits(ctx, { ...credit, importId });
  await revalueReceipts(ctx, { importIds: [importId] });
  return saved;
}

export async function deleteSupplierCredit(ctx: Context, id: string): Promise<Saved> {
  await lockCosts(ctx);
  const importId = await getImportId(ctx, "supplierCredits", id);
  await ctx.db.deleteFrom("supplierCredits").where("id", "=", id).execute();
  await revalueReceipts(ctx, { importIds: [importId] });
  return { id };
}

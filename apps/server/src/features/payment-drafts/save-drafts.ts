import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError, createFieldError } from "@iom/core/errors";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import { assertWholeMinorUnits } from "@iom/core/money/currency";
import { sumDecimals } from "@iom/core/money/decimal";
import { computeAmountsDue, isRefund } from "@iom/core/rules/import-balance";
import { resolvePayee } from "@iom/core/rules/payee";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { insertRecord } from "../../db/records";
import { getImport } from "../imports/get-import";
import { lockImportStatus } from "../imports/import-stages";
import { loadImportAccount } from "../supplier-payments/import-account";
import { listPaymentDrafts } from "./read-drafts";

/** An import has one unpaid draft at most, so that two people cannot prepare the same payment. */
async function removeUnusableDrafts(ctx: Context, importId: string): Promise<void> {
  const { items } = await listPaymentDrafts(ctx, { importId, filter: "unpaid" });
  if (items.some((draft) => draft.status === "ready")) throw new AppError("draft_already_prepared");
  const ids = items.map((draft) => draft.id);
  await ctx.db.deleteFrom("paymentDrafts").where("id", "=", anyOf(ids)).execute();
}

export async function createPaymentDraft(
  ctx: Context,
  draft: InputOf<"createPaymentDraft">,
): Promise<Saved> {
  const { importId, amount } = draft;
  importLifecycle.assertAction(await lockImportStatus(ctx, importId), "pay");
  const payee = resolvePayee(await getImport(ctx, importId));
  if (typeof payee === "string") throw new AppError(payee);

  const account = await loadImportAccount(ctx, importId);
  assertWholeMinorUnits(amount, account.currency, "amount");
  if (computeAmountsDue(account).balance.lt(amount)) {
    throw createFieldError("amount", "exceeds_amount_due");
  }

  await removeUnusableDrafts(ctx, importId);
  const transfers = account.payments.filter((payment) => !isRefund(payment));
  return insertRecord(ctx, "paymentDrafts", {
    ...draft,
    currency: account.currency,
    paidBefore: sumDecimals(transfers.map((payment) => payment.amount)).toString(),
    accountNumber: payee.accountNumber,
    swift: payee.swift,
    beneficiary: payee.beneficiary,
  });
}

export function discardPaymentDraft(ctx: Context, id: string): Promise<Saved> {
  return ctx.db
    .deleteFrom("paymentDrafts")
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirstOrThrow();
}

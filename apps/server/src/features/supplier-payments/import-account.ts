import type {
  ImportBalance,
  SupplierCredit,
  SupplierPayment,
} from "@iom/core/contract/supplier-payments";
import { toMoneyString } from "@iom/core/money/currency";
import { computeAmountsDue } from "@iom/core/rules/import-balance";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import type { Imports } from "../../db/schema.generated";
import { selectBankLineId } from "../bank/matched-records";
import { selectStoredFile } from "../files/select-stored-file";

/** An import with all that settles it. */
export interface ImportAccount extends Selectable<Imports> {
  payments: SupplierPayment[];
  credits: SupplierCredit[];
}

export async function loadImportAccount(ctx: Context, id: string): Promise<ImportAccount> {
  const order = await ctx.db
    .selectFrom("imports")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const payments = await ctx.db
    .selectFrom("supplierPayments as payment")
    .leftJoin("costEntries as fee", "fee.supplierPaymentId", "payment.id")
    .selectAll("payment")
    .select(["fee.amount as fee", selectStoredFile("payment.proofFileKey").as("proofFile")])
    .select(selectBankLineId("supplierPaymentId", "payment.id").as("bankLineId"))
    .where("payment.importId", "=", id)
    .orderBy("paidOn")
    .orderBy("payment.createdAt")
    .execute();
  const credits = await ctx.db
    .selectFrom("supplierCredits")
    .selectAll()
    .where("importId", "=", id)
    .orderBy("creditedOn")
    .orderBy("createdAt")
    .execute();
  return { ...order, payments, credits };
}

export async function getImportBalance(ctx: Context, id: string): Promise<ImportBalance> {
  const account = await loadImportAccount(ctx, id);
  const { payments, credits, currency } = account;
  const { deposit, depositDue, balance } = computeAmountsDue(account);
  return {
    payments,
    credits,
    deposit: toMoneyString(deposit, currency),
    depositDue: toMoneyString(depositDue, currency),
    balance: toMoneyString(balance, currency),
  };
}

export async function getImportId(
  ctx: Context,
  table: "supplierPayments" | "supplierCredits",
  id: string,
): Promise<string> {
  const { importId } = await ctx.db
    .selectFrom(table)
    .select("importId")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return importId;
}

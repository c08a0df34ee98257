import { getRequired, groupBy, indexById } from "@iom/core/collections";
import type {
  ImportBalance,
  SupplierCredit,
  SupplierPayment,
} from "@iom/core/contract/supplier-payments";
import { AppError } from "@iom/core/errors";
import { toMoneyString } from "@iom/core/money/currency";
import { computeAmountsDue } from "@iom/core/rules/import-balance";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { Imports } from "../../db/schema.generated";
import { selectBankLineId } from "../bank/matched-records";
import { selectStoredFile } from "../files/select-stored-file";

/** An import with all that settles it. */
export interface ImportAccount extends Selectable<Imports> {
  payments: SupplierPayment[];
  credits: SupplierCredit[];
}

export type ImportPayment = SupplierPayment & { importId: string };

/** The oldest first. */
export function listSupplierPayments(
  ctx: Context,
  column: "id" | "importId",
  ids: readonly string[],
): Promise<ImportPayment[]> {
  return ctx.db
    .selectFrom("supplierPayments as payment")
    .leftJoin("costEntries as fee", "fee.supplierPaymentId", "payment.id")
    .selectAll("payment")
    .select(["fee.amount as fee", selectStoredFile("payment.proofFileKey").as("proofFile")])
    .select(selectBankLineId("supplierPaymentId", "payment.id").as("bankLineId"))
    .where(`payment.${column}`, "=", anyOf(ids))
    .orderBy("paidOn")
    .orderBy("payment.createdAt")
    .execute();
}

/** By import id. Throws `not_found` unless each of the distinct `ids` exists. */
export async function loadImportAccounts(
  ctx: Context,
  ids: readonly string[],
): Promise<Map<string, ImportAccount>> {
  const orders = await ctx.db
    .selectFrom("imports")
    .selectAll()
    .where("id", "=", anyOf(ids))
    .execute();
  if (orders.length < ids.length) throw new AppError("not_found");
  const payments = await listSupplierPayments(ctx, "importId", ids);
  const credits = await ctx.db
    .selectFrom("supplierCredits")
    .selectAll()
    .where("importId", "=", anyOf(ids))
    .orderBy("creditedOn")
    .orderBy("createdAt")
    .execute();

  const paymentsByImport = groupBy(payments, (payment) => payment.importId);
  const creditsByImport = groupBy(credits, (credit) => credit.importId);
  const accounts = orders.map((order) => ({
    ...order,
    payments: paymentsByImport.get(order.id) ?? [],
    credits: creditsByImport.get(order.id) ?? [],
  }));
  return indexById(accounts);
}

export async function loadImportAccount(ctx: Context, id: string): Promise<ImportAccount> {
  return getRequired(await loadImportAccounts(ctx, [id]), id);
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

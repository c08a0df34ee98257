import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { supplierAccountLifecycle } from "@iom/core/lifecycles/supplier-account-lifecycle";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { insertRecord, updateRecord } from "../../db/records";
import type { SupplierAccounts } from "../../db/schema.generated";

function lockAccount(ctx: Context, id: string): Promise<Selectable<SupplierAccounts>> {
  return ctx.db
    .selectFrom("supplierAccounts")
    .selectAll()
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

export async function addSupplierAccount(
  ctx: Context,
  account: InputOf<"addSupplierAccount">,
): Promise<Saved> {
  const saved = await insertRecord(ctx, "supplierAccounts", { ...account, status: "pending" });
  return ctx.actor.permissions.includes("owner") ? approveSupplierAccount(ctx, saved.id) : saved;
}

/** Replaces the supplier's usual account in the same currency. */
export async function approveSupplierAccount(ctx: Context, id: string): Promise<Saved> {
  const account = await lockAccount(ctx, id);
  const status = supplierAccountLifecycle.getNextStatus(account.status, "approve");
  const { supplierId, currency } = account;
  await ctx.db
    .updateTable("supplierAccounts")
    .set({ status: "retired" })
    .where((eb) => eb.and({ supplierId, currency, status }))
    .execute();
  await updateRecord(ctx, "supplierAccounts", { id, status });
  return { id };
}

export async function retireSupplierAccount(ctx: Context, id: string): Promise<Saved> {
  const account = await lockAccount(ctx, id);
  const status = supplierAccountLifecycle.getNextStatus(account.status, "retire");
  await updateRecord(ctx, "supplierAccounts", { id, status });
  return { id };
}

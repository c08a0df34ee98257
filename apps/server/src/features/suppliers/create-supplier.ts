import { randomUUID } from "node:crypto";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Supplier, SupplierAccount } from "@iom/core/contract/suppliers";
import type { Context } from "../../context";
import { incrementVersions, insertRows, updateRows, type RowChanges } from "../../db/records";
import { addSupplierAccount } from "./supplier-accounts";

export async function createSupplier(
  ctx: Context,
  { account, ...supplier }: InputOf<"createSupplier">,
): Promise<Saved> {
  const { id, currency } = supplier;
  await ctx.db.insertInto("suppliers").values(supplier).execute();
  if (account) {
    await addSupplierAccount(ctx, { ...account, id: randomUUID(), supplierId: id, currency });
  }
  return { id };
}

export type SupplierRow = Omit<Supplier, "accounts">;

export type AccountRow = SupplierAccount & { supplierId: string };

/** Never replaces an account: a unique index refuses a second approved one in a currency. */
export async function saveSupplierRows(
  ctx: Context,
  { created, updated }: RowChanges<SupplierRow>,
  newAccounts: readonly AccountRow[],
): Promise<void> {
  await insertRows(ctx, "suppliers", created);
  await updateRows(ctx, "suppliers", incrementVersions(updated));
  await insertRows(ctx, "supplierAccounts", newAccounts);
}

import type { Supplier, SupplierAccount } from "@iom/core/contract/suppliers";
import type { Context } from "../../context";
import { incrementVersions, insertRows, updateRows, type RowChanges } from "../../db/records";

export type SupplierRow = Omit<Supplier, "accounts">;

export type AccountRow = SupplierAccount & { supplierId: string };

export async function saveSupplierRows(
  ctx: Context,
  { created, updated }: RowChanges<SupplierRow>,
): Promise<void> {
  await insertRows(ctx, "suppliers", created);
  await updateRows(ctx, "suppliers", incrementVersions(updated));
}

/** Never replaces an account: a unique index refuses a second approved one in a currency. */
export function insertAccountRows(ctx: Context, accounts: readonly AccountRow[]): Promise<void> {
  return insertRows(ctx, "supplierAccounts", accounts);
}

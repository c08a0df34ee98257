import { randomUUID } from "node:crypto";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import type { Context } from "../../context";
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

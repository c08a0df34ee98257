import type { BankAccount } from "@iom/core/contract/bank-accounts";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import type { Selectable } from "kysely";
import type { Context } from "../../context";
import { assertExists } from "../../db/records";
import type { BankAccounts } from "../../db/schema.generated";

export type StoredAccount = BankAccount & Selectable<BankAccounts>;

export function listBankAccounts(ctx: Context): Promise<StoredAccount[]> {
  return ctx.db
    .selectFrom("bankAccounts as account")
    .selectAll()
    .select((query) =>
      query
        .selectFrom("bankLines")
        .select(({ fn }) => fn.max("date").as("date"))
        .whereRef("bankAccountId", "=", "account.id")
        .as("lastLineOn"),
    )
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

/** Its lines are deleted with it, by their foreign key. */
export async function deleteBankAccount(ctx: Context, id: string): Promise<Saved> {
  await assertExists(ctx, "bankAccounts", id);
  const matchedAccountIds = ctx.db
    .selectFrom("bankLines")
    .select("bankAccountId")
    .where("matchedAmount", "<>", "0");
  return ctx.db
    .deleteFrom("bankAccounts")
    .where((eb) => eb.and({ id, isConnected: false }))
    .where("id", "not in", matchedAccountIds)
    .returning("id")
    .executeTakeFirstOrThrow(() => new AppError("bank_account_in_use"));
}

import type { BankAccount } from "@iom/core/contract/bank-accounts";
import type { Context } from "../../context";

export function listBankAccounts(ctx: Context): Promise<BankAccount[]> {
  return ctx.db
    .selectFrom("bankAccounts as account")
    .select(["id", "version", "name", "currency", "accountNumber"])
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

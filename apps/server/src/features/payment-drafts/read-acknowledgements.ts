import type { BankAcknowledgement } from "@iom/core/contract/imports";
import { toCalendarDate } from "@iom/core/dates";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

/**
 * The latest acknowledgement of each import, by import id. It is left out when its account has
 * since been given to the supplier and retired, since that withdraws the owner's trust.
 */
export async function findAcknowledgements(
  ctx: Context,
  importIds: readonly string[],
): Promise<Map<string, BankAcknowledgement>> {
  const rows = await ctx.db
    .selectFrom("bankAcknowledgements as acknowledgement")
    .innerJoin("imports", "imports.id", "acknowledgement.importId")
    .innerJoin("users", "users.id", "acknowledgement.userId")
    .distinctOn("acknowledgement.importId")
    .selectAll("acknowledgement")
    .select((eb) => [
      "users.email as ownerEmail",
      "users.name as ownerName",
      eb
        .exists(
          eb
            .selectFrom("supplierAccounts as account")
            .whereRef("account.supplierId", "=", "imports.supplierId")
            .whereRef("account.accountNumber", "=", "acknowledgement.accountNumber")
            .whereRef("account.createdAt", ">=", "acknowledgement.createdAt")
            .where("account.status", "=", "retired")
            .select("account.id"),
        )
        .as("isWithdrawn"),
    ])
    .where("acknowledgement.importId", "=", anyOf(importIds))
    .orderBy("acknowledgement.importId")
    .orderBy("acknowledgement.createdAt", "desc")
    .execute();

  return new Map(
    rows
      .filter((row) => !row.isWithdrawn)
      .map((row) => [
        row.importId,
        { ...row, checkedOn: toCalendarDate(row.createdAt, ctx.company.timeZone) },
      ]),
  );
}

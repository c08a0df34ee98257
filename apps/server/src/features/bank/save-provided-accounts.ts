import { randomUUID } from "node:crypto";
import { addDays, type CalendarDate } from "@iom/core/dates";
import { toComparisonKey } from "@iom/core/text";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { listBankAccounts, type StoredAccount } from "./bank-accounts";
import type { CheckedAccount } from "./provided-data";

const FIRST_SYNC_DAYS = 90;

export interface ConnectedAccount {
  id: string;
  externalId: string;
  syncFrom: CalendarDate;
}

export async function disconnectAccounts(
  ctx: Context,
  { exceptIds }: { exceptIds: readonly string[] },
): Promise<void> {
  await ctx.db
    .updateTable("bankAccounts")
    .set({ isConnected: false, balance: null, syncFrom: null })
    .where("isConnected", "=", true)
    .where((eb) => eb.not(eb("id", "=", anyOf(exceptIds))))
    .execute();
}

function hasSameNumber(stored: StoredAccount, provided: CheckedAccount): boolean {
  if (!stored.accountNumber || !provided.accountNumber) return false;
  return (
    stored.currency === provided.currency &&
    toComparisonKey(stored.accountNumber) === toComparisonKey(provided.accountNumber)
  );
}

/**
 * Creates the accounts that the bank lists, or connects those that files have fed so far. These
 * resume at their last line.
 */
export async function saveProvidedAccounts(
  ctx: Context,
  provider: string,
  providedAccounts: readonly CheckedAccount[],
): Promise<ConnectedAccount[]> {
  const unpaired = new Set(await listBankAccounts(ctx));
  const providedById = new Map(providedAccounts.map((account) => [account.id, account]));

  const rows = [...providedById].map(([externalId, provided]) => {
    const stored =
      [...unpaired].find((row) => row.provider === provider && row.externalId === externalId) ??
      [...unpaired].find((row) => !row.isConnected && hasSameNumber(row, provided));
    if (stored) unpaired.delete(stored);
    const id = stored?.id ?? randomUUID();
    const syncFrom = stored?.syncFrom ?? stored?.lastLineOn ?? addDays(ctx.today, -FIRST_SYNC_DAYS);
    return { ...provided, id, provider, externalId, syncFrom, isConnected: true };
  });
  if (rows.length > 0) {
    await ctx.db
      .insertInto("bankAccounts")
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(["companyId", "id"]).doUpdateSet((eb) => ({
          provider,
          externalId: eb.ref("excluded.externalId"),
          balance: eb.ref("excluded.balance"),
          syncFrom: eb.ref("excluded.syncFrom"),
          isConnected: true,
        })),
      )
      .execute();
  }
  await disconnectAccounts(ctx, { exceptIds: rows.map((row) => row.id) });
  return rows.map(({ id, externalId, syncFrom }) => ({ id, externalId, syncFrom }));
}

import type { InputOf } from "@iom/core/contract/api";
import type { BankConnection } from "@iom/core/contract/bank-connection";
import { AppError, createFieldError } from "@iom/core/errors";
import type { Context } from "../../context";
import { insertRecord } from "../../db/records";
import { enqueueJob } from "../../jobs/job";
import type { BankProvider } from "../../ports";
import { encryptCredentials } from "./credentials";
import { disconnectAccounts } from "./save-provided-accounts";
import { syncBankJob } from "./sync-bank";

function requireProvider(ctx: Context): BankProvider {
  if (!ctx.ports.bank) throw new AppError("bank_not_connected");
  return ctx.ports.bank;
}

export async function getBankConnection(ctx: Context): Promise<BankConnection> {
  const provider = ctx.ports.bank ?? null;
  const connection = await ctx.db
    .selectFrom("bankConnections")
    .select(["provider", "status", "syncedAt"])
    .executeTakeFirst();
  if (!connection) return { provider, status: null, syncedAt: null };
  return {
    provider,
    status: connection.provider === provider?.name ? connection.status : "unavailable",
    syncedAt: connection.syncedAt?.toISOString() ?? null,
  };
}

export async function disconnectBank(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom("bankConnections").execute();
  await disconnectAccounts(ctx, { exceptIds: [] });
}

/** The first sync checks the credentials, since a request's transaction never waits for a bank. */
export async function connectBank(ctx: Context, input: InputOf<"connectBank">): Promise<void> {
  const provider = requireProvider(ctx);
  const entries = provider.credentialFields.map(({ name }) => {
    const value = input.credentials[name];
    if (!value) throw createFieldError(`credentials.${name}`, "required");
    return [name, value] as const;
  });

  // A new row, so that a sync in progress with the former credentials saves nothing.
  await ctx.db.deleteFrom("bankConnections").execute();
  await insertRecord(ctx, "bankConnections", {
    provider: provider.name,
    encryptedCredentials: encryptCredentials(ctx, Object.fromEntries(entries)),
  });
  await enqueueJob(ctx.db, syncBankJob, { companyId: ctx.company.id });
}

export async function requestSync(ctx: Context): Promise<void> {
  await ctx.db
    .updateTable("bankConnections")
    .set({ status: "syncing" })
    .where("provider", "=", requireProvider(ctx).name)
    .returning("id")
    .executeTakeFirstOrThrow(() => new AppError("bank_not_connected"));
  await enqueueJob(ctx.db, syncBankJob, { companyId: ctx.company.id });
}

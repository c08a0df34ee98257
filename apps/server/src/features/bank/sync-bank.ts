import { addDays } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { sql } from "kysely";
import type { Context, Services } from "../../context";
import type { BankConnectionStatus } from "../../db/schema.generated";
import { listCompanyIds, runAsJob } from "../../jobs/company-scope";
import { enqueueJob, type Job } from "../../jobs/job";
import type { BankAccess, BankProvider } from "../../ports";
import { describeFailure } from "./credentials";
import { importBankLines, type IncomingLine } from "./import-bank-lines";
import { openConnection } from "./open-connection";
import { parseAccounts, parseLines } from "./provided-data";
import { saveProvidedAccounts } from "./save-provided-accounts";

/** Each sync asks again for these days, since a pending line may be booked under its first date. */
const OVERLAP_DAYS = 14;

/** Runs `work` in a short transaction, unless the company has disconnected meanwhile. */
type RunIfConnected = <Result>(work: (ctx: Context) => Promise<Result>) => Promise<Result | null>;

function createRunner(services: Services, companyId: string, connectionId: string): RunIfConnected {
  return (work) =>
    runAsJob(services, companyId, "bank_sync", async (ctx) => {
      const connection = await ctx.db
        .selectFrom("bankConnections")
        .select("id")
        .where("id", "=", connectionId)
        .forUpdate()
        .executeTakeFirst();
      return connection ? work(ctx) : null;
    });
}

async function saveLines(
  ctx: Context,
  bankAccountId: string,
  lines: readonly IncomingLine[],
): Promise<void> {
  await importBankLines(ctx, { bankAccountId, lines });
  await ctx.db
    .updateTable("bankAccounts")
    .set({ syncFrom: sql`greatest(sync_from, ${addDays(ctx.today, -OVERLAP_DAYS)})` })
    .where("id", "=", bankAccountId)
    .execute();
}

async function saveStatus(ctx: Context, status: BankConnectionStatus): Promise<void> {
  const syncedAt = status === "synced" ? ctx.now : undefined;
  await ctx.db.updateTable("bankConnections").set({ status, syncedAt }).execute();
}

/** The bank is called between transactions, so a slow one holds no lock and no connection. */
async function syncAccounts(
  provider: BankProvider,
  access: BankAccess,
  runIfConnected: RunIfConnected,
): Promise<BankConnectionStatus> {
  const providedAccounts = await provider.listAccounts(access);
  if (!providedAccounts) return "refused";
  const accounts = await runIfConnected((ctx) =>
    saveProvidedAccounts(ctx, provider.name, parseAccounts(providedAccounts)),
  );

  for (const { id, externalId, syncFrom } of accounts ?? []) {
    const lines = parseLines(await provider.listLines(access, externalId, syncFrom), provider.name);
    await runIfConnected((ctx) => saveLines(ctx, id, lines));
  }
  return "synced";
}

export const syncBankJob: Job<{ companyId: string }> = {
  name: "sync-bank",
  // An outage is shown at once, and the next scheduled sync is its retry.
  retryCount: 0,
  callsConnector: true,
  async run(services, { companyId }) {
    const connection = await runAsJob(services, companyId, "bank_sync", openConnection);
    if (!connection) return;
    const { provider, credentials } = connection;
    const runIfConnected = createRunner(services, companyId, connection.id);

    let status: BankConnectionStatus = "refused";
    if (credentials) {
      const signal = AbortSignal.timeout(LIMITS.bankSyncSeconds * 1000);
      try {
        status = await syncAccounts(provider, { companyId, credentials, signal }, runIfConnected);
      } catch (error) {
        const cause = describeFailure(error, credentials);
        services.logger.error({ cause, companyId }, "bank sync failed");
        status = "unavailable";
      }
    }
    await runIfConnected((ctx) => saveStatus(ctx, status));
  },
};

/** Refused credentials are not tried again unasked, because a bank may lock the access. */
async function queueScheduledSync(ctx: Context): Promise<void> {
  const connection = await ctx.db
    .selectFrom("bankConnections")
    .select("id")
    .where("status", "<>", "refused")
    .executeTakeFirst();
  if (connection) await enqueueJob(ctx.db, syncBankJob, { companyId: ctx.company.id });
}

export const scheduleBankSyncsJob: Job = {
  name: "schedule-bank-syncs",
  retryCount: 3,
  schedule: "23 * * * *",
  async run(services) {
    if (!services.ports.bank) return;
    for (const companyId of await listCompanyIds(services)) {
      await runAsJob(services, companyId, "bank_sync", queueScheduledSync);
    }
  },
};

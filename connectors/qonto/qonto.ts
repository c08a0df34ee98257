// https://docs.qonto.com: the Business API v2, with an organization's API key.
import { addDays, type CalendarDate } from "@iom/core/dates";
import type { BankAccess, BankProvider } from "@iom/server/ports";
import type { z } from "zod";
import { fetchJson, HttpStatusError } from "../fetch-json";
import { toProvidedAccount, toProvidedLine } from "./convert-records";
import {
  AccountsResponse,
  AttachmentResponse,
  TransactionsResponse,
  type Account,
  type Transaction,
} from "./responses";

const MAX_PAGE_SIZE = 100;
const HEADER_VALUE_PATTERN = /^[ -~]+$/;

function getAuthorization({ credentials }: BankAccess): string {
  return `${credentials.login}:${credentials.secretKey}`;
}

/** Sends GET requests only. */
export function createQontoBank(baseUrl: string): BankProvider {
  function fetchResource<Body>(
    access: BankAccess,
    path: string,
    schema: z.ZodType<Body>,
  ): Promise<Body> {
    return fetchJson({
      serviceName: "Qonto",
      url: `${baseUrl}/v2/${path}`,
      headers: { authorization: getAuthorization(access) },
      signal: access.signal,
      schema,
    });
  }

  /** `GET /v2/organization` lists them too, but does not always give their ids. */
  async function listAllAccounts(access: BankAccess): Promise<Account[]> {
    const accounts: Account[] = [];
    for (let page = 1; ; page++) {
      const path = `bank_accounts?page=${page}&per_page=${MAX_PAGE_SIZE}`;
      const response = await fetchResource(access, path, AccountsResponse);
      accounts.push(...response.bank_accounts);
      // The documented response has no `meta`.
      if (response.bank_accounts.length < MAX_PAGE_SIZE) return accounts;
    }
  }

  async function listTransactions(
    access: BankAccess,
    accountId: string,
    from: CalendarDate,
  ): Promise<Transaction[]> {
    const query = new URLSearchParams({
      bank_account_id: accountId,
      "status[]": "completed",
      // A day early, because the bank's day starts before midnight UTC.
      settled_at_from: `${addDays(from, -1)}T00:00:00.000Z`,
      // Oldest first, so that a transaction settled between two requests shifts no page.
      sort_by: "settled_at:asc",
      per_page: String(MAX_PAGE_SIZE),
    });
    const transactionsById = new Map<string, Transaction>();
    for (let page = 1; ; page++) {
      // Qonto's page on pagination gives the parameter both names.
      query.set("page", String(page));
      query.set("current_page", String(page));
      const path = `transactions?${query.toString()}`;
      const { transactions, meta } = await fetchResource(access, path, TransactionsResponse);
      if (meta.current_page !== page) {
        throw new Error(`Qonto sent page ${meta.current_page} instead of page ${page}`);
      }
      for (const transaction of transactions) {
        transactionsById.set(transaction.id, transaction);
      }
      if (meta.next_page === null) return [...transactionsById.values()];
    }
  }

  return {
    name: "Qonto",
    credentialFields: [
      { name: "login", label: { en: "API login", fr: "Identifiant API" }, isSecret: false },
      { name: "secretKey", label: { en: "Secret key", fr: "Clé secrète" }, isSecret: true },
    ],

    async listAccounts(access) {
      if (!HEADER_VALUE_PATTERN.test(getAuthorization(access))) return null;
      try {
        return (await listAllAccounts(access))
          .filter((account) => account.status !== "closed" && !account.is_external_account)
          .map(toProvidedAccount);
      } catch (error) {
        if (error instanceof HttpStatusError && error.status === 401) return null;
        throw error;
      }
    },

    async listLines(access, accountId, from) {
      const transactions = await listTransactions(access, accountId, from);
      return transactions
        .filter((transaction) => transaction.amount_cents > 0)
        .map(toProvidedLine)
        .filter((line) => line.date >= from);
    },

    async *downloadProof(access, attachmentId) {
      const path = `attachments/${encodeURIComponent(attachmentId)}`;
      const { attachment } = await fetchResource(access, path, AttachmentResponse);
      if (new URL(attachment.url).protocol !== new URL(baseUrl).protocol) {
        throw new Error("Qonto sent an attachment URL whose protocol differs from its API's");
      }

      // The URL is signed and on another host, which must never receive the credentials.
      const response = await fetch(attachment.url, { signal: access.signal, redirect: "error" });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new HttpStatusError("Qonto's attachment host", response.status);
      }
      yield* response.body;
    },
  };
}

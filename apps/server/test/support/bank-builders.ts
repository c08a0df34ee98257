import { randomUUID } from "node:crypto";
import { acceptSuggestion } from "@iom/core/contract/bank-suggestions";
import type { ApiClient } from "@iom/core/contract/client";
import type { BankProvider } from "../../src/ports";
import { addInvoice, createCode, getDate, PDF_BYTES } from "./builders";

export const BANK_ACCOUNT_FIELDS = { name: "Current account", currency: "EUR" } as const;

export const CREDENTIALS = { secretKey: "sk-4f9a1c7e" };

export function buildBankLine(fields = {}) {
  return { date: getDate(), amount: "100", currency: "EUR" as const, reference: "VIR", ...fields };
}

export async function addBankAccount(api: ApiClient, fields = {}) {
  return (await api.createBankAccount({ id: randomUUID(), ...BANK_ACCOUNT_FIELDS, ...fields })).id;
}

/** A line in an account of its own. */
export async function addBankLine(api: ApiClient, fields = {}) {
  const line = buildBankLine(fields);
  const name = createCode();
  const bankAccountId = await addBankAccount(api, { name, currency: line.currency });
  await api.importBankLines({ bankAccountId, lines: [line] });
  return (await api.listBankLines({})).items.find((item) => item.accountName === name).id;
}

/** An invoice of exactly `total`, which moves no stock. */
export function addInvoiceOf(api: ApiClient, total: string, fields = {}) {
  return addInvoice(api, [{ description: "Goods", qty: 1, unitPrice: total, vatPct: "0" }], fields);
}

export async function matchLine(api: ApiClient, id: string, parts, fields = {}) {
  const { version } = await api.getBankLine({ id });
  await api.confirmBankMatches({ lines: [{ id, version, parts, ...fields }] });
}

/** Adds a line and confirms its first suggestion. */
export async function addMatchedLine(api: ApiClient, fields = {}) {
  const id = await addBankLine(api, fields);
  await api.confirmBankMatches({ lines: [acceptSuggestion(await api.getBankLine({ id }))] });
  return id;
}

/** A bank with one account, which serves `lines`. */
export function createTestBank(lines = [], overrides = {}): BankProvider {
  return {
    name: "Test Bank",
    credentialFields: [{ name: "secretKey", label: { en: "Key", fr: "Clé" }, isSecret: true }],
    listAccounts: async () => [{ id: "main", balance: "1200.50", ...BANK_ACCOUNT_FIELDS }],
    listLines: async () =>
      lines.map((line) => ({ fees: null, fxRate: null, proofUrl: null, ...buildBankLine(line) })),
    async *downloadProof() {
      yield PDF_BYTES;
    },
    ...overrides,
  };
}

export async function connectBank(server, api: ApiClient, bank = createTestBank()) {
  server.ports.bank = bank;
  await api.connectBank({ credentials: CREDENTIALS });
  await server.drainJobs();
}

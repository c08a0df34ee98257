import { expect, onTestFinished, vi } from "vitest";
import { test } from "../../apps/server/test/support/api-test";
import { PDF_BYTES } from "../../apps/server/test/support/builders";
import { startHttpStub } from "../../apps/server/test/support/http-stub";
import { countOpenTransactions } from "../../apps/server/test/support/open-transactions";
import { replacePort } from "../../apps/server/test/support/ports";
import { createQontoBank } from "../qonto/qonto";
import { ACCOUNT, QONTO_CREDENTIALS, startQontoStub } from "./support/qonto-stub";

const ACCESS = { credentials: QONTO_CREDENTIALS, signal: new AbortController().signal };

const DOLLAR_TRANSFER = {
  amount: 2640.68,
  amount_cents: 264068,
  local_currency: "USD",
  local_amount: 3000,
  local_amount_cents: 300000,
  reference: "PI-7 deposit",
};

async function startQonto(transactions = [], signUrl?) {
  const qonto = await startQontoStub(transactions, signUrl);
  onTestFinished(qonto.stop);
  return { qonto, bank: createQontoBank(qonto.url) };
}

async function listLines(transactions, from = "2020-01-01") {
  const { bank } = await startQonto(transactions);
  return bank.listLines(ACCESS, "account-1", from);
}

async function connectBank({ server, api }, bank, credentials = QONTO_CREDENTIALS) {
  replacePort(server, "bank", bank);
  await api.connectBank({ credentials });
  await server.drainJobs();
  return (await api.listBankLines({ filter: "all" })).items;
}

/** Like Qonto's file host, but each signed URL works once instead of for 30 minutes. */
async function startAttachmentHost() {
  const signatures = new Set<string>();
  const host = await startHttpStub(({ url }) =>
    signatures.delete(url.search) ? { body: PDF_BYTES } : { status: 403 },
  );
  onTestFinished(host.stop);
  function signUrl(id: string) {
    const query = `?X-Amz-Signature=${crypto.randomUUID()}`;
    signatures.add(query);
    return `${host.url}/${id}${query}`;
  }
  return { host, signUrl };
}

test("connecting brings the open accounts and their lines", async ({ server, api }) => {
  const { bank } = await startQonto([DOLLAR_TRANSFER]);
  expect(await connectBank({ server, api }, bank)).toMatchObject([
    {
      amount: "-2640.68",
      foreignAmount: "3000",
      foreignCurrency: "USD",
      fees: null,
      reference: "PI-7 deposit",
      counterparty: "Ningbo Trading",
    },
  ]);
  expect(await api.listBankAccounts({})).toMatchObject([
    { name: "Compte principal", balance: "11000.57" },
  ]);
});

test("reads every page of accounts", async () => {
  const accounts = Array.from({ length: 101 }, (_, index) => ({ ...ACCOUNT, id: `a${index}` }));
  const { qonto, bank } = await startQonto();
  qonto.respond = ({ url }) => {
    const start = (Number(url.searchParams.get("page")) - 1) * 100;
    return { body: { bank_accounts: accounts.slice(start, start + 100) } };
  };
  expect(await bank.listAccounts(ACCESS)).toHaveLength(101);
});

test.for([
  [{ balance: "-12.5", balance_cents: -1250 }, "-12.5"],
  [{ balance: undefined, balance_cents: undefined }, null],
])("an account with %j has the balance %s", async ([fields, balance]) => {
  const { qonto, bank } = await startQonto();
  qonto.respond = () => ({ body: { bank_accounts: [{ ...ACCOUNT, ...fields }] } });
  expect(await bank.listAccounts(ACCESS)).toMatchObject([{ balance }]);
});

test("transactions without a transaction_id stay apart", async () => {
  const lines = await listLines([{ transaction_id: "" }, { transaction_id: "" }]);
  expect(lines).toMatchObject([{ id: "uuid-0" }, { id: "uuid-1" }]);
});

test("pending, declined, reversed and zero lines are left out", async ({ server, api }) => {
  const unbooked = ["pending", "declined", "reversed"].map((status) => ({ status }));
  const { bank } = await startQonto([
    ...unbooked,
    { amount: 0, amount_cents: 0 },
    { side: "credit" },
  ]);
  expect(await connectBank({ server, api }, bank)).toMatchObject([{ amount: "0.43" }]);
});

test.for([0, 100, 250])("reads all of %i transactions", async (count) => {
  const lines = await listLines(Array.from({ length: count }, () => ({})));
  expect(new Set(lines.map((line) => line.id)).size).toBe(count);
});

test("an amount's digits come from its integer", async () => {
  expect(await listLines([{ amount: 0.1 + 0.2, amount_cents: 30 }])).toMatchObject([
    { amount: "-0.3", foreignAmount: null },
  ]);
});

test.for([15_000, 1_500_000])("JPY 15,000 sent as %i cents keeps its scale", async (cents) => {
  const transaction = { local_currency: "JPY", local_amount: 15_000, local_amount_cents: cents };
  expect(await listLines([transaction])).toMatchObject([{ foreignAmount: "15000" }]);
});

test("a fee is a line of its own, worded as one", async () => {
  const fee = { operation_type: "qonto_fee", label: "Qonto", amount: 5, amount_cents: 500 };
  expect(await listLines([DOLLAR_TRANSFER, fee])).toMatchObject([
    { amount: "-2640.68", fees: null },
    { amount: "-5", reference: "Commission Qonto" },
  ]);
});

test("lines are dated and selected by the day in Paris", async () => {
  const transactions = [
    { settled_at: "2026-06-30T21:59:00.000Z" },
    { settled_at: "2026-06-30T22:01:00.000Z" },
  ];
  expect(await listLines(transactions, "2026-07-01")).toMatchObject([
    { id: "transaction-1", date: "2026-07-01" },
  ]);
});

test.for(["wrong", "clé €"])("the secret key %s is refused", async (secretKey, { server, api }) => {
  const { bank } = await startQonto();
  await connectBank({ server, api }, bank, { ...QONTO_CREDENTIALS, secretKey });
  expect(await api.getBankConnection({})).toMatchObject({ status: "refused" });
});

test.for([{ status: 429 }, { status: 503 }, { body: "" }, { body: { bank_accounts: [{}] } }])(
  "the response %j is an outage",
  async (response, { server, api }) => {
    const { qonto, bank } = await startQonto();
    qonto.respond = () => response;
    await connectBank({ server, api }, bank);
    expect(await api.getBankConnection({})).toMatchObject({ status: "unavailable" });
  },
);

test("a request ends when its signal aborts", async () => {
  const { qonto, bank } = await startQonto();
  qonto.pause();
  await expect(bank.listAccounts({ ...ACCESS, signal: AbortSignal.timeout(20) })).rejects.toThrow(
    "timeout",
  );
});

test("a redirect is not followed", async () => {
  const { host } = await startAttachmentHost();
  const { qonto, bank } = await startQonto();
  qonto.respond = () => ({ status: 302, headers: { location: host.url } });
  await expect(bank.listAccounts(ACCESS)).rejects.toThrow("status 302");
  expect(host.requests).toEqual([]);
});

test("a proof is downloaded from a new URL, without the credentials", async ({ server, api }) => {
  const { host, signUrl } = await startAttachmentHost();
  const { bank } = await startQonto([{ attachment_ids: ["attachment-1"] }], signUrl);
  const [{ id }] = await connectBank({ server, api }, bank);
  await api.fetchBankProof({ id });
  await server.drainJobs();

  const { proofFile } = await api.getBankLine({ id });
  expect((await api.downloadFile({ key: proofFile.key })).bytes).toEqual(PDF_BYTES);
  expect(host.requests).toHaveLength(1);
  expect(JSON.stringify(host.requests)).not.toContain(QONTO_CREDENTIALS.secretKey);
});

test("an expired URL is a failure, not a proof", async () => {
  const { host } = await startAttachmentHost();
  const { bank } = await startQonto([], () => `${host.url}/expired`);
  await expect(bank.downloadProof(ACCESS, "attachment-1").next()).rejects.toThrow("status 403");
});

test("waiting syncs hold no transaction, and delay no sign-in code", async ({ server, api }) => {
  const { qonto, bank } = await startQonto();
  await connectBank({ server, api }, bank);
  qonto.requests = [];
  const resume = qonto.pause();
  await Promise.all(Array.from({ length: 15 }, () => api.syncBank({})));
  await vi.waitUntil(() => qonto.requests.length >= 4, 20_000);

  expect(await countOpenTransactions(server)).toBe(0);
  await expect(server.signIn()).resolves.toHaveProperty("token");
  resume();
  await server.drainJobs();
});

import { acceptSuggestion } from "@iom/core/contract/bank-suggestions";
import { LIMITS } from "@iom/core/limits";
import { expect, vi } from "vitest";
import { test } from "./support/api-test";
import {
  addBankAccount,
  addBankLine,
  BANK_ACCOUNT_FIELDS,
  buildBankLine,
  connectBank,
  createTestBank,
  CREDENTIALS,
} from "./support/bank-builders";
import { addImport, getDate, PDF_BYTES } from "./support/builders";
import { snapshotCompany } from "./support/company-snapshot";
import { countOpenTransactions } from "./support/open-transactions";

const TRANSFER = { reference: "PI-7", amount: "-100", proofUrl: "test:proof/1" };

async function listLines(api) {
  return (await api.listBankLines({ filter: "all" })).items;
}

async function fetchProof(server, api) {
  const [{ id }] = await listLines(api);
  await api.fetchBankProof({ id });
  await server.drainJobs();
  return api.getBankLine({ id });
}

async function runScheduledSyncs(server) {
  await server.query("select graphile_worker.add_job('schedule-bank-syncs')");
  await server.drainJobs();
}

test("without an adapter there is nothing to connect", async ({ server, api }) => {
  server.ports.bank = undefined;
  expect(await api.getBankConnection({})).toMatchObject({ provider: null, status: null });
  await expect(api.connectBank({ credentials: CREDENTIALS })).rejects.toMatchObject({
    code: "bank_not_connected",
  });
});

test("connecting brings the accounts and the booked lines only", async ({ server, api }) => {
  const lines = [{ amount: "5" }, { status: "pending" }, { status: "refused" }];
  await connectBank(server, api, createTestBank(lines));

  expect(await api.getBankConnection({})).toMatchObject({ status: "synced" });
  expect(await api.listBankAccounts({})).toMatchObject([{ isConnected: true, balance: "1200.50" }]);
  expect(await listLines(api)).toMatchObject([{ amount: "5.00" }]);
});

test("the scheduled sync adds only what is new", async ({ server, api }) => {
  await connectBank(server, api, createTestBank([{}, {}]));
  server.ports.bank = createTestBank([{}, {}, {}]);
  await runScheduledSyncs(server);
  expect(await listLines(api)).toHaveLength(3);
});

test("a payment in an unsupported currency keeps its amount", async ({ server, api }) => {
  const line = { amount: "-8", foreignAmount: "1200", foreignCurrency: "ISK" };
  await connectBank(server, api, createTestBank([line]));
  expect(await listLines(api)).toMatchObject([{ amount: "-8.00", foreignAmount: null }]);
});

test.for([
  { field: "reference", maxLength: LIMITS.textLength },
  { field: "counterparty", maxLength: LIMITS.nameLength },
])(
  "a $field is truncated before an emoji that straddles its limit",
  async ({ field, maxLength }, { server, api }) => {
    const prefix = "x".repeat(maxLength - 1);
    await connectBank(server, api, createTestBank([{ [field]: `${prefix}😀` }]));
    expect(await listLines(api)).toMatchObject([{ [field]: prefix }]);
  },
);

test("the bank is never called inside a transaction", async ({ server, api }) => {
  const openTransactions = [];
  async function listLinesAndTransactions() {
    openTransactions.push(await countOpenTransactions(server));
    return [];
  }
  await connectBank(server, api, createTestBank([], { listLines: listLinesAndTransactions }));
  expect(openTransactions).toEqual([0]);
});

test("credentials reach the bank and no table or log", async ({ server, company, api }) => {
  const listAccounts = vi.fn(({ credentials }) =>
    Promise.reject(new Error(`GET /accounts with key=${credentials.secretKey} failed`)),
  );
  await connectBank(server, api, createTestBank([], { listAccounts }));

  const texts = [...(await snapshotCompany(server, company.id)), ...server.logLines].join();
  expect(listAccounts.mock.calls).toMatchObject([[{ credentials: CREDENTIALS }]]);
  expect(texts).toContain("key=[redacted]");
  expect(texts).not.toContain(CREDENTIALS.secretKey);
  expect(texts).not.toContain(Buffer.from(CREDENTIALS.secretKey).toString("hex"));
});

test("an outage shows until a sync succeeds", async ({ server, api }) => {
  const failingBank = createTestBank([], { listLines: () => Promise.reject(new Error("503")) });
  await connectBank(server, api, failingBank);
  expect(await api.getBankConnection({})).toMatchObject({ status: "unavailable", syncedAt: null });

  server.ports.bank = createTestBank();
  await api.syncBank({});
  await server.drainJobs();
  expect(await api.getBankConnection({})).toMatchObject({ status: "synced" });
});

test("refused credentials are not tried again on schedule", async ({ server, api }) => {
  await connectBank(server, api, createTestBank([], { listAccounts: async () => null }));
  server.ports.bank = createTestBank();
  await runScheduledSyncs(server);
  expect(await api.getBankConnection({})).toMatchObject({ status: "refused" });
});

test("credentials that cannot be decrypted are asked for again", async ({
  server,
  company,
  api,
}) => {
  await connectBank(server, api);
  await server.query(
    "update bank_connections set encrypted_credentials = $2 where company_id = $1",
    [company.id, Buffer.alloc(64)],
  );
  await api.syncBank({});
  await server.drainJobs();
  expect(await api.getBankConnection({})).toMatchObject({ status: "refused" });
});

test("disconnecting keeps the lines, and reconnecting does not double them", async ({
  server,
  api,
}) => {
  await connectBank(server, api, createTestBank([{}]));
  await api.disconnectBank({});
  expect(await api.listBankAccounts({})).toMatchObject([{ isConnected: false, balance: null }]);

  await connectBank(server, api, createTestBank([{}]));
  expect(await listLines(api)).toHaveLength(1);
});

test("a sync in progress saves nothing after a disconnection", async ({ server, api }) => {
  const disconnectAndList = () => api.disconnectBank({}).then(() => [buildBankLine()]);
  await connectBank(server, api, createTestBank([], { listLines: disconnectAndList }));
  expect(await listLines(api)).toEqual([]);
});

test("an account fed by files is connected from its last line on", async ({ server, api }) => {
  const bankAccountId = await addBankAccount(api, { accountNumber: "FR76 3000 6000" });
  await api.importBankLines({ bankAccountId, lines: [buildBankLine({ date: getDate(-3) })] });
  const bank = createTestBank([], {
    listAccounts: async () => [{ ...BANK_ACCOUNT_FIELDS, id: "a", accountNumber: "FR7630006000" }],
    listLines: async (_access, _accountId, from) => [buildBankLine({ date: from, amount: "7" })],
  });

  await connectBank(server, api, bank);

  expect(await api.listBankAccounts({})).toMatchObject([{ id: bankAccountId, isConnected: true }]);
  expect(await listLines(api)).toMatchObject([{ date: getDate(-3), amount: "7.00" }, {}]);
});

test("a sync does not repeat a line that a file worded differently", async ({ server, api }) => {
  const bankAccountId = await addBankAccount(api, { accountNumber: "FR7630006000" });
  const lines = [buildBankLine({ id: "9001", reference: "VIR SEPA DUPONT" })];
  await api.importBankLines({ bankAccountId, format: "ofx", lines });
  const bank = createTestBank([], {
    listAccounts: async () => [{ ...BANK_ACCOUNT_FIELDS, id: "a", accountNumber: "FR7630006000" }],
    listLines: async () => [buildBankLine({ id: "t-1", reference: "Facture 12" })],
  });

  await connectBank(server, api, bank);

  expect(await api.getBankConnection({})).toMatchObject({ status: "synced" });
  expect(await listLines(api)).toMatchObject([{ reference: "VIR SEPA DUPONT" }]);
});

test("confirming a match copies the bank's proof onto the payment", async ({ server, api }) => {
  const id = await addImport(api, { ref: "PI-7" });
  await connectBank(server, api, createTestBank([TRANSFER]));

  await api.confirmBankMatches({ lines: (await listLines(api)).map(acceptSuggestion) });
  await server.drainJobs();

  const [payment] = (await api.getImportBalance({ id })).payments;
  expect((await api.downloadFile({ key: payment.proofFileKey })).bytes).toEqual(PDF_BYTES);
});

test("an endless proof is cut off at the size limit", async ({ server, api }) => {
  const chunk = new Uint8Array(LIMITS.fileBytes / 4);
  let chunkCount = 0;
  async function* downloadProof() {
    while (++chunkCount) yield chunk;
  }
  await connectBank(server, api, createTestBank([TRANSFER], { downloadProof }));

  expect(await fetchProof(server, api)).toMatchObject({ proofStatus: "failed", proofFile: null });
  expect(chunkCount).toBe(5);
});

test("an error page is not stored as a proof", async ({ server, api }) => {
  async function* downloadProof() {
    yield Buffer.from("<html>Link expired</html>");
  }
  await connectBank(server, api, createTestBank([TRANSFER], { downloadProof }));
  expect(await fetchProof(server, api)).toMatchObject({ proofStatus: "failed", proofFile: null });
});

test("another adapter is never given the proof's URL", async ({ server, api }) => {
  const downloadProof = vi.fn();
  await connectBank(server, api, createTestBank([TRANSFER]));
  await connectBank(server, api, createTestBank([], { name: "Other Bank", downloadProof }));

  expect(await fetchProof(server, api)).toMatchObject({ proofStatus: "none" });
  expect(downloadProof).not.toHaveBeenCalled();
});

test("a statement cannot name a proof", async ({ server, api }) => {
  await connectBank(server, api);
  await addBankLine(api, { ...TRANSFER, proofProvider: "Test Bank" });
  expect(await fetchProof(server, api)).toMatchObject({ proofStatus: "none" });
});

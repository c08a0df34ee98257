import { randomUUID } from "node:crypto";
import {
  addBankAccount,
  addBankLine,
  addInvoiceOf,
  addMatchedLine,
  BANK_ACCOUNT_FIELDS,
  buildBankLine,
  connectBank,
  createTestBank,
  CREDENTIALS,
} from "../support/bank-builders";
import { addFile, addImport, createCode } from "../support/builders";

async function buildImportLine(api) {
  const reference = createCode();
  await addImport(api, { ref: reference });
  return { reference, amount: "-100" };
}

async function addSuggestedLine(api) {
  return addBankLine(api, await buildImportLine(api));
}

export const bankSamples = {
  listBankAccounts: (api) => addBankAccount(api).then(() => ({})),
  createBankAccount: () => ({ id: randomUUID(), ...BANK_ACCOUNT_FIELDS }),
  updateBankAccount: async (api) => ({ id: await addBankAccount(api), version: 1, name: "Main" }),
  deleteBankAccount: async (api) => ({ id: await addBankAccount(api) }),
  getCashSummary: (api) => addBankLine(api).then(() => ({})),
  importBankLines: async (api) => ({
    bankAccountId: await addBankAccount(api),
    lines: [buildBankLine()],
  }),

  getBankConnection: (api, { server }) => connectBank(server, api).then(() => ({})),
  connectBank(_api, { server }) {
    server.ports.bank = createTestBank([{}]);
    return { credentials: CREDENTIALS };
  },
  syncBank: (api, { server }) => connectBank(server, api).then(() => ({})),
  disconnectBank: (api, { server }) => connectBank(server, api).then(() => ({})),

  listBankLines: (api) => addSuggestedLine(api).then(() => ({})),
  getBankLine: async (api) => ({ id: await addSuggestedLine(api) }),
  listMatchTargets: async (api) => ({ lineId: await addSuggestedLine(api) }),
  listCertainMatches: (api) => addSuggestedLine(api).then(() => ({})),
  async confirmBankMatches(api) {
    const parts = [{ kind: "invoice", targetId: await addInvoiceOf(api, "100"), amount: "100" }];
    return { lines: [{ id: await addBankLine(api), version: 1, parts }] };
  },
  undoBankMatches: async (api) => ({
    lineIds: [await addMatchedLine(api, await buildImportLine(api))],
  }),
  setBankLinesAside: async (api) => ({ lineIds: [await addBankLine(api)], isSetAside: true }),
  fetchBankProof: async (api) => ({ id: await addBankLine(api) }),
  attachBankProof: async (api) => ({
    id: await addBankLine(api),
    fileKey: await addFile(api, { kind: "proof" }),
  }),
};

import type { bankAccountEndpoints } from "@iom/core/contract/bank-accounts";
import type { bankConnectionEndpoints } from "@iom/core/contract/bank-connection";
import type { bankLineEndpoints } from "@iom/core/contract/bank-lines";
import { assertExists, insertRecord, updateVersioned } from "../../db/records";
import type { Routes } from "../../http/handler";
import { attachBankProof } from "./attach-proof";
import { deleteBankAccount, listBankAccounts } from "./bank-accounts";
import { connectBank, disconnectBank, getBankConnection, requestSync } from "./bank-connection";
import { confirmBankMatches, setBankLinesAside, undoBankMatches } from "./confirm-matches";
import { queueProofDownloads } from "./download-proof";
import { getCashSummary } from "./get-cash-summary";
import { importBankLines } from "./import-bank-lines";
import { listMatchTargets } from "./list-match-targets";
import { getBankLine, listBankLines, listCertainMatches } from "./read-lines";

type BankEndpoints = typeof bankAccountEndpoints &
  typeof bankConnectionEndpoints &
  typeof bankLineEndpoints;

export const bankRoutes: Routes<BankEndpoints> = {
  listBankAccounts,
  createBankAccount: (ctx, account) => insertRecord(ctx, "bankAccounts", account),
  updateBankAccount: (ctx, changes) => updateVersioned(ctx, "bankAccounts", changes),
  deleteBankAccount: (ctx, { id }) => deleteBankAccount(ctx, id),
  getCashSummary,
  importBankLines,

  getBankConnection,
  connectBank,
  syncBank: requestSync,
  disconnectBank,

  listBankLines,
  getBankLine: (ctx, { id }) => getBankLine(ctx, id),
  listMatchTargets,
  listCertainMatches,
  confirmBankMatches,
  undoBankMatches: (ctx, { lineIds }) => undoBankMatches(ctx, lineIds),
  setBankLinesAside,
  attachBankProof,
  async fetchBankProof(ctx, { id }) {
    await assertExists(ctx, "bankLines", id);
    await queueProofDownloads(ctx, [id]);
  },
};

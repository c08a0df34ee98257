import { randomUUID } from "node:crypto";
import { addBankAccount, BANK_ACCOUNT_FIELDS, buildBankLine } from "../support/bank-builders";

export const bankSamples = {
  listBankAccounts: (api) => addBankAccount(api).then(() => ({})),
  createBankAccount: () => ({ id: randomUUID(), ...BANK_ACCOUNT_FIELDS }),
  importBankLines: async (api) => ({
    bankAccountId: await addBankAccount(api),
    lines: [buildBankLine()],
  }),
};

import type { bankAccountEndpoints } from "@iom/core/contract/bank-accounts";
import { insertRecord } from "../../db/records";
import type { Routes } from "../../http/handler";
import { listBankAccounts } from "./bank-accounts";
import { importBankLines } from "./import-bank-lines";

export const bankRoutes: Routes<typeof bankAccountEndpoints> = {
  listBankAccounts,
  createBankAccount: (ctx, account) => insertRecord(ctx, "bankAccounts", account),
  importBankLines,
};

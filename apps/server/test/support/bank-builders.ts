import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { getDate } from "./builders";

export const BANK_ACCOUNT_FIELDS = { name: "Current account", currency: "EUR" } as const;

export function buildBankLine(fields = {}) {
  return { date: getDate(), amount: "100", currency: "EUR" as const, reference: "VIR", ...fields };
}

export async function addBankAccount(api: ApiClient, fields = {}) {
  return (await api.createBankAccount({ id: randomUUID(), ...BANK_ACCOUNT_FIELDS, ...fields })).id;
}

import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { addImport, addSupplier } from "./builders";

export const USUAL_BANK = {
  accountNumber: "7184062935501234",
  swift: "BKCHCNBJ",
  beneficiary: "Ningbo Trading",
};
export const CHANGED_BANK = { ...USUAL_BANK, accountNumber: "7184062935509999" };
export const FILE_FIELDS = { debtorIban: "FR7630006000011234567890189", creditorTown: "Ningbo" };

/** USD 100.00 with a 30% deposit, from a supplier whose usual account is `account`. */
export async function addPayableImport(api: ApiClient, { account = USUAL_BANK, ...fields } = {}) {
  const supplierId = await addSupplier(api, { account });
  return addImport(api, {
    supplierId,
    currency: "USD",
    depositPct: "30",
    bank: account,
    ...fields,
  });
}

export async function addDraft(api: ApiClient, importId: string, fields = {}) {
  const draft = {
    id: randomUUID(),
    importId,
    purpose: "deposit",
    amount: "30",
    ...fields,
  } as const;
  return (await api.createPaymentDraft(draft)).id;
}

export function acknowledgeDetails(api: ApiClient, importId: string, bank, fields = {}) {
  return api.acknowledgeBankDetails({
    id: randomUUID(),
    importId,
    bank,
    checkMethod: "known_phone",
    ...fields,
  });
}

export async function editImport(api: ApiClient, id: string, changes) {
  await api.updateImport({ ...(await api.getImport({ id })), ...changes });
}

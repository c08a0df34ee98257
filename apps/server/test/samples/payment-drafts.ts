import { randomUUID } from "node:crypto";
import { addDraft, addPayableImport, CHANGED_BANK, FILE_FIELDS } from "../support/draft-builders";

async function addSampleDraft(api) {
  return { id: await addDraft(api, await addPayableImport(api)) };
}

export const paymentDraftSamples = {
  acknowledgeBankDetails: async (api) => ({
    id: randomUUID(),
    importId: await addPayableImport(api, { bank: CHANGED_BANK }),
    bank: CHANGED_BANK,
    checkMethod: "known_phone",
  }),
  listPaymentDrafts: (api) => addSampleDraft(api).then(() => ({})),
  getPaymentDraft: addSampleDraft,
  createPaymentDraft: async (api) => ({
    id: randomUUID(),
    importId: await addPayableImport(api),
    purpose: "deposit",
    amount: "30",
  }),
  downloadTransferFile: async (api) => ({ ...(await addSampleDraft(api)), ...FILE_FIELDS }),
  discardPaymentDraft: addSampleDraft,
};

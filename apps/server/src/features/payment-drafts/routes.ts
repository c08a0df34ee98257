import type { paymentDraftEndpoints } from "@iom/core/contract/payment-drafts";
import type { Routes } from "../../http/handler";
import { acknowledgeBankDetails } from "./acknowledge-bank-details";
import { downloadTransferFile } from "./download-transfer-file";
import { getPaymentDraft, listPaymentDrafts } from "./read-drafts";
import { createPaymentDraft, discardPaymentDraft } from "./save-drafts";

export const paymentDraftRoutes: Routes<typeof paymentDraftEndpoints> = {
  acknowledgeBankDetails,
  listPaymentDrafts,
  getPaymentDraft: (ctx, { id }) => getPaymentDraft(ctx, id),
  createPaymentDraft,
  downloadTransferFile,
  discardPaymentDraft: (ctx, { id }) => discardPaymentDraft(ctx, id),
};

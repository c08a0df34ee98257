import type { paymentEndpoints } from "@iom/core/contract/payments";
import type { Routes } from "../../http/handler";
import { printStatement } from "./print-statement";
import { getPayment, listPayments } from "./read-payments";
import { getReceivables, listStoreBalances } from "./receivables";
import { recordPayment, reversePayment } from "./record-payments";
import { sendReminder } from "./send-reminder";
import { getStatement, listAccountEntries } from "./statements";

export const paymentRoutes: Routes<typeof paymentEndpoints> = {
  listPayments,
  getPayment: (ctx, { id }) => getPayment(ctx, id),
  recordPayment,
  reversePayment: (ctx, { id }) => reversePayment(ctx, id),
  getReceivables,
  listStoreBalances,
  getStatement: (ctx, { storeId }) => getStatement(ctx, storeId),
  listAccountEntries,
  downloadStatement: (ctx, { storeId }) => printStatement(ctx, storeId),
  sendReminder: (ctx, { storeId }) => sendReminder(ctx, storeId),
};

import { z } from "zod";

const Timestamp = z.iso.datetime({ offset: true });

const Account = z.object({
  id: z.string(),
  name: z.string().nullish(),
  iban: z.string().nullish(),
  currency: z.string(),
  balance: z.number(),
  balance_cents: z.int(),
  status: z.string(),
});
export type Account = z.output<typeof Account>;

const Transaction = z.object({
  transaction_id: z.string(),
  status: z.enum(["completed", "pending", "declined", "reversed"]),
  side: z.enum(["credit", "debit"]),
  operation_type: z.string(),
  currency: z.string(),
  amount: z.number().nonnegative(),
  amount_cents: z.int().nonnegative(),
  local_currency: z.string().nullish(),
  local_amount: z.number().nonnegative().nullish(),
  local_amount_cents: z.int().nonnegative().nullish(),
  label: z.string().nullish(),
  reference: z.string().nullish(),
  emitted_at: Timestamp,
  settled_at: Timestamp.nullish(),
  attachment_ids: z.array(z.string()).nullish(),
});
export type Transaction = z.output<typeof Transaction>;

export const OrganizationResponse = z.object({
  organization: z.object({ bank_accounts: z.array(Account) }),
});

export const TransactionsResponse = z.object({
  transactions: z.array(Transaction),
  meta: z.object({ current_page: z.int(), next_page: z.int().nullable() }),
});

export const AttachmentResponse = z.object({ attachment: z.object({ url: z.url() }) });

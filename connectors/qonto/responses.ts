import { z } from "zod";

const Timestamp = z.iso.datetime({ offset: true });

/** The reference prints an amount as a number, and Qonto's SDK types the same field as a string. */
const Balance = z.union([z.number(), z.string().transform(Number).pipe(z.number())]);

/** The currency and the balance are left out for a user who may not read them. */
const Account = z.object({
  id: z.string(),
  name: z.string().nullish(),
  iban: z.string().nullish(),
  currency: z.string().nullish(),
  balance: Balance.nullish(),
  balance_cents: z.int().nullish(),
  status: z.string(),
  /** Held at another bank. */
  is_external_account: z.boolean().nullish(),
});
export type Account = z.output<typeof Account>;

const Transaction = z.object({
  id: z.string(),
  transaction_id: z.string().nullish(),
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

export const AccountsResponse = z.object({ bank_accounts: z.array(Account) });

export const TransactionsResponse = z.object({
  transactions: z.array(Transaction),
  meta: z.object({ current_page: z.int(), next_page: z.int().nullable() }),
});

export const AttachmentResponse = z.object({ attachment: z.object({ url: z.url() }) });

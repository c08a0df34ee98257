import { z } from "zod";
import { LIMITS } from "../limits";
import { defineEndpoints } from "./endpoint";
import { Code, LanguageCode, LongText, NoInput, NoOutput } from "./fields";

/** `refused`: the bank rejects the credentials. `unavailable`: the last sync failed otherwise. */
const CONNECTION_STATUSES = ["syncing", "synced", "refused", "unavailable"] as const;

export const BankProviderDetails = z.object({
  name: z.string(),
  credentialFields: z.array(
    z.object({
      name: z.string(),
      label: z.record(LanguageCode, z.string()),
      isSecret: z.boolean(),
    }),
  ),
});
export type BankProviderDetails = z.output<typeof BankProviderDetails>;

export const BankConnection = z.object({
  /** Null when the server has no bank adapter. */
  provider: BankProviderDetails.nullable(),
  /** Null while the company is not connected. */
  status: z.enum(CONNECTION_STATUSES).nullable(),
  syncedAt: z.string().nullable(),
});
export type BankConnection = z.output<typeof BankConnection>;

export const BankCredentialFields = z.object({
  credentials: z
    .record(Code, LongText)
    .refine((fields) => Object.keys(fields).length <= LIMITS.credentialFieldCount),
});

export const bankConnectionEndpoints = defineEndpoints({
  getBankConnection: {
    summary: "Get the bank that the server can connect to, and the state of the last sync.",
    method: "GET",
    path: "/api/bank-connection",
    access: ["cash"],
    input: NoInput,
    output: BankConnection,
  },
  connectBank: {
    summary: "Store the bank's credentials, which no endpoint returns, and start a sync.",
    method: "PUT",
    path: "/api/bank-connection",
    access: ["owner"],
    isOnlineOnly: true,
    input: BankCredentialFields,
    output: NoOutput,
  },
  syncBank: {
    summary: "Start a sync in the background. `getBankConnection` gives its outcome.",
    method: "POST",
    path: "/api/bank-connection/sync",
    access: ["cash"],
    isOnlineOnly: true,
    input: NoInput,
    output: NoOutput,
  },
  disconnectBank: {
    summary: "Delete the bank's credentials. Accounts, lines and matches stay.",
    method: "DELETE",
    path: "/api/bank-connection",
    access: ["owner"],
    isOnlineOnly: true,
    input: NoInput,
    output: NoOutput,
  },
});

import type { Context } from "../../context";
import type { BankAccess, BankProvider } from "../../ports";
import { decryptCredentials } from "./credentials";

export interface OpenConnection {
  id: string;
  provider: BankProvider;
  /** Null when the server's key has changed, so that the owner must enter them again. */
  credentials: BankAccess["credentials"] | null;
}

/** Null unless the company is connected through the adapter that the server now has. */
export async function openConnection(ctx: Context): Promise<OpenConnection | null> {
  const provider = ctx.ports.bank;
  if (!provider) return null;
  const connection = await ctx.db
    .selectFrom("bankConnections")
    .select(["id", "encryptedCredentials"])
    .where("provider", "=", provider.name)
    .executeTakeFirst();
  if (!connection) return null;
  const credentials = decryptCredentials(ctx, connection.encryptedCredentials);
  return { id: connection.id, provider, credentials };
}

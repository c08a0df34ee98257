import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { Context } from "../../context";
import { redactText } from "../../logging/redact-text";
import { describeError } from "../../logging/serialize-error";
import type { BankAccess } from "../../ports";

const ALGORITHM = "aes-256-gcm";
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

type Credentials = BankAccess["credentials"];

function getKey({ credentialsKey }: Context): Buffer {
  if (!credentialsKey) throw new Error("settings.credentialsKey is required with ports.bank");
  return Buffer.from(credentialsKey, "hex");
}

/** Returns nonce, tag and ciphertext. The tag covers the company's id, so no other can use them. */
export function encryptCredentials(ctx: Context, credentials: Credentials): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, getKey(ctx), nonce).setAAD(Buffer.from(ctx.company.id));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

/** Null when they were encrypted under another key. */
export function decryptCredentials(ctx: Context, encrypted: Buffer): Credentials | null {
  const decipher = createDecipheriv(ALGORITHM, getKey(ctx), encrypted.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(ctx.company.id))
    .setAuthTag(encrypted.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  const plaintext = decipher.update(encrypted.subarray(NONCE_BYTES + TAG_BYTES));
  try {
    decipher.final();
  } catch {
    return null;
  }
  return JSON.parse(plaintext.toString());
}

/** For the log. An adapter's error may quote its request, and carry its headers as properties. */
export function describeFailure(error: unknown, credentials: Credentials): string {
  const secrets = Object.values(credentials).sort((a, b) => b.length - a.length);
  return describeError(error, (message) =>
    redactText(secrets.reduce((text, secret) => text.replaceAll(secret, "[redacted]"), message)),
  );
}

import { z } from "zod";
import { StartupError } from "./run-process";

const Environment = z.object({
  DATABASE_URL: z.string("is required, as in postgres://user:password@host/database").min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "is required, as in smtps://user:password@host" }),
  MAIL_FROM: z.string("is required, as in orders@example.com").min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "is required, as in https://app.example.com" }),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  FILES_DIRECTORY: z.string().default(".data/files"),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("info"),
});

/** What `createServer` needs. */
export interface ServerSettings {
  databaseUrl: string;
  /** The origin that people open, for links in emails and the cookie's Secure flag. */
  publicUrl: string;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies?: string;
}

export interface Settings extends ServerSettings {
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  filesDirectory: string;
  logLevel: string;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const { data, error } = Environment.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join()} ${issue.message}`);
    throw new StartupError(`Invalid settings: ${problems.join("; ")}.`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    trustedProxies: data.TRUSTED_PROXIES,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    filesDirectory: data.FILES_DIRECTORY,
    logLevel: data.LOG_LEVEL,
  };
}

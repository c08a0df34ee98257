import type { MapTiles } from "@iom/core/contract/maps";
import { z } from "zod";
import { DEFAULT_POOL_SIZE } from "./db/database";
import { parseEnvironment } from "./environment";
import {
  readStorageSettings,
  StorageEnvironment,
  type StorageSettings,
} from "./files/storage-settings";

const TILE_URL_PATTERN = /^https?:\/\/[\w.:-]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/;

const MapEnvironment = z.object({
  MAP_TILE_URL: z
    .string()
    .regex(TILE_URL_PATTERN, "must be empty or as in https://host/{z}/{x}/{y}.png")
    .default("https://tile.openstreetmap.org/{z}/{x}/{y}.png"),
  MAP_ATTRIBUTION: z.string().default("© OpenStreetMap contributors"),
});

function isCompanyCreator(entry: string): boolean {
  const address = entry.startsWith("@") ? `user${entry}` : entry;
  return entry === "*" || z.regexes.email.test(address);
}

const CompanyCreators = z
  .string()
  .toLowerCase()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .refine(
    (entries) => entries.every(isCompanyCreator),
    "must list addresses, @domains or *, as in ana@example.com,@example.org",
  );

const FINGERPRINT_PATTERN = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

const Fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(FINGERPRINT_PATTERN, "must be a SHA-256 fingerprint, as in 14:6D:…:E5");

const PhoneAppEnvironment = z
  .object({
    IOS_APP_ID: z
      .string()
      .regex(/^[\dA-Z]{10}\.[\w.-]+$/, "must be as in ABCDE12345.com.example.app")
      .optional(),
    ANDROID_APP_ID: z.string().min(1).optional(),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(","))
      .pipe(z.array(Fingerprint))
      .optional(),
  })
  .refine(
    (values) => Boolean(values.ANDROID_APP_ID) === Boolean(values.ANDROID_CERT_FINGERPRINTS),
    {
      path: ["ANDROID_APP_ID"],
      error: "and ANDROID_CERT_FINGERPRINTS must be set together",
    },
  );

/** The names are ranges that Fastify knows. */
const ProxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "linklocal", "uniquelocal"]),
]);

const TrustedProxies = z
  .string()
  .refine(
    (text) => text.split(",").every((entry) => ProxyAddress.safeParse(entry.trim()).success),
    "must list IP addresses or ranges, as in 127.0.0.1,10.0.0.0/8",
  );

const Environment = z.object({
  DATABASE_URL: z.string("is required, as in postgres://user:password@host/database"),
  // The job runners and the exports can hold five connections between them.
  DATABASE_POOL_SIZE: z.coerce
    .number()
    .int()
    .min(6, "must be 6 or more")
    .default(DEFAULT_POOL_SIZE),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "is required, as in smtps://user:password@host" }),
  MAIL_FROM: z
    .string("is required, as in orders@example.com")
    .includes("@", "must hold an email address"),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "is required, as in https://app.example.com" }),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(3000),
  COMPANY_CREATORS: CompanyCreators.default([]),
  TRUSTED_PROXIES: TrustedProxies.optional(),
  CREDENTIALS_KEY: z
    .string()
    .regex(/^[\da-f]{64}$/i, "must be 64 hexadecimal digits")
    .optional(),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error"], "must be debug, info, warn or error")
    .default("info"),
});

/** The phone apps that may open this server's URLs. */
export interface PhoneAppSettings {
  /** The Apple team id and the bundle identifier, joined by a dot. */
  iosAppId?: string;
  androidApp?: { id: string; fingerprints: string[] };
}

export const SETTING_NAMES = [
  Environment,
  StorageEnvironment,
  MapEnvironment,
  PhoneAppEnvironment,
].flatMap((schema) => Object.keys(schema.shape));

/** What `createServer` needs. */
export interface ServerSettings extends PhoneAppSettings {
  databaseUrl: string;
  databasePoolSize?: number;
  /** The origin that people open, for links in emails and the cookie's Secure flag. */
  publicUrl: string;
  /** Who may create a company: lower-case addresses, `@domain`s, or `*`. */
  companyCreators: readonly string[];
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies?: string;
  /** Null draws maps on the bundled outline alone. */
  mapTiles: MapTiles | null;
  /** 32 bytes in hexadecimal, which encrypt bank credentials. Required with a bank port. */
  credentialsKey?: string;
}

export interface Settings extends ServerSettings {
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  storage: StorageSettings;
  logLevel: string;
}

export function readMapTiles(environment: NodeJS.ProcessEnv): MapTiles | null {
  if (environment.MAP_TILE_URL?.trim() === "") return null;
  const data = parseEnvironment(MapEnvironment, environment);
  return { url: data.MAP_TILE_URL, attribution: data.MAP_ATTRIBUTION };
}

export function readPhoneAppSettings(environment: NodeJS.ProcessEnv): PhoneAppSettings {
  const {
    IOS_APP_ID: iosAppId,
    ANDROID_APP_ID: id,
    ANDROID_CERT_FINGERPRINTS: fingerprints,
  } = parseEnvironment(PhoneAppEnvironment, environment);
  return { iosAppId, androidApp: id && fingerprints ? { id, fingerprints } : undefined };
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const data = parseEnvironment(Environment, environment);
  return {
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    publicUrl: new URL(data.PUBLIC_URL).origin,
    companyCreators: data.COMPANY_CREATORS,
    trustedProxies: data.TRUSTED_PROXIES,
    mapTiles: readMapTiles(environment),
    credentialsKey: data.CREDENTIALS_KEY,
    ...readPhoneAppSettings(environment),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    host: data.HOST,
    port: data.PORT,
    storage: readStorageSettings(environment),
    logLevel: data.LOG_LEVEL,
  };
}

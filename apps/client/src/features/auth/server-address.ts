import { toIssue } from "@iom/core/contract/field-errors";
import { HEALTH_PATH, HEALTH_RESPONSE } from "@iom/core/contract/health";
import type { FieldErrorCode } from "@iom/core/errors";
import { z } from "zod";

const HEALTH_TIMEOUT_MS = 10_000;
/** The last one is the developer's computer, seen from Android's emulator. */
const DEVELOPMENT_HOSTS = ["localhost", "127.0.0.1", "[::1]", "10.0.2.2"];

function isSecure({ protocol, hostname }: URL): boolean {
  return protocol === "https:" || DEVELOPMENT_HOSTS.includes(hostname);
}

/** Reduces a host name, or the URL of any of the server's pages, to its origin. */
export const ServerOrigin = z
  .string()
  .trim()
  .transform((address) => (address.includes("://") ? address : `https://${address}`))
  // An email address would otherwise parse as a user name and a host.
  .pipe(z.string().regex(/^[^@\s]+$/, toIssue("invalid_server_address")))
  .pipe(z.url({ protocol: /^https?$/, ...toIssue("invalid_server_address") }))
  .transform((url) => new URL(url))
  .refine(isSecure, toIssue("https_required"))
  .transform((url) => url.origin);

/** Null when a server of this app answers at `origin`. The request carries no token. */
export async function findServerProblem(origin: string): Promise<FieldErrorCode | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), HEALTH_TIMEOUT_MS);
  const response = await fetch(origin + HEALTH_PATH, { signal: controller.signal }).catch(
    () => null,
  );
  clearTimeout(timer);
  if (!response) return "server_unreachable";
  if (response.status >= 500) return "server_unavailable";

  const body = (await response.json().catch(() => null)) as { service?: unknown } | null;
  return body?.service === HEALTH_RESPONSE.service ? null : "server_unrecognized";
}

import type { Connection } from "@iom/core/contract/transport";

export const SESSION_TRANSPORT: "cookie" | "token" = "cookie";

export function getConnection(): Connection {
  return { baseUrl: location.origin, headers: {} };
}

/** The token lives in an HttpOnly cookie that the server sets and clears. */
export async function storeSessionToken(_token: string | null): Promise<void> {}

/** Only the server can read the cookie. */
export function isSignedOut(): boolean {
  return false;
}

export function getLinkOrigin(_linkToken: string): string {
  return location.origin;
}

/** A browser already keeps each origin's storage apart. */
export function scopeToServer(id: string, _origin?: string): string {
  return id;
}

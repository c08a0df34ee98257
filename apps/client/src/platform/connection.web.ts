import type { Connection } from "@iom/core/contract/transport";

export const SESSION_TRANSPORT: "cookie" | "token" = "cookie";

export function getConnection(): Connection {
  return { baseUrl: location.origin, headers: {} };
}

/** The token lives in an HttpOnly cookie that the server sets and clears. */
export async function storeSessionToken(_token: string | null): Promise<void> {}

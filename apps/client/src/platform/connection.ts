import type { Connection } from "@iom/core/contract/transport";
import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "session-token";

export const SESSION_TRANSPORT: "cookie" | "token" = "token";

export function getConnection(): Connection {
  const token = SecureStore.getItem(TOKEN_KEY);
  return {
    baseUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? "http://127.0.0.1:3000",
    headers: token ? { authorization: `Bearer ${token}` } : {},
  };
}

export function storeSessionToken(token: string | null): Promise<void> {
  return token
    ? SecureStore.setItemAsync(TOKEN_KEY, token)
    : SecureStore.deleteItemAsync(TOKEN_KEY);
}

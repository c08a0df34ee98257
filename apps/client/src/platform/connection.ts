import type { Connection } from "@iom/core/contract/transport";
import { i18n } from "@iom/core/locales/i18n";
import * as SecureStore from "expo-secure-store";
import { showToast } from "../ui/toast";
import { reportError } from "./crash-reports";

/** Stored as one value, so that a token is never paired with another server's origin. */
interface Credentials {
  origin: string;
  token: string | null;
}

const STORAGE_KEY = "credentials";
const DEFAULT_ORIGIN = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? "http://127.0.0.1:3000")
  .origin;

let credentials: Credentials | null = null;
const linkOriginsByToken = new Map<string, string>();

export const SESSION_TRANSPORT: "cookie" | "token" = "token";

/** An unreadable secure store counts as signed out. */
function getCredentials(): Credentials {
  try {
    credentials ??= JSON.parse(SecureStore.getItem(STORAGE_KEY) ?? "null") as Credentials | null;
  } catch (error) {
    reportError(error);
  }
  return credentials ?? { origin: DEFAULT_ORIGIN, token: null };
}

/** When the secure store fails, they last until the app closes. */
async function storeCredentials(newCredentials: Credentials): Promise<void> {
  credentials = newCredentials;
  try {
    await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(newCredentials), {
      // Readable while the phone is locked, and never restored to another phone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  } catch (error) {
    reportError(error);
    showToast({ text: i18n.t("phone.secureStoreFailed") });
  }
}

export function getConnection(): Connection {
  const { origin, token } = getCredentials();
  return { baseUrl: origin, headers: token ? { authorization: `Bearer ${token}` } : {} };
}

/** Whether it is certain, without asking the server, that there is no session. */
export function isSignedOut(): boolean {
  return getCredentials().token === null;
}

export function storeSessionToken(token: string | null): Promise<void> {
  return storeCredentials({ origin: getCredentials().origin, token });
}

/** Drops the session token. */
export function storeServerOrigin(origin: string): Promise<void> {
  return storeCredentials({ origin, token: null });
}

export function setLinkOrigin(linkToken: string, origin: string): void {
  linkOriginsByToken.set(linkToken, origin);
}

/** The server that issued a portal's link, which may not be the one that the app signs in to. */
export function getLinkOrigin(linkToken: string): string {
  const origin = linkOriginsByToken.get(linkToken);
  if (origin === undefined) throw new Error("setLinkOrigin was not called for linkToken");
  return origin;
}

/** A storage key for `id`. Two servers have the same ids when one is a copy of the other. */
export function scopeToServer(id: string, origin: string = getCredentials().origin): string {
  return `${id}@${encodeURIComponent(origin)}`;
}

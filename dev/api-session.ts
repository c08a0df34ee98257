import { randomUUID } from "node:crypto";
import { createApiClient, type ApiClient } from "@iom/core/contract/client";
import { sendRequest } from "@iom/core/contract/transport";

export function connectApi(baseUrl: string, headers: Record<string, string> = {}): ApiClient {
  return createApiClient({
    createId: randomUUID,
    send: (...request) => sendRequest({ baseUrl, headers }, ...request),
  });
}

export interface Inbox {
  /** Resolves with the next email to arrive for `address`. */
  waitForMail(address: string): Promise<{ subject: string }>;
}

/** Asks for a sign-in code, and reads it from the email. */
export async function fetchSignInCode(
  api: ApiClient,
  inbox: Inbox,
  email: string,
): Promise<string> {
  const [mail] = await Promise.all([inbox.waitForMail(email), api.requestSignInCode({ email })]);
  return mail.subject.replace(/\D/g, "");
}

export interface ApiSession {
  token: string;
  headers: Record<string, string>;
  api: ApiClient;
}

/** Signs in with the emailed code. Only the sign-in requests carry `signInHeaders`. */
export async function openSession(
  baseUrl: string,
  inbox: Inbox,
  email: string,
  signInHeaders: Record<string, string> = {},
): Promise<ApiSession> {
  const visitor = connectApi(baseUrl, signInHeaders);
  const code = await fetchSignInCode(visitor, inbox, email);
  const { token } = await visitor.signIn({ email, code });
  if (token === null) throw new Error(`signIn returned no token for ${email}`);
  const headers = { authorization: `Bearer ${token}` };
  return { token, headers, api: connectApi(baseUrl, headers) };
}

export async function connectSignedIn(
  baseUrl: string,
  inbox: Inbox,
  email: string,
): Promise<ApiClient> {
  return (await openSession(baseUrl, inbox, email)).api;
}

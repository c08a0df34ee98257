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

export async function connectSignedIn(
  baseUrl: string,
  inbox: Inbox,
  email: string,
): Promise<ApiClient> {
  const visitor = connectApi(baseUrl);
  const { token } = await visitor.signIn({
    email,
    code: await fetchSignInCode(visitor, inbox, email),
  });
  return connectApi(baseUrl, { authorization: `Bearer ${token}` });
}

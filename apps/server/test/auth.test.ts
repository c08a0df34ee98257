import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { describe, expect } from "vitest";
import { fetchSignInCode } from "../../../dev/api-session";
import { test } from "./support/api-test";
import { createEmail, type TestServer } from "./support/test-server";

const INVALID_CODE = { code: "invalid_code" };

async function requestCode(server: TestServer) {
  const visitor = server.createVisitor();
  const email = createEmail();
  const code = await fetchSignInCode(visitor, server.inbox, email);
  const wrongCode = code === "000000" ? "000001" : "000000";
  return { visitor, email, code, wrongCode };
}

function postJson(url: string, body: object) {
  const headers = { "content-type": "application/json", "idempotency-key": randomUUID() };
  return fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
}

async function countAccepted(requests: Promise<unknown>[]) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === "fulfilled").length;
}

describe("sign-in codes", () => {
  test("known and unknown addresses get the same response", async ({ server, company }) => {
    const responses = [];
    for (const email of [company.email, createEmail()]) {
      const response = await postJson(`${server.url}/api/sign-in-codes`, { email });
      responses.push([response.status, await response.text()]);
    }
    expect(responses).toEqual([
      [200, "null"],
      [200, "null"],
    ]);
  });

  test("a code works once, even when sent twice at the same moment", async ({ server }) => {
    const { visitor, email, code } = await requestCode(server);
    expect(
      await countAccepted([visitor.signIn({ email, code }), visitor.signIn({ email, code })]),
    ).toBe(1);
  });

  test("the case of the address and spaces in the code do not matter", async ({ server }) => {
    const { visitor, email, code } = await requestCode(server);
    const typed = {
      email: ` ${email.toUpperCase()}`,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    };
    expect((await visitor.signIn(typed)).token).toHaveLength(43);
  });

  test("a code expires", async ({ server, clock }) => {
    const { visitor, email, code } = await requestCode(server);
    clock.offsetMs = LIMITS.signInCodeMinutes * MINUTE_MS;
    await expect(visitor.signIn({ email, code })).rejects.toMatchObject(INVALID_CODE);
  });

  test("the right code is refused after five wrong ones", async ({ server }) => {
    const { visitor, email, code, wrongCode } = await requestCode(server);
    await countAccepted(
      Array.from({ length: 5 }, () => visitor.signIn({ email, code: wrongCode })),
    );
    await expect(visitor.signIn({ email, code })).rejects.toMatchObject(INVALID_CODE);
  });

  test("a code does not sign in another address", async ({ server, company }) => {
    const { visitor, code } = await requestCode(server);
    await expect(visitor.signIn({ email: company.email, code })).rejects.toMatchObject(
      INVALID_CODE,
    );
  });

  test("requests are limited per address", async ({ server }) => {
    const email = createEmail();
    const requests = Array.from({ length: 14 }, () =>
      server.createVisitor().requestSignInCode({ email }),
    );
    expect(await countAccepted(requests)).toBe(10);
  });

  test("requests are limited per client", async ({ server }) => {
    const visitor = server.createVisitor();
    const requests = Array.from({ length: 62 }, () =>
      visitor.requestSignInCode({ email: createEmail() }),
    );
    expect(await countAccepted(requests)).toBe(60);
  });

  test("a repeated request sends one email", async ({ server }) => {
    const [email, key] = [createEmail(), randomUUID()];
    await server.createVisitor().requestSignInCode({ email }, key);
    await server.createVisitor().requestSignInCode({ email }, key);
    await server.drainJobs();
    expect(server.inbox.listMails(email)).toHaveLength(1);
  });

  test("a code is stored as a hash", async ({ server }) => {
    const { email, code } = await requestCode(server);
    const [row] = await server.query(
      "select code_hash from internal.sign_in_codes where email = $1",
      [email],
    );
    expect(row.code_hash).toHaveLength(32);
    expect(row.code_hash.includes(code)).toBe(false);
  });
});

describe("mail", () => {
  test("is written in the requested language", async ({ server }) => {
    const email = createEmail();
    await server.createVisitor().requestSignInCode({ email, language: "fr" });
    await server.drainJobs();
    expect(server.inbox.listMails(email)[0].subject).toMatch(/^\d{6} est votre code de connexion$/);
  });

  test("arrives when the third retry succeeds", async ({ server }) => {
    const email = createEmail();
    server.inbox.failDeliveries(email, 3);
    await server.createVisitor().requestSignInCode({ email });
    await server.drainJobs();
    expect(server.inbox.listMails(email)).toHaveLength(1);
  });

  test("is logged as failed after three retries", async ({ server }) => {
    const email = createEmail();
    server.inbox.failDeliveries(email, Infinity);
    await server.createVisitor().requestSignInCode({ email });
    await server.drainJobs();
    expect(server.inbox.countAttempts(email)).toBe(4);
    expect(server.errorLogs).toMatchObject([{ job: "send-sign-in-code", attempts: 4 }]);
  });
});

describe("sessions", () => {
  test("a browser gets an HttpOnly cookie and no token", async ({ server }) => {
    const { email, code } = await requestCode(server);
    const response = await postJson(`${server.url}/api/session`, {
      email,
      code,
      transport: "cookie",
    });
    expect(await response.json()).toEqual({ token: null });
    expect(response.headers.get("set-cookie")).toMatch(
      /^iom_session=.+; HttpOnly; SameSite=Strict/,
    );
  });

  test("a token is stored as its SHA-256 hash", async ({ server }) => {
    const { email, token } = await server.signIn();
    const rows = await server.query(
      "select email from internal.sessions where token_hash = sha256($1)",
      [token],
    );
    expect(rows).toEqual([{ email }]);
  });

  test("signing out revokes that token only", async ({ server }) => {
    const phone = await server.signIn();
    const desktop = await server.signIn(phone.email);
    await phone.api.signOut({});
    await expect(phone.api.getSession({})).rejects.toMatchObject({ code: "unauthenticated" });
    expect(await desktop.api.getSession({})).toEqual({ email: phone.email, member: null });
  });

  test("a session expires", async ({ server, clock }) => {
    const { api } = await server.signIn();
    clock.offsetMs = LIMITS.sessionDays * DAY_MS;
    await expect(api.getSession({})).rejects.toMatchObject({ code: "unauthenticated" });
  });
});

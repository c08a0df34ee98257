import { MINUTE_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { expect } from "vitest";
import { connectApi, fetchSignInCode } from "../../../dev/api-session";
import { test } from "./support/api-test";

test.for([
  {
    userAgent:
      "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/131.0.0.0 Safari/537.36 Edg/131.0.0.0",
    expected: { isPhoneApp: false, browser: "Microsoft Edge", system: "Windows" },
  },
  {
    userAgent:
      "Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.1 Mobile/15E148 Safari/604.1",
    expected: { isPhoneApp: false, browser: "Safari", system: "iOS" },
  },
  {
    userAgent: "okhttp/4.12.0",
    appPlatform: "android",
    expected: { isPhoneApp: true, browser: null, system: "Android" },
  },
  { userAgent: "", expected: { isPhoneApp: false, browser: null, system: null } },
  { userAgent: "node", expected: { isPhoneApp: false, browser: null, system: null } },
])(
  "describes the device with user agent $userAgent",
  async ({ userAgent, appPlatform, expected }, { server }) => {
    const { api, email } = await server.signIn();
    const code = await fetchSignInCode(server.createVisitor(), server.inbox, email);

    await connectApi(server.url, { "user-agent": userAgent }).signIn({ email, code, appPlatform });

    expect(await api.listDevices({})).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, ...expected },
    ]);
  },
);

test("activity is recorded once per interval", async ({ server, clock }) => {
  const { api } = await server.signIn();
  const [before] = await api.listDevices({});
  expect(before.lastActiveAt).toBe(before.signedInAt);

  clock.offsetMs = LIMITS.sessionActivityMinutes * MINUTE_MS;
  const [after] = await api.listDevices({});

  const elapsedMs = Date.parse(after.lastActiveAt) - Date.parse(after.signedInAt);
  expect(elapsedMs).toBeGreaterThanOrEqual(clock.offsetMs);
});

test("signing a device out revokes that session alone", async ({ server }) => {
  const { api, email } = await server.signIn();
  const revoked = await server.signIn(email);
  await server.signIn(email);
  const [{ id }] = await revoked.api.listDevices({});

  await api.signOutDevice({ id });

  await expect(revoked.api.getSession({})).rejects.toMatchObject({ code: "unauthenticated" });
  expect(await api.listDevices({})).toHaveLength(2);
});

test("signing the other devices out keeps the current one", async ({ server }) => {
  const { api, email } = await server.signIn();
  await server.signIn(email);

  await api.signOutOtherDevices({});

  expect(await api.listDevices({})).toMatchObject([{ isCurrent: true }]);
});

test("nobody can sign out another person's device", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);
  const [{ id }] = await member.api.listDevices({});

  await api.signOutDevice({ id });
  await api.signOutOtherDevices({});

  expect(await member.api.listDevices({})).toMatchObject([{ id }]);
});

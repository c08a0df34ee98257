import { randomUUID } from "node:crypto";
import { endpoints } from "@iom/core/contract/api";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { describe, expect, onTestFinished, vi } from "vitest";
import { connectApi } from "../../../dev/api-session";
import { LinkReadLimit } from "../src/http/link-read-limit";
import { prepareSampleRequest } from "./samples/sample-requests";
import { test } from "./support/api-test";
import { startExtraServer } from "./support/extra-server";

function setUseCount({ server, company }, useCount: number) {
  return server.query("update rate_counters set use_count = $2 where company_id = $1", [
    company.id,
    useCount,
  ]);
}

/** Calls the endpoint `name` for the last time that `limit` allows, and returns its input and key. */
async function exhaustQuota(context, name: string, limit: number) {
  const { api } = context.company;
  const input = await prepareSampleRequest(name, api, context);
  const key = randomUUID();
  await api[name](input);
  await setUseCount(context, limit - 1);
  await api[name](input, key);
  return { input, key };
}

describe.for([
  ["sendSalesDoc", LIMITS.mailsPerCompanyPerDay, DAY_MS, "too_many_emails"],
  ["sendReminder", LIMITS.mailsPerCompanyPerDay, DAY_MS, "too_many_emails"],
  ["sendStoreLink", LIMITS.mailsPerCompanyPerDay, DAY_MS, "too_many_emails"],
  ["setRestockWatch", LIMITS.linkWritesPerHour, HOUR_MS, "rate_limited"],
  ["reportPosition", LIMITS.linkWritesPerHour, HOUR_MS, "rate_limited"],
])("%s", ([name, limit, windowMs, code]) => {
  test("is refused past its rate, until the window ends", async ({
    server,
    company,
    api,
    clock,
  }) => {
    const { input } = await exhaustQuota({ server, company }, name, limit);
    await expect(api[name](input)).rejects.toMatchObject({ code });

    clock.offsetMs = windowMs;
    await expect(api[name](input)).resolves.toBeDefined();
  });
});

describe("a link at its limit", () => {
  const exhaustLink = (context) =>
    exhaustQuota(context, "setRestockWatch", LIMITS.linkWritesPerHour);

  test("is refused by every server", async ({ server, company }) => {
    const { input } = await exhaustLink({ server, company });
    const otherApi = connectApi((await startExtraServer(server)).url);
    await expect(otherApi.setRestockWatch(input)).rejects.toMatchObject({ code: "rate_limited" });
  });

  test("still gets the response to a repeat", async ({ server, company, api }) => {
    const { input, key } = await exhaustLink({ server, company });
    await expect(api.setRestockWatch(input, key)).resolves.toBeDefined();
  });

  test("does not block the company's other links", async ({ server, company, api }) => {
    await exhaustLink({ server, company });
    const input = await prepareSampleRequest("setRestockWatch", api, {});
    await expect(api.setRestockWatch(input)).resolves.toBeDefined();
  });
});

test("a read through a link is refused past its rate", async ({ api }) => {
  const input = await prepareSampleRequest("getCatalogue", api, {});
  const maximum = vi.spyOn(LIMITS, "linkReadsPerMinute", "get").mockReturnValue(1);
  onTestFinished(() => maximum.mockRestore());

  // Three, because the window may end between two of them.
  const reads = await Promise.allSettled([1, 2, 3].map(() => api.getCatalogue(input)));

  expect(reads.map((read) => read.reason?.code)).toContain("rate_limited");
});

describe("a client at its limit of reads", () => {
  function exhaustReads() {
    const clock = { nowMs: Date.UTC(2026, 0, 1), now: () => new Date(clock.nowMs) };
    const limit = new LinkReadLimit(clock);
    const countRead = (ip = "192.0.2.1", token = "a") =>
      limit.countRequest(endpoints.getCatalogue, { ip, params: { token } });
    for (let count = 0; count < LIMITS.linkReadsPerMinute; count++) countRead();
    return { clock, countRead };
  }

  test("is refused until the minute ends", () => {
    const { clock, countRead } = exhaustReads();
    expect(() => countRead()).toThrow(expect.objectContaining({ code: "rate_limited" }));
    clock.nowMs += MINUTE_MS;
    expect(() => countRead()).not.toThrow();
  });

  test("does not block the link's other clients", () => {
    expect(() => exhaustReads().countRead("192.0.2.2")).not.toThrow();
  });

  test("can still read another link", () => {
    expect(() => exhaustReads().countRead("192.0.2.1", "b")).not.toThrow();
  });
});

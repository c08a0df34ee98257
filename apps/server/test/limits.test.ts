import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { deflateSync } from "node:zlib";
import { endpoints } from "@iom/core/contract/api";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { zipSync } from "fflate";
import { describe, expect, onTestFinished, vi } from "vitest";
import { connectApi } from "../../../dev/api-session";
import { LinkReadLimit } from "../src/http/link-read-limit";
import { prepareSampleRequest } from "./samples/sample-requests";
import { test } from "./support/api-test";
import { addFile } from "./support/builders";
import { startExtraServer } from "./support/extra-server";
import { addLogo, drawPng, setLegalDetails } from "./support/sales-builders";
import { checkRecords } from "./support/spreadsheet-builders";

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

test.for(["uploadFile", "importEcbRates", "importBankLines", "importSpreadsheet"])(
  "%s refuses an unknown caller without waiting for the body",
  async (name, { server }) => {
    const { method, path } = endpoints[name];
    const headers = { "content-type": "application/json", "content-length": 10_000_000 };
    const upload = request(server.url + path, { method, headers });
    upload.flushHeaders();

    const [response] = await once(upload, "response");
    upload.destroy();
    expect(response.statusCode).toBe(401);
  },
);

test("an image that declares too many pixels is refused", async ({ api }) => {
  const bytes = Buffer.from(drawPng(4));
  const widthOffset = bytes.indexOf("IHDR") + 4;
  bytes.writeUInt32BE(50_000_000, widthOffset);
  await expect(addFile(api, { bytes })).rejects.toMatchObject({ code: "image_too_large" });
});

test("a logo that inflates past its dimensions is refused", async ({ api }) => {
  const png = Buffer.from(drawPng(4));
  const pixels = deflateSync(Buffer.alloc(LIMITS.fileBytes));
  const chunkHeader = Buffer.from("....IDAT");
  chunkHeader.writeUInt32BE(pixels.length);
  const bytes = Buffer.concat([
    png.subarray(0, png.indexOf("IDAT") - 4),
    chunkHeader,
    pixels,
    png.subarray(png.indexOf("IEND") - 8),
  ]);

  const saving = setLegalDetails(api, { logoFileKey: await addLogo(api, bytes) });
  await expect(saving).rejects.toMatchObject({ code: "unprintable_logo" });
});

test.for([
  ["importEcbRates", "rates.csv", "payload_too_large"],
  ["uploadFile", "[Content_Types].xml", "unsupported_file_type"],
])("%s refuses an archive that inflates hugely", async ([name, path, code], { api }) => {
  const bytes = zipSync({ [path]: new Uint8Array(2 * LIMITS.fileBytes + 1) }, { level: 1 });
  const input = await prepareSampleRequest(name, api, {});
  await expect(api[name]({ ...input, bytes })).rejects.toMatchObject({ code });
});

test("a spreadsheet's oversized cell is reported with its row", async ({ api }) => {
  const { errors } = await checkRecords(api, "products", { sku: "A", name: "W".repeat(100_000) });
  expect(errors).toMatchObject([{ rowNumber: 2, field: "name", code: "too_long" }]);
});

test("a version that cannot be incremented is refused", async ({ api }) => {
  const input = await prepareSampleRequest("updateStore", api, {});
  await expect(api.updateStore({ ...input, version: 2 ** 31 - 1 })).rejects.toMatchObject({
    fields: { version: { code: "too_large" } },
  });
});

test.for([
  ["levels", JSON.parse("[".repeat(LIMITS.jsonDepth) + "]".repeat(LIMITS.jsonDepth))],
  ["items", Array(LIMITS.jsonItemCount + 1).fill(0)],
])("a body with too many %s is refused before validation", async ([, ids], { api }) => {
  await expect(api.cancelOrders({ ids })).rejects.toMatchObject({ code: "payload_too_large" });
});

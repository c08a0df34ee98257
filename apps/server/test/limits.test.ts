import { once } from "node:events";
import { request } from "node:http";
import { deflateSync } from "node:zlib";
import { endpoints } from "@iom/core/contract/api";
import { LIMITS } from "@iom/core/limits";
import { zipSync } from "fflate";
import { expect } from "vitest";
import { prepareSampleRequest } from "./samples/sample-requests";
import { test } from "./support/api-test";
import { addFile } from "./support/builders";
import { addLogo, drawPng, setLegalDetails } from "./support/sales-builders";
import { checkRecords } from "./support/spreadsheet-builders";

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

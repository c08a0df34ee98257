import { LIMITS } from "@iom/core/limits";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addFile, addImport, PDF_BYTES } from "./support/builders";

test("a file comes back with its bytes, name and detected type", async ({ api }) => {
  const name = `Proforma d'été "n°1" 形式发票.pdf`;
  const key = await addFile(api, { name });
  expect(await api.downloadFile({ key })).toEqual({
    name,
    contentType: "application/pdf",
    bytes: PDF_BYTES,
  });
});

test("a file is never served as a page", async ({ server, company, api }) => {
  const key = await addFile(api);
  const response = await fetch(`${server.url}/api/files/${key}`, { headers: company.headers });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-disposition": "attachment; filename*=UTF-8''file.pdf",
    "content-security-policy": "default-src 'none'; sandbox",
    "x-content-type-options": "nosniff",
  });
});

test.for(["<html><p>Hello</p></html>", "<svg xmlns='http://www.w3.org/2000/svg'/>"])(
  "markup named .pdf is refused: %s",
  async (markup, { api }) => {
    const upload = addFile(api, { bytes: new TextEncoder().encode(markup) });
    await expect(upload).rejects.toMatchObject({ code: "unsupported_file_type" });
  },
);

test("a file over the size limit is refused", async ({ api }) => {
  const upload = addFile(api, { bytes: new Uint8Array(LIMITS.fileBytes + 1) });
  await expect(upload).rejects.toMatchObject({ code: "payload_too_large" });
});

test("a key cannot be given other content", async ({ api }) => {
  const key = await addFile(api);
  const replacement = addFile(api, { key, bytes: new TextEncoder().encode("%PDF-1.7 other") });
  await expect(replacement).rejects.toMatchObject({ code: "already_exists" });
});

test("a proforma cannot be downloaded without purchasePrices", async ({ server, company, api }) => {
  const key = await addFile(api);
  const member = await server.addMember(company, ["costs", "cash", "sell", "stock"]);
  await expect(member.api.downloadFile({ key })).rejects.toMatchObject({ code: "forbidden" });
});

test("a proforma cannot be uploaded without purchasePrices", async ({ server, company }) => {
  const member = await server.addMember(company, []);
  await expect(addFile(member.api)).rejects.toMatchObject({ code: "forbidden" });
});

test("an import cannot cite a file of another kind as its proforma", async ({ api }) => {
  const proformaFileKey = await addFile(api, { kind: "shipping_document" });
  await expect(addImport(api, { proformaFileKey })).rejects.toMatchObject({
    code: "invalid_reference",
  });
});

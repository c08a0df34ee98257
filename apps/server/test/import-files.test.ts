import { expect } from "vitest";
import { test } from "./support/api-test";
import { addFile, addImport } from "./support/builders";

async function attachFile(api, importId, kind) {
  const link = { importId, fileKey: await addFile(api, { kind }) };
  await api.attachImportFile(link);
  return link;
}

test("a document with prices is not listed to a member who may not see them", async ({
  server,
  company,
  api,
}) => {
  const importId = await addImport(api);
  await attachFile(api, importId, "proforma");
  await attachFile(api, importId, "shipping_document");
  const member = await server.addMember(company, []);
  expect(await member.api.listImportFiles({ importId })).toMatchObject([
    { kind: "shipping_document" },
  ]);
});

test("a member cannot remove a document that they may not read", async ({
  server,
  company,
  api,
}) => {
  const link = await attachFile(api, await addImport(api), "proforma");
  const member = await server.addMember(company, []);
  await expect(member.api.detachImportFile(link)).rejects.toMatchObject({ code: "forbidden" });
});

test("a removed file is no longer listed", async ({ api }) => {
  const importId = await addImport(api);
  await api.detachImportFile(await attachFile(api, importId, "proforma"));
  expect(await api.listImportFiles({ importId })).toEqual([]);
});

test("a file of another kind is refused", async ({ api }) => {
  await expect(attachFile(api, await addImport(api), "proof")).rejects.toMatchObject({
    code: "invalid_reference",
  });
});

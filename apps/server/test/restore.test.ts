import { execFileSync } from "node:child_process";
import { expect } from "vitest";
import { connectSignedIn } from "../../../dev/api-session";
import { test } from "./support/api-test";
import { addFile, addInvoice, addStockedProduct, PDF_BYTES } from "./support/builders";
import { createEmptyDatabase, startExtraServer } from "./support/extra-server";

/** With the commands of docs/deployment.md. Returns the URL of the copy. */
async function dumpAndRestore(sourceUrl: string, extraOptions: string[] = []) {
  const targetUrl = await createEmptyDatabase();
  const dump = execFileSync("pg_dump", ["--format=custom", sourceUrl], { maxBuffer: Infinity });
  const options = ["--no-owner", "--single-transaction", `--dbname=${targetUrl}`];
  execFileSync("pg_restore", [...options, ...extraOptions], { input: dump });
  return targetUrl;
}

test("a restored company has its figures and files, and keeps numbering", async ({
  server,
  company,
}) => {
  const key = await addFile(company.api);
  const lines = [
    { productId: await addStockedProduct(company.api, 10), qty: 3, unitPrice: "2.50" },
  ];
  const id = await addInvoice(company.api, lines);

  const { url } = await startExtraServer(server, await dumpAndRestore(server.settings.databaseUrl));
  const api = await connectSignedIn(url, server.inbox, company.email);
  expect(await api.getSalesDoc({ id })).toEqual(await company.api.getSalesDoc({ id }));
  expect((await api.downloadFile({ key })).bytes).toEqual(PDF_BYTES);
  expect(await api.getSalesDoc({ id: await addInvoice(api, lines) })).toMatchObject({
    number: "INV-0002",
  });
});

test("a restore that lost the request role's privileges is refused at start", async ({
  server,
}) => {
  const databaseUrl = await dumpAndRestore(server.settings.databaseUrl, ["--no-privileges"]);
  await expect(startExtraServer(server, databaseUrl)).rejects.toThrow(
    "Cannot run requests as the role iom_app",
  );
});

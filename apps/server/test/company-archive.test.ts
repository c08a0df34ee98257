import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { get } from "node:http";
import { LIMITS } from "@iom/core/limits";
import { unzipSync } from "fflate";
import { afterEach, expect, vi } from "vitest";
import { test } from "./support/api-test";
import { connectBank } from "./support/bank-builders";
import { addFile, addProduct, addStockedProduct, addSupplier, PDF_BYTES } from "./support/builders";
import { countOpenTransactions } from "./support/open-transactions";
import { addLinkedStore } from "./support/order-builders";
import { readCsv } from "./support/read-exports";

afterEach(() => vi.restoreAllMocks());

async function readArchive(api) {
  const files = unzipSync((await api.exportCompany({})).bytes);
  return {
    files,
    text: Buffer.concat(Object.values(files)).toString(),
    readTable: (name: string) => readCsv({ bytes: files[`tables/${name}.csv`] }),
  };
}

/** Files that storage reads as 8 MB each, which is more than the sockets can buffer of them all. */
async function addLargeFiles(server, api, fileCount: number) {
  for (let index = 0; index < fileCount; index++) await addFile(api);
  return vi.spyOn(server.ports.files, "read").mockResolvedValue(randomBytes(8_000_000));
}

/** Resolves with the response, and never reads its body. */
function startDownload(server, { headers }, signal: AbortSignal) {
  const request = get(`${server.url}/api/exports/company`, { headers, signal });
  // Aborting emits an error.
  return once(
    request.on("error", () => {}),
    "response",
  );
}

test("the archive has exact decimals, the audit log and a guide", async ({ api }) => {
  await addProduct(api, { name: "=Mug", basePrice: "1234567890.123456" });

  const { files, readTable } = await readArchive(api);

  expect(readTable("products")).toMatchObject([
    { name: "'=Mug", base_price: "1234567890.123456", unit_cost: "" },
  ]);
  expect(readTable("audit_entries").at(-1).after).toContain("1234567890.123456");
  expect(files).toHaveProperty(["README.txt"]);
});

test("every company table is in the archive, but for the idempotency keys", async ({
  server,
  api,
}) => {
  const tables = await server.query("select tablename from pg_tables where schemaname = 'public'");

  const { files } = await readArchive(api);

  const missingTables = tables.filter(({ tablename }) => !(`tables/${tablename}.csv` in files));
  expect(missingTables).toEqual([{ tablename: "idempotency_keys" }]);
});

test("a new table joins by itself, without its secret columns", async ({
  server,
  company,
  api,
}) => {
  await server.query(`
    create table pallets (like internal.company_record including all, weight numeric, api_token text);
    call internal.scope_table('pallets');
    insert into pallets (company_id, weight, api_token)
    select '${company.id}', -1.50, 'pallet-secret' from generate_series(1, 1200)
  `);

  const { readTable, text } = await readArchive(api);

  expect(readTable("pallets").map(({ weight }) => weight)).toEqual(Array(1200).fill("-1.50"));
  expect(text).not.toContain("pallet-secret");
});

test("link tokens and bank credentials are left out", async ({ server, company, api }) => {
  const { token } = await addLinkedStore(api);
  await connectBank(server, api);
  const [{ credentials }] = await server.query(
    "select encode(encrypted_credentials, 'hex') as credentials from bank_connections where company_id = $1",
    [company.id],
  );

  const { text, readTable } = await readArchive(api);

  expect(readTable("links")).toHaveLength(1);
  expect(text).not.toContain(token);
  expect(text).not.toContain(credentials);
});

test("neither rows nor sequence numbers tell of another company", async ({ server, api }) => {
  const other = await server.createCompany();
  await addStockedProduct(api, 1);
  await addStockedProduct(other.api, 2, "1", { name: "Their teapot" });
  await addStockedProduct(api, 3);

  const { text, readTable } = await readArchive(api);

  expect(text).not.toContain("Their teapot");
  expect(readTable("stock_moves")).toMatchObject([
    { seq: "1", qty: "1" },
    { seq: "2", qty: "3" },
  ]);
});

test("a file keeps its bytes, under a safe name", async ({ api }) => {
  const key = await addFile(api, { name: "../..\\C:été*.exe" });

  const { files } = await readArchive(api);

  expect(files[`files/proforma/${key}__C_été_.pdf`]).toEqual(PDF_BYTES);
});

test("a change made during the export is not in it", async ({ server, api }) => {
  const blocker = await server.pool.connect();
  await blocker.query("begin; lock table bank_lines");
  const archive = readArchive(api);
  await vi.waitUntil(async () => {
    const waiters = await server.query(
      "select from pg_locks where relation = 'bank_lines'::regclass and not granted",
    );
    return waiters.length > 0;
  }, 10_000);

  await addSupplier(api);
  await blocker.query("commit");
  blocker.release();

  expect((await archive).readTable("suppliers")).toEqual([]);
});

test("a failure midway fails the download, and is logged", async ({ server, api }) => {
  await addFile(api);
  vi.spyOn(server.ports.files, "read").mockRejectedValue(new Error("storage is down"));

  await expect(api.exportCompany({})).rejects.toMatchObject({ code: "unreachable" });

  expect(server.errorLogs).toContainEqual(expect.objectContaining({ msg: "download failed" }));
});

test("an export waits for a slow client, and stops when it leaves", async ({
  server,
  company,
  api,
}) => {
  const readFile = await addLargeFiles(server, api, 12);
  const controller = new AbortController();
  await startDownload(server, company, controller.signal);
  await vi.waitUntil(() => readFile.mock.calls.length > 0, 10_000);

  controller.abort();

  await expect.poll(() => countOpenTransactions(server), { timeout: 10_000 }).toBe(0);
  expect(readFile.mock.calls.length).toBeLessThan(6);
});

test("one company's stalled exports hold few connections, and block no other company", async ({
  server,
  company,
  api,
}) => {
  await addLargeFiles(server, api, 12);
  const other = await server.createCompany();
  const controller = new AbortController();
  const downloads = Promise.allSettled(
    Array.from({ length: 10 }, () => startDownload(server, company, controller.signal)),
  );

  await expect
    .poll(() => countOpenTransactions(server), { timeout: 10_000 })
    .toBe(LIMITS.exportsPerCompany);
  await expect(other.api.exportProducts({})).resolves.toBeDefined();

  controller.abort();
  await downloads;
  await expect(api.exportProducts({})).resolves.toBeDefined();
});

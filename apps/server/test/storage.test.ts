import { randomBytes } from "node:crypto";
import { expect, onTestFinished, vi } from "vitest";
import { openStorage } from "../src/files/open-storage";
import { test } from "./support/api-test";
import { addFile, PDF_BYTES } from "./support/builders";
import { countOpenTransactions } from "./support/open-transactions";
import { replacePort } from "./support/ports";
import { startS3Stub } from "./support/s3-stub";

async function openS3() {
  const s3 = await startS3Stub();
  onTestFinished(s3.stop);
  return { s3, storage: await openStorage(s3.settings) };
}

test("S3 returns the bytes that were written", async () => {
  const { storage } = await openS3();
  const bytes = randomBytes(10_000);
  await storage.write("company/file", bytes);
  expect(await storage.read("company/file")).toEqual(bytes);
});

test("a missing object is an error, not the bytes of the error page", async () => {
  const { storage } = await openS3();
  await expect(storage.read("company/absent")).rejects.toThrow("status 404 NoSuchKey");
});

test("a write is retried after a server error", async () => {
  const { s3, storage } = await openS3();
  s3.respond = vi.fn(s3.respond).mockReturnValueOnce({ status: 503 });
  await storage.write("company/file", PDF_BYTES);
  expect(await storage.read("company/file")).toEqual(Buffer.from(PDF_BYTES));
});

test.for([{ secretAccessKey: "wrong" }, { region: "nl-ams" }])(
  "the start fails with %o",
  async (fields) => {
    const { s3 } = await openS3();
    await expect(openStorage({ ...s3.settings, ...fields })).rejects.toThrow(
      "Cannot use the file storage (S3 answered PUT with status 403 SignatureDoesNotMatch)",
    );
  },
);

test("the start fails when S3 is unreachable", async () => {
  const s3 = await startS3Stub();
  s3.stop();
  await expect(openStorage(s3.settings)).rejects.toThrow(/ECONNREFUSED.+Check the S3_\* settings/);
});

test("the start fails when the directory cannot be created", async () => {
  await expect(openStorage({ directory: `${import.meta.filename}/files` })).rejects.toThrow(
    /ENOTDIR.+Check FILES_DIRECTORY/,
  );
});

test("uploads and downloads that wait for S3 hold no transaction", async ({ server, api }) => {
  const { s3, storage } = await openS3();
  replacePort(server, "files", storage);
  const key = await addFile(api);

  s3.requests = [];
  const resume = s3.pause();
  const upload = addFile(api);
  const downloads = Array.from({ length: 14 }, () => api.downloadFile({ key }));
  await vi.waitUntil(() => s3.requests.length === 15, 20_000);
  expect(await countOpenTransactions(server)).toBe(0);

  resume();
  downloads.push(api.downloadFile({ key: await upload }));
  for (const { bytes } of await Promise.all(downloads)) expect(bytes).toEqual(PDF_BYTES);
});

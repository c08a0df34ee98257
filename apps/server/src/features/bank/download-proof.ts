import { randomUUID } from "node:crypto";
import { LIMITS } from "@iom/core/limits";
import { fileTypeFromBuffer } from "file-type";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { runAsJob } from "../../jobs/company-scope";
import { enqueueJobs, type Job } from "../../jobs/job";
import { truncateText } from "../../truncate-text";
import { lockCosts } from "../costs/cost-lock";
import { uploadFile } from "../files/stored-files";
import { attachBankProof } from "./attach-proof";
import { describeFailure } from "./credentials";
import { openConnection } from "./open-connection";

const MAX_NAME_STEM_LENGTH = 60;

interface PendingProof {
  date: string;
  reference: string;
  proofProvider: string | null;
  proofUrl: string | null;
}

function findPendingProof(ctx: Context, lineId: string): Promise<PendingProof | undefined> {
  return ctx.db
    .selectFrom("bankLines")
    .select(["date", "reference", "proofProvider", "proofUrl"])
    .where((eb) => eb.and({ id: lineId, proofDownloadStatus: "pending" }))
    .executeTakeFirst();
}

async function readWithinFileLimit(
  chunks: AsyncIterable<Uint8Array>,
): Promise<Uint8Array<ArrayBuffer>> {
  const received: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.fileBytes) {
      throw new RangeError(`proof exceeds LIMITS.fileBytes (${LIMITS.fileBytes})`);
    }
    received.push(chunk);
  }
  return Buffer.concat(received);
}

async function storeProof(
  ctx: Context,
  lineId: string,
  bytes: Uint8Array<ArrayBuffer>,
  { date, reference }: PendingProof,
): Promise<void> {
  const stem = `${date} ${reference}`.trim().replace(/[^\p{L}\p{N}]+/gu, "-");
  const fileType = await fileTypeFromBuffer(bytes);
  const name = `${truncateText(stem, MAX_NAME_STEM_LENGTH)}.${fileType?.ext}`;
  const { key } = await uploadFile(ctx, { key: randomUUID(), kind: "proof", name, bytes });

  await lockCosts(ctx);
  // A proof uploaded during the download wins.
  if (await findPendingProof(ctx, lineId)) await attachBankProof(ctx, { id: lineId, fileKey: key });
}

async function markFailed(ctx: Context, lineId: string): Promise<void> {
  await ctx.db
    .updateTable("bankLines")
    .set({ proofDownloadStatus: "failed" })
    .where((eb) => eb.and({ id: lineId, proofDownloadStatus: "pending" }))
    .execute();
}

export const downloadProofJob: Job<{ companyId: string; lineId: string }> = {
  name: "download-proof",
  // A failure shows on the line, which offers to try again.
  retryCount: 0,
  callsConnector: true,
  async run(services, { companyId, lineId }) {
    const { connection, proof } = await runAsJob(services, companyId, "bank_sync", async (ctx) => ({
      connection: await openConnection(ctx),
      proof: await findPendingProof(ctx, lineId),
    }));
    if (!proof?.proofUrl) return;

    try {
      if (!connection?.credentials || connection.provider.name !== proof.proofProvider) {
        throw new Error(`no usable connection to provider ${proof.proofProvider}`);
      }
      const signal = AbortSignal.timeout(LIMITS.proofDownloadSeconds * 1000);
      const access = { companyId, credentials: connection.credentials, signal };
      const bytes = await readWithinFileLimit(
        connection.provider.downloadProof(access, proof.proofUrl),
      );
      await runAsJob(services, companyId, "bank_sync", (ctx) =>
        storeProof(ctx, lineId, bytes, proof),
      );
    } catch (error) {
      const cause = describeFailure(error, connection?.credentials ?? {});
      services.logger.error({ cause, companyId, lineId }, "proof download failed");
      await runAsJob(services, companyId, "bank_sync", (ctx) => markFailed(ctx, lineId));
    }
  },
};

/** Copies, after the commit, the proofs that the connected bank names for these lines. */
export async function queueProofDownloads(ctx: Context, lineIds: readonly string[]): Promise<void> {
  const lines = await ctx.db
    .updateTable("bankLines")
    .set({ proofDownloadStatus: "pending" })
    .where("id", "=", anyOf(lineIds))
    .where("proofUrl", "is not", null)
    .where("proofFileKey", "is", null)
    .where("proofProvider", "in", ctx.db.selectFrom("bankConnections").select("provider"))
    .returning("id")
    .execute();
  const payloads = lines.map((line) => ({ companyId: ctx.company.id, lineId: line.id }));
  await enqueueJobs(ctx.db, downloadProofJob, payloads);
}

import { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import type { Download } from "@iom/core/contract/files";
import { encodeExtended } from "content-disposition";
import type { FastifyReply } from "fastify";
import { iterateInTimeSlices } from "../time-slices";
import type { StreamedFile } from "./handler";

/** An attachment in a sandbox cannot run as a page of our origin, whatever its bytes are. */
function setAttachmentHeaders(reply: FastifyReply, file: Download | StreamedFile): FastifyReply {
  return reply
    .type(file.contentType)
    .header("content-disposition", `attachment; filename*=${encodeExtended(file.name)}`)
    .header("content-security-policy", "default-src 'none'; sandbox");
}

export function sendDownload(reply: FastifyReply, download: Download): FastifyReply {
  if (download.isCacheable) reply.header("cache-control", "private, max-age=31536000, immutable");
  return setAttachmentHeaders(reply, download).send(download.bytes);
}

/** Resolves once `file.chunks` has ended, failed, or stopped because the client left. */
export async function sendStreamedFile(reply: FastifyReply, file: StreamedFile): Promise<void> {
  if (reply.raw.destroyed) return;
  const body = Readable.from(iterateInTimeSlices(file.chunks), { objectMode: false });
  reply.raw.once("close", () => body.destroy());
  body.once("error", (err) => {
    if (reply.raw.destroyed) return;
    reply.log.error({ err }, "download failed");
    // Over HTTP/1.0, which some proxies use, a normal close would mark the file as complete.
    reply.raw.socket?.resetAndDestroy();
  });

  setAttachmentHeaders(reply, file).send(body);
  await Promise.allSettled([finished(body)]);
}

import { Readable, type PassThrough } from "node:stream";
import { finished } from "node:stream/promises";
import type { CalendarDate } from "@iom/core/dates";
import { ZipFile } from "yazl";

export const ZIP_CONTENT_TYPE = "application/zip";

/** At three bytes a letter, this leaves room for an id within a file system's 255 bytes. */
const MAX_NAME_LENGTH = 60;

export interface ZipEntry {
  path: string;
  /** For content that is compressed already, such as a PDF or a photo. */
  isStored?: boolean;
  /** Called once the previous entry has been written. */
  readChunks(): AsyncIterable<Uint8Array | string> | Iterable<string>;
}

/** One path segment that is valid on every system, whatever `text` holds. */
export function toSafeName(text: string): string {
  const name = text.normalize().slice(0, MAX_NAME_LENGTH);
  return name.replace(/[^\p{L}\p{N}-]+/gu, "_");
}

/** Reads one entry at a time, no faster than the archive is consumed. Uses ZIP64 where needed. */
export async function* writeZip(
  entries: readonly ZipEntry[],
  date: CalendarDate,
): AsyncGenerator<Uint8Array> {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const mtime = new Date(`${date}T00:00`);
  const failArchive = (error: Error): unknown => output.destroy(error);
  let source: Readable | undefined;

  zip.on("error", failArchive);
  for (const entry of entries) {
    zip.addReadStreamLazy(entry.path, { mtime, compress: !entry.isStored }, (provideStream) => {
      if (output.destroyed) return;
      source = Readable.from(entry.readChunks(), { objectMode: false }).on("error", failArchive);
      provideStream(null, source);
    });
  }
  zip.end();

  try {
    yield* output;
  } finally {
    // An abandoned entry must have stopped querying before the caller's transaction ends.
    if (source) await Promise.allSettled([finished(source.destroy())]);
  }
}

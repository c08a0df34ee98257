import { Unzip, UnzipInflate } from "fflate";
import { assertSize } from "./source-limits";

/** Deflate expands at most 1032 times, so a chunk of this size inflates to under 17 MB. */
const CHUNK_BYTES = 16 * 1024;

export function isZipArchive(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 2)) === "PK";
}

/** Refuses a ZIP bomb. The sizes that an archive declares can be false, so bytes are counted. */
export function assertInflatedSize(bytes: Uint8Array): void {
  if (!isZipArchive(bytes)) return;

  let inflatedBytes = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    assertSize("workbookInflatedBytes", inflatedBytes);
  }
}

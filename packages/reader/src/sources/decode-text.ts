import { Buffer } from "buffer";
import { detect } from "chardet";
import iconv from "iconv-lite";

const ENCODING_SAMPLE_BYTES = 256 * 1024;

export function decodeText(bytes: Uint8Array): string {
  const encoding = detect(bytes.subarray(0, ENCODING_SAMPLE_BYTES)) ?? "utf-8";
  return iconv.decode(Buffer.from(bytes), encoding);
}

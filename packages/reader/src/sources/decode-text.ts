import { Buffer } from "buffer";
import { analyse } from "chardet";
import iconv from "iconv-lite";

const ENCODING_SAMPLE_BYTES = 256 * 1024;
const WELL_FORMED_CONFIDENCE = 80;

export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes.subarray(0, ENCODING_SAMPLE_BYTES));
  // On French with few accents, chardet ranks Latin-1 above well-formed UTF-8.
  const utf8 = matches.find(
    ({ name, confidence }) => name === "UTF-8" && confidence >= WELL_FORMED_CONFIDENCE,
  );
  return iconv.decode(Buffer.from(bytes), (utf8 ?? matches[0])?.name ?? "utf-8");
}

// Writes a .br beside each exported file, so that the server spends no time compressing.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";

const OUTPUT_DIRECTORY = "dist";
const COMPRESSIBLE_PATTERN = /\.(html|m?js|css|json|wasm|ttf|txt|ico)$/;

for (const name of readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: "utf8" })) {
  if (!COMPRESSIBLE_PATTERN.test(name)) continue;
  const path = join(OUTPUT_DIRECTORY, name);
  // The best quality takes minutes on the vendor files, which load on demand only.
  const quality = name.startsWith("vendor") ? 5 : constants.BROTLI_MAX_QUALITY;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path), { params }));
}

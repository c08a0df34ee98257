import { createRequire } from "node:module";
import { dirname, join } from "node:path";

const MANIFEST_PATH = createRequire(import.meta.url).resolve("@iom/server/package.json");

/** Resolved through the package, so that it holds from src/ and from dist/ alike. */
export function resolvePackagePath(relativePath: string): string {
  return join(dirname(MANIFEST_PATH), relativePath);
}

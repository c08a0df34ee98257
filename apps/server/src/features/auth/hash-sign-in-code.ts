import { pbkdf2 } from "node:crypto";
import { promisify } from "node:util";

const ITERATION_COUNT = 100_000;
const HASH_BYTE_COUNT = 32;

/** Slow and salted, because a fast hash of six digits is reversed by trying them all. */
export function hashSignInCode(code: string, salt: string): Promise<Buffer> {
  return promisify(pbkdf2)(code, salt, ITERATION_COUNT, HASH_BYTE_COUNT, "sha256");
}

import { createFieldError } from "@iom/core/errors";

/** Half of an emoji, left by a cut at a length limit. UTF-8 cannot encode it. */
const LONE_SURROGATES = /\p{Surrogate}/gu;

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !(value instanceof Uint8Array);
}

/** Deals, in place, with the two things that PostgreSQL's text and jsonb cannot hold. */
export function ensureStorableText(input: Record<string, unknown>, pathPrefix = ""): void {
  for (const [key, value] of Object.entries(input)) {
    if (isContainer(value)) ensureStorableText(value, `${pathPrefix}${key}.`);
    if (typeof value !== "string") continue;
    if (value.includes("\0")) throw createFieldError(pathPrefix + key, "invalid_character");
    input[key] = value.replace(LONE_SURROGATES, "\ufffd");
  }
}

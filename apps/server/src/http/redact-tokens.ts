import type { FastifyBaseLogger } from "fastify";

/** Shorter than a token, so that most of one is hidden too when a link was cut in copying. */
const LINK_TOKEN_PATTERN = /(?<=\/)[0-9a-f]{16,}/gi;

/** A link's token is its only credential, and it travels in the URL of each request. */
export function redactLinkTokens(logger: FastifyBaseLogger): FastifyBaseLogger {
  const censor = (url: unknown): string => String(url).replace(LINK_TOKEN_PATTERN, "[token]");
  return logger.child({}, { redact: { paths: ["req.url"], censor } });
}

import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { redactText } from "./redact-text";
import { serializeError } from "./serialize-error";

function serializeRequest({ method, url, ip }: FastifyRequest): object {
  return { method, url: redactText(url), remoteAddress: ip };
}

/** Errors must be logged under the key `err`, which is the one that is redacted. */
export function createRedactingLogger(logger: FastifyBaseLogger): FastifyBaseLogger {
  return logger.child({}, { serializers: { req: serializeRequest, err: serializeError } });
}

import { isLinkAccess, isWrite, type Endpoint } from "@iom/core/contract/endpoint";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import type { RouteShorthandOptions } from "fastify";
import type { LinkContext, Services } from "../context";
import { authenticateRequest } from "../features/auth/sessions";
import { consumeLinkQuota } from "../rate-limits";
import type { AnyHandler } from "./endpoint-runner";

function countArrayItems(value: unknown, depth: number): number {
  if (typeof value !== "object" || value === null || Buffer.isBuffer(value)) return 0;
  if (depth > LIMITS.jsonDepth) throw new AppError("payload_too_large");
  let itemCount = Array.isArray(value) ? value.length : 0;
  for (const child of Object.values(value)) itemCount += countArrayItems(child, depth + 1);
  return itemCount;
}

/** Hashing a body recurses, and zod validates each item of an array before it checks the length. */
export function assertBodyShape(body: unknown): void {
  if (countArrayItems(body, 1) > LIMITS.jsonItemCount) throw new AppError("payload_too_large");
}

/** A body that may exceed `LIMITS.jsonBodyBytes` is read only once its sender is authenticated. */
export function buildBodyOptions(
  endpoint: Endpoint,
  services: Services,
): Pick<RouteShorthandOptions, "bodyLimit" | "onRequest"> {
  const bodyLimit = "bytes" in endpoint.input.shape ? LIMITS.fileBytes : endpoint.bodyLimitBytes;
  if (bodyLimit === undefined) return {};
  return {
    bodyLimit,
    async onRequest(request, reply) {
      await authenticateRequest({ services, request, reply });
    },
  };
}

/** Counts inside the write's transaction, so neither a repeat nor a refusal uses the quota. */
export function limitLinkWrites(endpoint: Endpoint, handler: AnyHandler): AnyHandler {
  if (!isLinkAccess(endpoint.access) || !isWrite(endpoint)) return handler;
  return async (ctx, input) => {
    await consumeLinkQuota(ctx as LinkContext);
    return handler(ctx, input);
  };
}

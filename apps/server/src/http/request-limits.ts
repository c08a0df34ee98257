import { isLinkAccess, isWrite, type Endpoint } from "@iom/core/contract/endpoint";
import { LIMITS } from "@iom/core/limits";
import type { RouteShorthandOptions } from "fastify";
import type { LinkContext, Services } from "../context";
import { authenticateRequest } from "../features/auth/sessions";
import { consumeLinkQuota } from "../rate-limits";
import type { AnyHandler } from "./endpoint-runner";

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

import fastifyStatic from "@fastify/static";
import { AppError } from "@iom/core/errors";
import type { FastifyPluginAsync } from "fastify";

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}\./;

/** Serves the exported web app from `root`, and its one page for every screen's URL. */
export function serveWebApp(root: string): FastifyPluginAsync {
  return async (server) => {
    await server.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });

    server.addHook("onSend", async (request, reply) => {
      const isImmutable = reply.statusCode === 200 && CONTENT_HASH_PATTERN.test(request.url);
      reply.header("cache-control", isImmutable ? "max-age=31536000, immutable" : "no-cache");
    });

    server.setNotFoundHandler(async (request, reply) => {
      if (!request.headers.accept?.includes("text/html")) throw new AppError("not_found");
      return reply.sendFile("index.html");
    });
  };
}

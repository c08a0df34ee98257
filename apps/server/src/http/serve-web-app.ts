import { existsSync } from "node:fs";
import { join } from "node:path";
import fastifyStatic from "@fastify/static";
import { AppError } from "@iom/core/errors";
import { parseLinkUrl } from "@iom/core/links";
import type { FastifyPluginAsync, FastifyReply, FastifyRequest } from "fastify";
import { StartupError } from "../run-process";
import { buildPreloadHeader } from "./preload-links";

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}\./;

async function sendPage(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const [path = ""] = request.url.split("?");
  const link = parseLinkUrl(path);
  return reply
    .header("link", buildPreloadHeader(link))
    .sendFile(link ? "portal.html" : "index.html");
}

/** Serves the exported web app from `root`: one page for every link's URL, one for every screen's. */
export function serveWebApp(root: string): FastifyPluginAsync {
  return async (server) => {
    if (!existsSync(join(root, "index.html"))) {
      throw new StartupError(`The web app is missing from ${root}. Run npm run build.`);
    }
    await server.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });

    server.addHook("onSend", async (request, reply) => {
      const isImmutable = reply.statusCode === 200 && CONTENT_HASH_PATTERN.test(request.url);
      reply.header("cache-control", isImmutable ? "max-age=31536000, immutable" : "no-cache");
    });

    server.get("/", sendPage);
    server.setNotFoundHandler(async (request, reply) => {
      if (!request.headers.accept?.includes("text/html")) throw new AppError("not_found");
      return sendPage(request, reply);
    });
  };
}

import { constants } from "node:zlib";
import compress, { type FastifyCompressOptions } from "@fastify/compress";
import { ENDPOINT_NAMES, endpoints } from "@iom/core/contract/api";
import type { Endpoint } from "@iom/core/contract/endpoint";
import { Download } from "@iom/core/contract/files";
import { AppError } from "@iom/core/errors";
import type { FastifyPluginAsync } from "fastify";
import type { Services } from "../context";
import { routes } from "../features/routes";
import { sendDownload } from "./downloads";
import { createEndpointRunner, type AnyHandler } from "./endpoint-runner";
import { LinkReadLimit } from "./link-read-limit";
import { buildOpenApiDocument } from "./openapi";
import { assertBodyShape, buildBodyOptions, limitLinkWrites } from "./request-limits";

/** The default levels take several times longer, to save a few percent of a JSON response. */
const COMPRESSION: FastifyCompressOptions = {
  globalDecompression: false,
  syncThreshold: 512 * 1024,
  zlibOptions: { level: constants.Z_BEST_SPEED },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
};

export function serveApi(services: Services): FastifyPluginAsync {
  return async (server) => {
    await server.register(compress, COMPRESSION);
    server.addContentTypeParser(
      "application/octet-stream",
      { parseAs: "buffer" },
      (_, body, done) => done(null, body),
    );
    server.addHook("onRequest", async (_, reply) => {
      reply.header("cache-control", "no-store");
    });
    server.addHook("preValidation", async (request) => assertBodyShape(request.body));

    const linkReadLimit = new LinkReadLimit(services.ports.clock);
    for (const name of ENDPOINT_NAMES) {
      const endpoint: Endpoint = endpoints[name];
      const handler = limitLinkWrites(endpoint, routes[name] as AnyHandler);
      const runEndpoint = createEndpointRunner(endpoint, handler);
      server.route({
        method: endpoint.method,
        url: endpoint.path,
        ...buildBodyOptions(endpoint, services),
        async handler(request, reply) {
          linkReadLimit.countRequest(endpoint, request);
          const output = await runEndpoint({ services, request, reply });
          if (endpoint.isStreamed) return reply;
          return endpoint.output === Download ? sendDownload(reply, output as Download) : output;
        },
      });
    }

    const openApiDocument = buildOpenApiDocument();
    server.get("/api/openapi.json", async () => openApiDocument);
    server.all("/api/*", async () => {
      throw new AppError("not_found");
    });
  };
}

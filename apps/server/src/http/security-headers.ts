import type { FastifyHelmetOptions } from "@fastify/helmet";
import type { ServerSettings } from "../settings";

export function buildSecurityHeaders({ mapTiles }: ServerSettings): FastifyHelmetOptions {
  const tileOrigins = mapTiles ? [new URL(mapTiles.url).origin] : [];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:", ...tileOrigins],
        fontSrc: ["'self'", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        workerSrc: ["'self'", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}

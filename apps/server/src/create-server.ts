import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import { LIMITS } from "@iom/core/limits";
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyPluginAsync,
} from "fastify";
import type { Services } from "./context";
import { connectPool, createDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { handleError } from "./http/handle-error";
import { redactLinkTokens } from "./http/redact-tokens";
import { buildSecurityHeaders } from "./http/security-headers";
import { serveApi } from "./http/serve-api";
import { serveAppLinks } from "./http/serve-app-links";
import { startJobRunner } from "./jobs/job-runner";
import type { Ports } from "./ports";
import { StartupError } from "./run-process";
import type { ServerSettings } from "./settings";

export interface ServerOptions {
  settings: ServerSettings;
  ports: Ports;
  logger: FastifyBaseLogger;
  /** Answers every path outside /api. */
  webApp?: FastifyPluginAsync;
}

/** Migrates the database and starts the job runner. Closing the server stops everything. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { settings, ports, logger, webApp } = options;
  if (ports.bank && !settings.credentialsKey) {
    throw new StartupError("CREDENTIALS_KEY is required with a bank connector.");
  }
  const pool = await connectPool(settings.databaseUrl, logger);
  await migrateDatabase(pool, logger);

  const services: Services = { database: createDatabase(pool), ports, settings, logger };
  const jobRunner = await startJobRunner(pool, services);

  const server = fastify({
    loggerInstance: redactLinkTokens(logger),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: settings.trustedProxies ?? false,
  });
  server.setErrorHandler(handleError);
  server.addHook("onClose", async () => {
    await jobRunner.stop();
    await pool.end();
  });
  await server.register(helmet, buildSecurityHeaders(settings));
  await server.register(cookie);
  await server.register(serveApi(services));
  await server.register(serveAppLinks(settings));
  if (webApp) await server.register(webApp);
  return server;
}

import cookie from "@fastify/cookie";
import helmet from "@fastify/helmet";
import { LIMITS } from "@iom/core/limits";
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyPluginAsync,
} from "fastify";
import type pg from "pg";
import type { Services } from "./context";
import { connectPool, createDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { jobs as featureJobs } from "./features/jobs";
import { assertRequestRoleUsable } from "./db/request-role";
import { drainConnectionsOnClose } from "./http/drain-connections";
import { handleError } from "./http/handle-error";
import { buildSecurityHeaders } from "./http/security-headers";
import { serveApi } from "./http/serve-api";
import { serveAppLinks } from "./http/serve-app-links";
import { serveHealth } from "./http/serve-health";
import type { Job } from "./jobs/job";
import { startJobRunner } from "./jobs/job-runner";
import { createRedactingLogger } from "./logging/redacting-logger";
import type { Ports } from "./ports";
import { StartupError } from "./run-process";
import type { ServerSettings } from "./settings";

export interface ServerOptions {
  settings: ServerSettings;
  ports: Ports;
  logger: FastifyBaseLogger;
  /** Answers every path outside /api. */
  webApp?: FastifyPluginAsync;
  /** By default every feature's jobs, on their schedules. */
  jobs?: readonly Job[];
}

async function buildServer(pool: pg.Pool, options: ServerOptions): Promise<FastifyInstance> {
  const { settings, ports, logger, webApp, jobs = featureJobs } = options;
  await migrateDatabase(pool, logger);
  const services: Services = { database: createDatabase(pool), ports, settings, logger };
  await assertRequestRoleUsable(services.database);

  const server = fastify({
    loggerInstance: logger,
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: LIMITS.requestSeconds * 1000,
    frameworkErrors: handleError,
    trustProxy: settings.trustedProxies ?? false,
  });
  server.setErrorHandler(handleError);
  drainConnectionsOnClose(server);
  await server.register(helmet, buildSecurityHeaders(settings));
  await server.register(cookie);
  await server.register(serveHealth(services));
  await server.register(serveApi(services));
  await server.register(serveAppLinks(settings));
  if (webApp) await server.register(webApp);

  const stopJobRunner = await startJobRunner(pool, services, jobs);
  server.addHook("onClose", async () => {
    await stopJobRunner();
    await pool.end();
  });
  return server;
}

/** Migrates the database and starts the job runner. Closing the server stops everything. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { settings, ports } = options;
  if (ports.bank && !settings.credentialsKey) {
    throw new StartupError("CREDENTIALS_KEY is required with a bank connector.");
  }
  const logger = createRedactingLogger(options.logger);
  const pool = await connectPool(settings.databaseUrl, logger, settings.databasePoolSize);
  try {
    return await buildServer(pool, { ...options, logger });
  } catch (error) {
    await pool.end();
    throw error;
  }
}

import type { FastifyInstance } from "fastify";

const IDLE_CHECK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 30_000;

/**
 * Lets requests in flight finish when the server closes. Node would then keep their connections
 * alive, and wait without limit for a client that has stopped sending.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  const httpServer = server.server;
  server.addHook("preClose", async () => {
    if (!httpServer.listening) return;
    const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadline = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    httpServer.once("close", () => {
      clearInterval(idleCheck);
      clearTimeout(deadline);
    });
  });
}

import { HEALTH_PATH, HEALTH_RESPONSE } from "@iom/core/contract/health";
import type { FastifyPluginAsync } from "fastify";
import type { Services } from "../context";
import { listAppliedMigrations } from "../db/migrate";

type Problem = "database_unreachable" | "database_newer";

export function serveHealth({ database, logger }: Services): FastifyPluginAsync {
  return async (server) => {
    const migrationCount = (await listAppliedMigrations(database)).length;

    async function findProblem(): Promise<Problem | null> {
      try {
        const migrations = await listAppliedMigrations(database);
        return migrations.length > migrationCount ? "database_newer" : null;
      } catch (err) {
        logger.error({ err }, "health check failed");
        return "database_unreachable";
      }
    }

    server.get(HEALTH_PATH, { logLevel: "silent" }, async (_, reply) => {
      const problem = await findProblem();
      reply.status(problem ? 503 : 200).header("cache-control", "no-store");
      return problem ? { status: problem } : HEALTH_RESPONSE;
    });
  };
}

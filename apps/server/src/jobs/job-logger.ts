import type { FastifyBaseLogger } from "fastify";
import { Logger } from "graphile-worker";

/** The runner reports every completed job at info level, which is debug detail for us. */
export function toJobLogger(logger: FastifyBaseLogger): Logger {
  return new Logger(() => (level: string, message) => {
    if (level === "error" || level === "warning") logger.warn(message);
    else logger.debug(message);
  });
}

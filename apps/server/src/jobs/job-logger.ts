import type { FastifyBaseLogger } from "fastify";
import { Logger, type Job } from "graphile-worker";
import { redactText } from "../logging/redact-text";

/** The runner reports every completed job at info level, which is debug detail for us. */
export function toJobLogger(logger: FastifyBaseLogger): Logger {
  return new Logger(() => (level: string, message, meta) => {
    if (meta?.failure) {
      // The runner's own message quotes the error unredacted.
      const { task_identifier: job, attempts } = meta.job as Job;
      logger.warn({ err: meta.error, job, attempts }, "job failed and will be retried");
    } else if (level === "error" || level === "warning") {
      logger.warn(redactText(message));
    } else {
      logger.debug(message);
    }
  });
}

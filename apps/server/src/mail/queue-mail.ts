import { LIMITS } from "@iom/core/limits";
import type { Context } from "../context";
import { enqueueJob, type Job } from "../jobs/job";
import type { Mail } from "../ports";

export const sendMailJob: Job<Mail> = {
  name: "send-mail",
  retryCount: LIMITS.mailRetryCount,
  run: ({ ports }, mail) => ports.mail.send(mail),
};

/** Sends `mail` once the transaction has committed, and not at all if it rolls back. */
export function queueMail(ctx: Context, mail: Mail): Promise<void> {
  return enqueueJob(ctx.db, sendMailJob, mail);
}

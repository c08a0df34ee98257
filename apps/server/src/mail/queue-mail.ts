import { LIMITS } from "@iom/core/limits";
import type { Context } from "../context";
import { enqueueJob, enqueueJobs, type Job } from "../jobs/job";
import type { Mail } from "../ports";

/** A job's payload is JSON, so a mail with attachments needs a job that renders them. */
export type QueuedMail = Omit<Mail, "attachments">;

export const sendMailJob: Job<QueuedMail> = {
  name: "send-mail",
  retryCount: LIMITS.mailRetryCount,
  run: ({ ports }, mail) => ports.mail.send(mail),
};

/** Sends `mail` once the transaction has committed, and not at all if it rolls back. */
export function queueMail(ctx: Context, mail: QueuedMail): Promise<void> {
  return enqueueJob(ctx.db, sendMailJob, mail);
}

export function queueMails(ctx: Context, mails: readonly QueuedMail[]): Promise<void> {
  return enqueueJobs(ctx.db, sendMailJob, mails);
}

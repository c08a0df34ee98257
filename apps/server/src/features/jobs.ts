import type { Job } from "../jobs/job";
import { sendMailJob } from "../mail/queue-mail";
import { purgeExpiredJob } from "./auth/purge-expired";
import { sendSignInCodeJob } from "./auth/request-sign-in-code";
import { sendReminderJob } from "./payments/send-reminder";
import { sendSalesDocJob } from "./sales/send-sales-doc";

export const jobs: readonly Job[] = [
  purgeExpiredJob,
  sendMailJob,
  sendReminderJob,
  sendSalesDocJob,
  sendSignInCodeJob,
];

import type { Job } from "../jobs/job";
import { sendMailJob } from "../mail/queue-mail";
import { purgeExpiredJob } from "./auth/purge-expired";
import { sendSignInCodeJob } from "./auth/request-sign-in-code";

export const jobs: readonly Job[] = [purgeExpiredJob, sendMailJob, sendSignInCodeJob];

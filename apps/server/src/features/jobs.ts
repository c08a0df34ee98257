import type { Job } from "../jobs/job";
import { purgeExpiredJob } from "./auth/purge-expired";
import { sendSignInCodeJob } from "./auth/request-sign-in-code";

export const jobs: readonly Job[] = [purgeExpiredJob, sendSignInCodeJob];

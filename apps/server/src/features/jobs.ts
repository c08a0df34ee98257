import type { Job } from "../jobs/job";
import { recoverJobsJob } from "../jobs/recover-jobs";
import { sendMailJob } from "../mail/queue-mail";
import { refreshPinsJob } from "./addresses/save-pins";
import { purgeExpiredJob } from "./auth/purge-expired";
import { sendSignInCodeJob } from "./auth/request-sign-in-code";
import { downloadProofJob } from "./bank/download-proof";
import { scheduleBankSyncsJob, syncBankJob } from "./bank/sync-bank";
import { revalueImportsJob } from "./costs/revalue-imports-job";
import { dailyChecksJob, scheduleDailyChecksJob } from "./daily-checks/daily-checks-job";
import { sendReminderJob } from "./payments/send-reminder";
import { purgePositionsJob } from "./rounds/purge-positions";
import { sendSalesDocJob } from "./sales/send-sales-doc";
import { trackVesselsJob } from "./tracking/track-vessels";

export const jobs: readonly Job[] = [
  dailyChecksJob,
  downloadProofJob,
  purgeExpiredJob,
  purgePositionsJob,
  recoverJobsJob,
  refreshPinsJob,
  revalueImportsJob,
  scheduleBankSyncsJob,
  scheduleDailyChecksJob,
  sendMailJob,
  sendReminderJob,
  sendSalesDocJob,
  sendSignInCodeJob,
  syncBankJob,
  trackVesselsJob,
];

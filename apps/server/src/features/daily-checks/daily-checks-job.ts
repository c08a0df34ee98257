import type { Context } from "../../context";
import { listCompanyIds, runAsJob } from "../../jobs/company-scope";
import { enqueueJob, type Job } from "../../jobs/job";
import { trackVessels } from "../tracking/track-vessels";
import { sendPortAlerts } from "./send-port-alerts";

interface DailyCheckResult {
  alertCount: number;
  trackingFailureCount: number;
}

/** Tracking comes first, so that alerts announce the latest ETA. A rerun repeats nothing. */
export async function runDailyChecks(ctx: Context): Promise<DailyCheckResult> {
  const trackingFailureCount = await trackVessels(ctx);
  return { trackingFailureCount, alertCount: await sendPortAlerts(ctx) };
}

export const dailyChecksJob: Job<{ companyId: string }> = {
  name: "daily-checks",
  retryCount: 3,
  callsConnector: true,
  async run(services, { companyId }) {
    await runAsJob(services, companyId, "daily_checks", runDailyChecks);
  },
};

/** Hourly, since each company's day starts at its own hour, and so that downtime is soon made up. */
export const scheduleDailyChecksJob: Job = {
  name: "schedule-daily-checks",
  retryCount: 3,
  schedule: "7 * * * *",
  async run(services) {
    for (const companyId of await listCompanyIds(services)) {
      await enqueueJob(services.database, dailyChecksJob, { companyId });
    }
  },
};

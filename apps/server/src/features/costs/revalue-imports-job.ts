import { runAsSystem } from "../../jobs/company-scope";
import type { Job } from "../../jobs/job";
import { lockCosts } from "./cost-lock";
import { revalueReceipts } from "./value-receipts";

/** Enqueued by a migration that must correct stock values, which SQL alone cannot compute. */
export const revalueImportsJob: Job<{ companyId: string; importIds: string[] }> = {
  name: "revalue-imports",
  retryCount: 10,
  run: (services, { companyId, importIds }) =>
    runAsSystem(services, companyId, async (ctx) => {
      await lockCosts(ctx);
      await revalueReceipts(ctx, { importIds });
    }),
};

import { DAY_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import type { Job } from "../../jobs/job";

export const purgeExpiredJob: Job = {
  name: "purge-expired",
  retryCount: 3,
  schedule: "30 2 * * *",
  async run({ database, ports }) {
    const now = ports.clock.now();
    const subtractDays = (dayCount: number): Date => new Date(now.getTime() - dayCount * DAY_MS);

    await database.deleteFrom("internal.sessions").where("expiresAt", "<", now).execute();
    await database
      .deleteFrom("internal.signInCodes")
      .where("createdAt", "<", subtractDays(1))
      .execute();
    await database.deleteFrom("invitationMails").where("createdAt", "<", subtractDays(1)).execute();
    await database.deleteFrom("rateCounters").where("createdAt", "<", subtractDays(1)).execute();
    await database
      .deleteFrom("idempotencyKeys")
      .where("createdAt", "<", subtractDays(LIMITS.idempotencyKeyDays))
      .execute();
  },
};

import { DAY_MS, HOUR_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { sql } from "kysely";
import type { Context, LinkContext } from "./context";

/**
 * Returns the uses of `subjectId` in its current window, this one included. The counter stays
 * locked until the transaction ends, so a request must count before it takes any other lock.
 */
async function countUse(ctx: Context, subjectId: string, windowMs: number): Promise<number> {
  const isExpired = sql`rate_counters.created_at <= ${new Date(ctx.now.getTime() - windowMs)}`;
  const { useCount } = await ctx.db
    .insertInto("rateCounters")
    .values({ id: subjectId })
    .onConflict((conflict) =>
      conflict.columns(["companyId", "id"]).doUpdateSet({
        useCount: sql`case when ${isExpired} then 1 else rate_counters.use_count + 1 end`,
        createdAt: sql`case when ${isExpired} then excluded.created_at else rate_counters.created_at end`,
      }),
    )
    .returning("useCount")
    .executeTakeFirstOrThrow();
  return useCount;
}

export async function consumeLinkQuota(ctx: LinkContext): Promise<void> {
  const writeCount = await countUse(ctx, ctx.link.id, HOUR_MS);
  if (writeCount > LIMITS.linkWritesPerHour) throw new AppError("rate_limited");
}

/** For an email that a member sends on demand. Notifications are not counted. */
export async function consumeMailQuota(ctx: Context): Promise<void> {
  const maximum = LIMITS.mailsPerCompanyPerDay;
  const mailCount = await countUse(ctx, ctx.company.id, DAY_MS);
  if (mailCount > maximum) throw new AppError("too_many_emails", { maximum });
}

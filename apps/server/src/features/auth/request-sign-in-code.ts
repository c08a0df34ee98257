import { randomInt } from "node:crypto";
import type { InputOf } from "@iom/core/contract/api";
import { SIGN_IN_CODE_LENGTH } from "@iom/core/contract/auth";
import { HOUR_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { getTranslator } from "@iom/core/locales/translator";
import { acquireLock } from "../../db/advisory-lock";
import type { Database } from "../../db/database";
import type { PublicContext } from "../../http/handler";
import { getIdempotencyKey } from "../../http/idempotency";
import { enqueueJob, type Job } from "../../jobs/job";
import { renderMail } from "../../mail/render-mail";
import { hashSignInCode } from "./hash-sign-in-code";

/** The job generates the code, so that it is never stored in clear, not even in the queue. */
export const sendSignInCodeJob: Job<{ id: string }> = {
  name: "send-sign-in-code",
  retryCount: LIMITS.mailRetryCount,
  async run({ database, ports }, { id }) {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
    const { email, language } = await database
      .updateTable("internal.signInCodes")
      .set({ codeHash: await hashSignInCode(code, id) })
      .where("id", "=", id)
      .returning(["email", "language"])
      .executeTakeFirstOrThrow();

    const t = getTranslator(language);
    const html = renderMail(t("common.appName"), [
      { kind: "paragraph", text: t("auth.mail.body") },
      { kind: "figure", text: code },
      { kind: "footnote", text: t("auth.mail.footnote", { minutes: LIMITS.signInCodeMinutes }) },
    ]);
    await ports.mail.send({ to: email, subject: t("auth.mail.subject", { code }), html });
  },
};

async function countRequestsSince(
  db: Database,
  column: "email" | "ip",
  value: string,
  since: Date,
): Promise<number> {
  // Concurrent requests take turns here, so each one counts all those before it.
  await acquireLock(db, `sign-in:${value}`);
  const { count } = await db
    .selectFrom("internal.signInCodes")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where(column, "=", value)
    .where("createdAt", ">", since)
    .executeTakeFirstOrThrow();
  return count;
}

/** Never reads `users`, so neither the answer nor its timing tells whether the address is known. */
export async function requestSignInCode(
  { services, request }: PublicContext,
  { email, language }: InputOf<"requestSignInCode">,
): Promise<void> {
  const { ip } = request;
  const createdAt = services.ports.clock.now();
  const since = new Date(createdAt.getTime() - HOUR_MS);

  await services.database.transaction().execute(async (db) => {
    const inserted = await db
      .insertInto("internal.signInCodes")
      .values({ email, language, ip, createdAt, idempotencyKey: getIdempotencyKey(request) })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!inserted) return;

    const isOverLimit =
      (await countRequestsSince(db, "email", email, since)) > LIMITS.signInCodesPerEmailPerHour ||
      (await countRequestsSince(db, "ip", ip, since)) > LIMITS.signInCodesPerIpPerHour;
    if (isOverLimit) throw new AppError("rate_limited");

    await enqueueJob(db, sendSignInCodeJob, inserted);
  });
}

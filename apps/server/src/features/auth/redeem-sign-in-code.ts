import { MINUTE_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import type { Services } from "../../context";
import { hashSignInCode } from "./hash-sign-in-code";

/** Accepts the latest code of `email`, once. Runs outside a transaction, so a failed try counts. */
export async function redeemSignInCode(
  { database, ports }: Services,
  email: string,
  code: string,
): Promise<void> {
  const now = ports.clock.now();
  const latestCodeId = database
    .selectFrom("internal.signInCodes")
    .select("id")
    .where("email", "=", email)
    .orderBy("createdAt", "desc")
    .limit(1);

  const { id } = await database
    .updateTable("internal.signInCodes")
    .set((eb) => ({ attemptCount: eb("attemptCount", "+", 1) }))
    .where("id", "=", latestCodeId)
    .where("attemptCount", "<", LIMITS.signInCodeAttempts)
    .where("createdAt", ">", new Date(now.getTime() - LIMITS.signInCodeMinutes * MINUTE_MS))
    .returning("id")
    .executeTakeFirstOrThrow(() => new AppError("invalid_code"));

  await database
    .updateTable("internal.signInCodes")
    .set({ usedAt: now })
    .where("id", "=", id)
    .where("usedAt", "is", null)
    .where("codeHash", "=", await hashSignInCode(code, id))
    .returning("id")
    .executeTakeFirstOrThrow(() => new AppError("invalid_code"));
}

import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import type { Context } from "../../context";
import { acquireLock } from "../../db/advisory-lock";
import { updateVersioned } from "../../db/records";
import { IS_ACTIVE_MEMBER } from "./user-status";

/** Serialises changes to the team, so that each counts the owners and emails of those before it. */
export function lockTeam(ctx: Context): Promise<void> {
  return acquireLock(ctx.db, `team:${ctx.company.id}`);
}

async function assertOwnerRemains(ctx: Context): Promise<void> {
  await ctx.db
    .selectFrom("users")
    .select("id")
    .where(IS_ACTIVE_MEMBER)
    .where("role", "=", "owner")
    .executeTakeFirstOrThrow(() => new AppError("last_owner"));
}

export async function updateMember(ctx: Context, input: InputOf<"updateMember">): Promise<Saved> {
  await lockTeam(ctx);
  await ctx.db
    .selectFrom("users")
    .select("id")
    .where("id", "=", input.id)
    .where("removedAt", "is", null)
    .executeTakeFirstOrThrow();
  const saved = await updateVersioned(ctx, "users", input);
  await assertOwnerRemains(ctx);
  return saved;
}

/** The row stays, because the audit log and acknowledgements cite it. */
export async function removeMember(ctx: Context, { id }: InputOf<"removeMember">): Promise<void> {
  await lockTeam(ctx);
  await ctx.db
    .updateTable("users")
    .set({ removedAt: ctx.now })
    .where("id", "=", id)
    .where(IS_ACTIVE_MEMBER)
    .returning("id")
    .executeTakeFirstOrThrow();
  await assertOwnerRemains(ctx);
}

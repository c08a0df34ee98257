import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError, createFieldError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import type { Updateable } from "kysely";
import type { Context } from "../../context";
import { insertRecord } from "../../db/records";
import type { DB } from "../../db/schema.generated";
import { queueInvitationMail, type Invitee } from "./invitation-mail";
import { lockTeam } from "./members";
import { IS_PENDING_INVITATION } from "./user-status";

/** Throws `invitation_invalid` if the invitation has been answered or cancelled. */
export function updateInvitation(
  ctx: Context,
  id: string,
  changes: Updateable<DB["users"]>,
): Promise<Invitee> {
  return ctx.db
    .updateTable("users")
    .set(changes)
    .where("id", "=", id)
    .where(IS_PENDING_INVITATION)
    .returning(["email", "language"])
    .executeTakeFirstOrThrow(() => new AppError("invitation_invalid"));
}

export async function resendInvitation(ctx: Context, { id }: Saved): Promise<void> {
  await lockTeam(ctx);
  const changes = { invitedAt: ctx.now, invitedBy: ctx.actor.label };
  await queueInvitationMail(ctx, await updateInvitation(ctx, id, changes));
}

/** Reads this company's users only, so the inviter learns nothing about other companies. */
export async function inviteMember(ctx: Context, input: InputOf<"inviteMember">): Promise<Saved> {
  await lockTeam(ctx);
  const team = await ctx.db
    .selectFrom("users")
    .select("email")
    .where("removedAt", "is", null)
    .execute();
  if (team.some((user) => user.email === input.email)) {
    throw createFieldError("email", "already_in_team");
  }
  if (team.length >= LIMITS.teamSize) throw new AppError("team_full", { maximum: LIMITS.teamSize });

  await queueInvitationMail(ctx, input);
  return insertRecord(ctx, "users", { ...input, invitedAt: ctx.now, invitedBy: ctx.actor.label });
}

export async function cancelInvitation(ctx: Context, { id }: Saved): Promise<void> {
  await updateInvitation(ctx, id, { removedAt: ctx.now });
}

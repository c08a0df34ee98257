import type { OutputOf } from "@iom/core/contract/api";
import type { Right } from "@iom/core/permissions";
import type { NotNull } from "kysely";
import type { Context } from "../../context";
import { getInvitationExpiry, IS_ACTIVE_MEMBER, IS_PENDING_INVITATION } from "./user-status";

export async function getTeam(ctx: Context): Promise<OutputOf<"getTeam">> {
  const users = ctx.db
    .selectFrom("users")
    .select(["id", "version", "email", "name", "role", "rights", "joinedAt", "invitedAt"])
    .$narrowType<{ rights: Right[] }>()
    .orderBy("role")
    .orderBy("createdAt");
  const members = await users
    .where(IS_ACTIVE_MEMBER)
    .$narrowType<{ joinedAt: NotNull }>()
    .execute();
  const invitations = await users
    .where(IS_PENDING_INVITATION)
    .$narrowType<{ invitedAt: NotNull }>()
    .execute();

  return {
    members: members.map((member) => ({ ...member, joinedAt: member.joinedAt.toISOString() })),
    invitations: invitations.map((invitation) => {
      const expiry = getInvitationExpiry(invitation.invitedAt);
      return { ...invitation, expiresAt: expiry.toISOString(), isExpired: expiry <= ctx.now };
    }),
  };
}

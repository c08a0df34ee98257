import { DAY_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { sql } from "kysely";

export const IS_ACTIVE_MEMBER = sql<boolean>`users.joined_at is not null and users.removed_at is null`;

/** Includes expired invitations, which an owner can resend. */
export const IS_PENDING_INVITATION = sql<boolean>`users.joined_at is null and users.removed_at is null`;

export function getInvitationExpiry(invitedAt: Date): Date {
  return new Date(invitedAt.getTime() + LIMITS.invitationDays * DAY_MS);
}

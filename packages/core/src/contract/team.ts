import { z } from "zod";
import { LIMITS } from "../limits";
import { RIGHTS, ROLES } from "../permissions";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { ById, Email, Id, LanguageCode, NoInput, NoOutput, Saved, Version } from "./fields";

/** An owner has every right, whatever `rights` holds. */
export const AccessFields = z.object({
  role: z.enum(ROLES),
  rights: z
    .array(z.enum(RIGHTS))
    .max(LIMITS.selectionSize)
    .overwrite((rights) => RIGHTS.filter((right) => rights.includes(right))),
});
export type AccessFields = z.output<typeof AccessFields>;

export const InvitationFields = AccessFields.extend({ email: Email, language: LanguageCode });

export const TeamMember = AccessFields.extend({
  id: Id,
  version: Version,
  email: z.string(),
  name: z.string().nullable(),
});
export type TeamMember = z.output<typeof TeamMember>;

export const JoinedMember = TeamMember.extend({ joinedAt: z.string() });
export type JoinedMember = z.output<typeof JoinedMember>;

export const SentInvitation = TeamMember.extend({ expiresAt: z.string(), isExpired: z.boolean() });
export type SentInvitation = z.output<typeof SentInvitation>;

export const ReceivedInvitation = AccessFields.extend({
  companyId: Id,
  companyName: z.string(),
  invitedBy: z.string(),
});
export type ReceivedInvitation = z.output<typeof ReceivedInvitation>;

const ByCompany = z.object({ companyId: Id });

export const teamEndpoints = defineEndpoints({
  getTeam: {
    summary: "Get the company's members and its pending invitations.",
    method: "GET",
    path: "/api/team",
    access: ANY_MEMBER,
    input: NoInput,
    output: z.object({ members: z.array(JoinedMember), invitations: z.array(SentInvitation) }),
  },
  inviteMember: {
    summary: "Email an invitation. The answer is the same whichever company the address is in.",
    method: "POST",
    path: "/api/team/invitations",
    access: ["owner"],
    isOnlineOnly: true,
    input: InvitationFields.extend({ id: Id }),
    output: Saved,
  },
  resendInvitation: {
    summary: "Email a pending invitation again, which renews its expiry.",
    method: "POST",
    path: "/api/team/invitations/:id/resend",
    access: ["owner"],
    isOnlineOnly: true,
    input: ById,
    output: NoOutput,
  },
  cancelInvitation: {
    summary: "Cancel a pending invitation.",
    method: "DELETE",
    path: "/api/team/invitations/:id",
    access: ["owner"],
    isOnlineOnly: true,
    input: ById,
    output: NoOutput,
  },
  updateMember: {
    summary: "Change the role and rights of a member, or of a pending invitation.",
    method: "PUT",
    path: "/api/team/members/:id",
    access: ["owner"],
    isOnlineOnly: true,
    input: AccessFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  removeMember: {
    summary: "End a member's access. The last owner cannot be removed.",
    method: "DELETE",
    path: "/api/team/members/:id",
    access: ["owner"],
    isOnlineOnly: true,
    input: ById,
    output: NoOutput,
  },
  getJoinOptions: {
    summary: "Get the signed-in person's invitations, and whether they may create a company.",
    method: "GET",
    path: "/api/session/join-options",
    access: "signedIn",
    input: NoInput,
    output: z.object({ invitations: z.array(ReceivedInvitation), canCreateCompany: z.boolean() }),
  },
  acceptInvitation: {
    summary: "Join the inviting company. A member of another company must leave it first.",
    method: "POST",
    path: "/api/session/invitations/:companyId/accept",
    access: "signedIn",
    isOnlineOnly: true,
    input: ByCompany.extend({ language: LanguageCode }),
    output: NoOutput,
  },
  declineInvitation: {
    summary: "Decline an invitation. No effect if it is no longer pending.",
    method: "DELETE",
    path: "/api/session/invitations/:companyId",
    access: "signedIn",
    isOnlineOnly: true,
    input: ByCompany,
    output: NoOutput,
  },
  leaveCompany: {
    summary: "Leave the company. No effect if the signed-in person is not a member of it.",
    method: "DELETE",
    path: "/api/session/memberships/:companyId",
    access: "signedIn",
    isOnlineOnly: true,
    input: ByCompany,
    output: NoOutput,
  },
});

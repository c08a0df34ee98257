import type { Member } from "@iom/core/contract/auth";
import type { ReceivedInvitation } from "@iom/core/contract/team";
import type { Right } from "@iom/core/permissions";
import type { NotNull } from "kysely";
import type { Services } from "../../context";
import { getInvitationExpiry, IS_PENDING_INVITATION } from "../team/user-status";

export type InvitationWithCompany = ReceivedInvitation & Pick<Member, "id" | "company">;

/** The unexpired invitations to `email` from every company, latest first. */
export async function listReceivedInvitations(
  { database, ports }: Services,
  email: string,
): Promise<InvitationWithCompany[]> {
  const rows = await database
    .selectFrom("users")
    .innerJoin("companies", "companies.id", "users.companyId")
    .select(["users.id as userId", "role", "rights", "invitedAt", "invitedBy"])
    .select(["companies.id", "companies.name", "baseCurrency", "timeZone", "defaultVatPct"])
    .where("users.email", "=", email)
    .where(IS_PENDING_INVITATION)
    .orderBy("invitedAt", "desc")
    .$narrowType<{ rights: Right[]; invitedAt: NotNull; invitedBy: NotNull }>()
    .execute();

  return rows.flatMap(({ userId, role, rights, invitedAt, invitedBy, ...company }) => {
    if (getInvitationExpiry(invitedAt) <= ports.clock.now()) return [];
    const { id: companyId, name: companyName } = company;
    return [{ id: userId, role, rights, invitedBy, companyId, companyName, company }];
  });
}

import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { Member } from "@iom/core/contract/auth";
import { AppError } from "@iom/core/errors";
import { runInScope, type Context } from "../../context";
import type { SessionContext } from "../../http/handler";
import { listReceivedInvitations, type InvitationWithCompany } from "../auth/received-invitations";
import { canCreateCompany } from "../company/company-creators";
import { cancelInvitation, updateInvitation } from "./invitations";
import { removeMember } from "./members";

/** Runs `work` in the company of one of the signed-in person's users, with no permissions. */
async function runAsUser(
  { services, session }: SessionContext,
  { id, company }: Pick<Member, "id" | "company">,
  work: (ctx: Context) => Promise<unknown>,
): Promise<void> {
  const actor = { userId: id, label: session.email, permissions: [] };
  await runInScope(services, { company, actor }, work);
}

async function findInvitation(
  { services, session }: SessionContext,
  companyId: string,
): Promise<InvitationWithCompany | undefined> {
  const invitations = await listReceivedInvitations(services, session.email);
  return invitations.find((invitation) => invitation.companyId === companyId);
}

export async function getJoinOptions({
  services,
  session,
}: SessionContext): Promise<OutputOf<"getJoinOptions">> {
  return {
    invitations: await listReceivedInvitations(services, session.email),
    canCreateCompany: canCreateCompany(services.settings.companyCreators, session.email),
  };
}

export async function acceptInvitation(
  sessionContext: SessionContext,
  { companyId, language }: InputOf<"acceptInvitation">,
): Promise<void> {
  const { member } = sessionContext.session;
  if (member?.company.id === companyId) return;
  const invitation = await findInvitation(sessionContext, companyId);
  if (!invitation) throw new AppError("invitation_invalid");
  if (member) throw new AppError("already_in_company");

  await runAsUser(sessionContext, invitation, (ctx) =>
    updateInvitation(ctx, invitation.id, { joinedAt: ctx.now, language }),
  );
}

export async function declineInvitation(
  sessionContext: SessionContext,
  { companyId }: InputOf<"declineInvitation">,
): Promise<void> {
  const invitation = await findInvitation(sessionContext, companyId);
  if (!invitation) return;
  await runAsUser(sessionContext, invitation, (ctx) => cancelInvitation(ctx, invitation));
}

export async function leaveCompany(
  sessionContext: SessionContext,
  { companyId }: InputOf<"leaveCompany">,
): Promise<void> {
  const { member } = sessionContext.session;
  if (member?.company.id !== companyId) return;
  await runAsUser(sessionContext, member, (ctx) => removeMember(ctx, member));
}

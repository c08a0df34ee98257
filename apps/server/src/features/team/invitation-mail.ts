import { DAY_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import type { Language } from "@iom/core/language";
import { LIMITS } from "@iom/core/limits";
import { getTranslator } from "@iom/core/locales/translator";
import type { Context } from "../../context";
import { insertRecord } from "../../db/records";
import { queueMail } from "../../mail/queue-mail";
import { renderMail } from "../../mail/render-mail";

export interface Invitee {
  email: string;
  language: Language;
}

async function assertUnderMailLimits(ctx: Context, email: string): Promise<void> {
  const recentMails = await ctx.db
    .selectFrom("invitationMails")
    .select("email")
    .where("createdAt", ">", new Date(ctx.now.getTime() - DAY_MS))
    .execute();
  const mailsToAddress = recentMails.filter((mail) => mail.email === email);
  const isAtLimit =
    recentMails.length >= LIMITS.invitationMailsPerCompanyPerDay ||
    mailsToAddress.length >= LIMITS.invitationMailsPerEmailPerDay;
  if (isAtLimit) throw new AppError("too_many_invitations");
}

/** The caller holds the team's lock. The email carries no secret: signing in proves the address. */
export async function queueInvitationMail(
  ctx: Context,
  { email, language }: Invitee,
): Promise<void> {
  await assertUnderMailLimits(ctx, email);
  await insertRecord(ctx, "invitationMails", { email });

  const t = getTranslator(language);
  const names = { inviter: ctx.actor.label, company: ctx.company.name };
  const html = renderMail(t("common.appName"), [
    { kind: "paragraph", text: t("team.mail.body", { ...names, email }) },
    { kind: "link", text: t("team.mail.link"), url: ctx.publicUrl },
    { kind: "footnote", text: t("team.mail.footnote", { days: LIMITS.invitationDays }) },
  ]);
  const subject = t("team.invitedTo", names);
  await queueMail(ctx, { to: email, replyTo: names.inviter, subject, html });
}

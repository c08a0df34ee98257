import { getTranslator } from "@iom/core/locales/translator";
import type { Context } from "../../context";
import type { QueuedMail } from "../../mail/queue-mail";
import { renderMail, type MailBlock } from "../../mail/render-mail";
import type { SalesParties } from "./sales-parties";

interface StoreMailText {
  to: string;
  subject: string;
  paragraphs: readonly (string | null)[];
}

/** A letter from the company. Answers go to its own address, or else to the member who sent it. */
export function composeStoreMail(
  ctx: Context,
  { seller, buyer }: SalesParties,
  { to, subject, paragraphs }: StoreMailText,
): QueuedMail {
  const t = getTranslator(buyer.language);
  const signature = `${t("salesPrint.mail.closing")}\n${seller.name}`;
  const blocks = [t("salesPrint.mail.greeting"), ...paragraphs, signature]
    .filter((text) => text !== null)
    .map((text): MailBlock => ({ kind: "paragraph", text }));
  const memberEmail = ctx.actor.userId === null ? undefined : ctx.actor.label;
  const replyTo = seller.email ?? memberEmail;
  return { to, subject, replyTo, html: renderMail(seller.name, blocks) };
}

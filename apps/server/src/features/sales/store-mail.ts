import { getTranslator } from "@iom/core/locales/translator";
import type { Context } from "../../context";
import type { QueuedMail } from "../../mail/queue-mail";
import { renderMail, type MailBlock } from "../../mail/render-mail";
import type { Buyer, Seller } from "./sales-parties";

interface Correspondents {
  seller: Pick<Seller, "name" | "email">;
  buyer: Pick<Buyer, "language">;
}

interface StoreMailText {
  to: string;
  subject: string;
  paragraphs: readonly (string | MailBlock | null)[];
}

/** A letter from the company. Answers go to its own address, or else to the member who sent it. */
export function composeStoreMail(
  ctx: Context,
  { seller, buyer }: Correspondents,
  { to, subject, paragraphs }: StoreMailText,
): QueuedMail {
  const t = getTranslator(buyer.language);
  const signature = `${t("salesPrint.mail.closing")}\n${seller.name}`;
  const blocks = [t("salesPrint.mail.greeting"), ...paragraphs, signature]
    .filter((text) => text !== null)
    .map((text): MailBlock => (typeof text === "string" ? { kind: "paragraph", text } : text));
  const memberEmail = ctx.actor.userId === null ? undefined : ctx.actor.label;
  const replyTo = seller.email ?? memberEmail;
  return { to, subject, replyTo, html: renderMail(seller.name, blocks) };
}

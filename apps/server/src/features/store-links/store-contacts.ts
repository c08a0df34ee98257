import { indexById } from "@iom/core/collections";
import type { StoreLink } from "@iom/core/contract/store-links";
import { AppError } from "@iom/core/errors";
import type { Language } from "@iom/core/language";
import { buildLinkUrl } from "@iom/core/links";
import { getTranslator } from "@iom/core/locales/translator";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { queueMails } from "../../mail/queue-mail";
import type { MailBlock } from "../../mail/render-mail";
import { composeStoreMail } from "../sales/store-mail";

/** What it takes to write to a store. */
export interface StoreContact {
  id: string;
  name: string;
  email: string | null;
  language: Language;
  link: StoreLink | null;
  companyEmail: string | null;
}

export interface StoreLetter {
  store: StoreContact;
  subject: string;
  paragraphs: readonly (string | MailBlock | null)[];
  /** The page of the portal that the letter's link opens. The catalogue by default. */
  portalPath?: string;
}

export async function loadStoreContacts(
  ctx: Context,
  storeIds: readonly string[],
): Promise<Map<string, StoreContact>> {
  const rows = await ctx.db
    .selectFrom("stores")
    .innerJoin("companies", "companies.id", "stores.companyId")
    .leftJoin("links", (join) =>
      join.onRef("storeId", "=", "stores.id").on("revokedAt", "is", null),
    )
    .select(["stores.id", "stores.name", "stores.email", "stores.language"])
    .select(["companies.email as companyEmail", "links.id as linkId", "token"])
    .where("stores.id", "=", anyOf(storeIds))
    .execute();
  const contacts = rows.map(({ linkId, token, ...store }) => {
    if (linkId === null || token === null) return { ...store, link: null };
    const url = buildLinkUrl(ctx.publicUrl, { kind: "store", token });
    return { ...store, link: { id: linkId, url } };
  });
  return indexById(contacts);
}

export async function loadStoreContact(ctx: Context, storeId: string): Promise<StoreContact> {
  const store = (await loadStoreContacts(ctx, [storeId])).get(storeId);
  if (!store) throw new AppError("invalid_reference");
  return store;
}

function buildLinkBlock({ store, portalPath }: StoreLetter): MailBlock | null {
  if (!store.link) return null;
  const url = portalPath === undefined ? store.link.url : `${store.link.url}#${portalPath}`;
  return { kind: "link", text: getTranslator(store.language)("storeLinks.mail.open"), url };
}

/** Each letter ends with its store's link. A store without an email address is skipped. */
export function mailStores(ctx: Context, letters: readonly StoreLetter[]): Promise<void> {
  const mails = letters.flatMap((letter) => {
    const { store, subject } = letter;
    if (store.email === null) return [];
    const parties = { seller: { name: ctx.company.name, email: store.companyEmail }, buyer: store };
    const paragraphs = [...letter.paragraphs, buildLinkBlock(letter)];
    return composeStoreMail(ctx, parties, { to: store.email, subject, paragraphs });
  });
  return queueMails(ctx, mails);
}

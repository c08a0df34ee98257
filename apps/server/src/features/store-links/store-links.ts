import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import { getTranslator } from "@iom/core/locales/translator";
import type { Context } from "../../context";
import { consumeMailQuota } from "../../rate-limits";
import { createLink, revokeLink } from "../links/links";
import { loadStoreContact, mailStores } from "./store-contacts";

export async function createStoreLink(
  ctx: Context,
  input: InputOf<"createStoreLink">,
): Promise<Saved> {
  const { link } = await loadStoreContact(ctx, input.storeId);
  if (link) await revokeLink(ctx, link.id);
  return createLink(ctx, { ...input, kind: "store" });
}

export async function sendStoreLink(
  ctx: Context,
  { storeId, to, message }: InputOf<"sendStoreLink">,
): Promise<void> {
  await consumeMailQuota(ctx);
  const store = await loadStoreContact(ctx, storeId);
  if (!store.link) throw new AppError("link_invalid");

  const t = getTranslator(store.language);
  const subject = t("storeLinks.mail.subject", { company: ctx.company.name });
  const paragraphs = [message, t("storeLinks.mail.body", { store: store.name })];
  await mailStores(ctx, [{ store: { ...store, email: to }, subject, paragraphs }]);
}

import type { InputOf } from "@iom/core/contract/api";
import type { CatalogueLink } from "@iom/core/contract/catalogue";
import type { Saved } from "@iom/core/contract/fields";
import { toCalendarDate } from "@iom/core/dates";
import { buildLinkUrl } from "@iom/core/links";
import { assertPermissions, type Context } from "../../context";
import { createLink } from "../links/links";

export async function listCatalogueLinks(ctx: Context): Promise<CatalogueLink[]> {
  const links = await ctx.db
    .selectFrom("links")
    .leftJoin("priceLists", "priceLists.id", "priceListId")
    .select(["links.id", "kind", "token", "links.createdAt", "priceLists.name as priceListName"])
    .where("kind", "=", "catalogue")
    .where("revokedAt", "is", null)
    .orderBy("links.createdAt", "desc")
    .execute();
  return links.map((link) => ({
    ...link,
    url: buildLinkUrl(ctx.publicUrl, link),
    createdOn: toCalendarDate(link.createdAt, ctx.company.timeZone),
  }));
}

export function createCatalogueLink(
  ctx: Context,
  link: InputOf<"createCatalogueLink">,
): Promise<Saved> {
  if (link.priceListId !== null) assertPermissions(ctx.actor, ["owner"]);
  return createLink(ctx, { ...link, kind: "catalogue" });
}

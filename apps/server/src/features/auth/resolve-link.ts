import type { LinkAccess } from "@iom/core/contract/endpoint";
import { ByToken } from "@iom/core/contract/links";
import { AppError } from "@iom/core/errors";
import type { Link, Scope } from "../../context";
import type { PublicContext } from "../../http/handler";

/** One error for a token that is unknown, revoked, expired, of another kind or an archived store's. */
export async function resolveLink(
  { services, request }: PublicContext,
  { linkKinds }: LinkAccess,
): Promise<Scope & { link: Link }> {
  const token = ByToken.safeParse(request.params).data?.token;
  if (!token) throw new AppError("link_invalid");

  const now = services.ports.clock.now();
  const { linkId, kind, storeId, roundId, priceListId, ...company } = await services.database
    .selectFrom("links")
    .innerJoin("companies", "companies.id", "links.companyId")
    .leftJoin("stores", (join) =>
      join.onRef("stores.companyId", "=", "links.companyId").onRef("stores.id", "=", "storeId"),
    )
    .select(["links.id as linkId", "kind", "storeId", "roundId", "links.priceListId"])
    .select(["companies.id", "companies.name", "baseCurrency", "timeZone", "defaultVatPct"])
    .where("token", "=", token)
    .where("kind", "in", linkKinds)
    .where("revokedAt", "is", null)
    .where("stores.isArchived", "is not", true)
    .where((eb) => eb("expiresAt", "is", null).or("expiresAt", ">", now))
    .executeTakeFirstOrThrow(() => new AppError("link_invalid"));

  return {
    company,
    actor: { userId: null, label: `${kind} link ${linkId}`, permissions: [] },
    link: { id: linkId, kind, storeId, roundId, priceListId },
  };
}

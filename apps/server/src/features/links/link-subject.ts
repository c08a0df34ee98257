import type { LinkContext } from "../../context";

function getSubjectId({ link }: LinkContext, key: "storeId" | "roundId"): string {
  const id = link[key];
  if (id === null) throw new TypeError(`link ${link.id} of kind ${link.kind} has no ${key}`);
  return id;
}

/** The store to which every query of the store portal must be narrowed. */
export function getLinkStoreId(ctx: LinkContext): string {
  return getSubjectId(ctx, "storeId");
}

/** The only round that the picker's or the driver's link may reach. */
export function getLinkRoundId(ctx: LinkContext): string {
  return getSubjectId(ctx, "roundId");
}

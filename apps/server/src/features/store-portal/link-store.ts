import type { LinkContext } from "../../context";

/** The store to which every query of the store portal must be narrowed. */
export function getLinkStoreId({ link }: LinkContext): string {
  if (link.storeId === null)
    throw new TypeError(`link ${link.id} of kind ${link.kind} has no storeId`);
  return link.storeId;
}

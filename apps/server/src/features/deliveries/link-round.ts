import type { LinkContext } from "../../context";

/** The only round that the picker's or the driver's link may reach. */
export function getRoundId({ link }: LinkContext): string {
  if (link.roundId === null) {
    throw new TypeError(`link ${link.id} of kind ${link.kind} has no roundId`);
  }
  return link.roundId;
}

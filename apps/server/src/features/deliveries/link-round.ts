import { AppError } from "@iom/core/errors";
import type { LinkContext } from "../../context";

/** The only round that the picker's or the driver's link may reach. */
export function getRoundId({ link }: LinkContext): string {
  if (link.roundId === null) throw new AppError("link_invalid");
  return link.roundId;
}

import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { addDays, HOUR_MS, type CalendarDate } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { canCreateRoundLink } from "@iom/core/lifecycles/round-lifecycle";
import { LIMITS } from "@iom/core/limits";
import { buildLinkUrl } from "@iom/core/links";
import type { Context } from "../../context";
import { toInstant } from "../../db/to-instant";
import { createLink, revokeLink } from "../links/links";
import { lockRound } from "./load-rounds";

type RoundLinkKind = InputOf<"replaceRoundLink">["kind"];

function computeExpiry(roundEnd: Date): Date {
  return new Date(roundEnd.getTime() + LIMITS.roundLinkHours * HOUR_MS);
}

/** Until the round ends, its end counts as the midnight after its date. */
export async function createRoundLink(
  ctx: Context,
  round: { id: string; date: CalendarDate },
  kind: RoundLinkKind,
): Promise<Saved> {
  const lastDate = round.date > ctx.today ? round.date : ctx.today;
  const { midnight } = await ctx.db
    .selectNoFrom(toInstant(ctx, addDays(lastDate, 1), "00:00").as("midnight"))
    .executeTakeFirstOrThrow();
  return createLink(ctx, { kind, roundId: round.id, expiresAt: computeExpiry(midnight) });
}

/** Called as the round ends. A link that has expired stays so. */
export async function scheduleLinkExpiry(ctx: Context, roundId: string): Promise<void> {
  await ctx.db
    .updateTable("links")
    .set({ expiresAt: computeExpiry(ctx.now) })
    .where("roundId", "=", roundId)
    .where("expiresAt", ">", ctx.now)
    .execute();
}

export async function listRoundLinks(
  ctx: Context,
  { id }: Saved,
): Promise<OutputOf<"listRoundLinks">> {
  const links = await ctx.db
    .selectFrom("links")
    .select(["id", "kind", "token"])
    .where("roundId", "=", id)
    .where("revokedAt", "is", null)
    .where("expiresAt", ">", ctx.now)
    .$narrowType<{ kind: RoundLinkKind }>()
    .execute();
  return links.map((link) => ({ ...link, url: buildLinkUrl(ctx.publicUrl, link) }));
}

export async function replaceRoundLink(
  ctx: Context,
  { id, kind }: InputOf<"replaceRoundLink">,
): Promise<Saved> {
  const round = await lockRound(ctx, id, "share");
  if (!canCreateRoundLink(round, kind)) throw new AppError("invalid_transition");
  const previous = (await listRoundLinks(ctx, round)).find((link) => link.kind === kind);
  if (previous) await revokeLink(ctx, previous.id);
  return createRoundLink(ctx, round, kind);
}

import type { RequestOf } from "@iom/core/contract/api";
import { Outbox } from "../../data/outbox";
import type { OutboxEntry } from "../../data/outbox-entry";
import { createOutboxStorage } from "../../data/outbox-storage";
import { getLinkOrigin, scopeToServer } from "../../platform/connection";
import { refetchOfflineQuery } from "../offline-query";
import { callPortal } from "../portal-api";

export type RoundQueryName = "getPickList" | "getDriverRound";
export type RoundWriteName = "validatePick" | "startRound" | "endStop";

export type RoundWrite<Name extends RoundWriteName> = Omit<RequestOf<Name>, "token">;

/** Never closed, so that the phone app goes on sending after the portal is left. */
const outboxesByOwner = new Map<string, Outbox>();

/** The link opened last, which may have replaced the one that a write was made through. */
const tokensByOwner = new Map<string, string>();

export function getRoundOutbox(
  token: string,
  queryName: RoundQueryName,
  roundId: string | null,
): Outbox {
  const ownerId = scopeToServer(`${queryName}/${roundId}`, getLinkOrigin(token));
  tokensByOwner.set(ownerId, token);
  const outbox =
    outboxesByOwner.get(ownerId) ??
    new Outbox({
      ...createOutboxStorage(ownerId),
      async sendEntry({ id, endpointName, input }) {
        const latestToken = tokensByOwner.get(ownerId) ?? token;
        await callPortal(latestToken, endpointName as RoundWriteName, input, id);
        // The entry stays laid over the stored round until that round holds its result.
        await refetchOfflineQuery(latestToken, queryName);
      },
    });
  outboxesByOwner.set(ownerId, outbox);
  return outbox;
}

/** The inputs of the writes to `name` that are waiting to be sent. */
export function listPendingWrites<Name extends RoundWriteName>(
  entries: readonly OutboxEntry[],
  name: Name,
): RoundWrite<Name>[] {
  return entries
    .filter((entry) => entry.endpointName === name && !entry.refusal)
    .map((entry) => entry.input as RoundWrite<Name>);
}

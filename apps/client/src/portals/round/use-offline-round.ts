import type { OutputOf, RequestOf } from "@iom/core/contract/api";
import { randomUUID } from "expo-crypto";
import { use, useEffect } from "react";
import { AppState } from "react-native";
import { Outbox } from "../../data/outbox";
import type { OutboxEntry } from "../../data/outbox-entry";
import { createOutboxStorage } from "../../data/outbox-storage";
import { LIVE_QUERY, refreshQueries } from "../../data/query-cache";
import { useObservable } from "../../data/use-observable";
import type { Query } from "../../data/use-query";
import { getLinkOrigin, scopeToServer } from "../../platform/connection";
import { keepPageOffline } from "../../platform/offline-page";
import { deleteOldCopies, refetchOfflineQuery, useOfflineQuery } from "../offline-query";
import { callPortal, LinkTokenContext } from "../portal-api";

type RoundQueryName = "getPickList" | "getDriverRound";
type RoundWriteName = "validatePick" | "startRound" | "endStop";

export type RoundWrite<Name extends RoundWriteName> = Omit<RequestOf<Name>, "token">;

export type RoundPortalProps = Pick<OutputOf<"getPortal">, "roundId">;

export interface OfflineRound<Data> {
  query: Query<Data>;
  outbox: Outbox;
  entries: readonly OutboxEntry[];
  /** Resolves once the write is stored on the device. */
  enqueueWrite: <Name extends RoundWriteName>(name: Name, input: RoundWrite<Name>) => Promise<void>;
}

/** Never closed, so that the phone app goes on sending after the portal is left. */
const outboxesByOwner = new Map<string, Outbox>();

/** The link opened last, which may have replaced the one that a write was made through. */
const tokensByOwner = new Map<string, string>();

function getRoundOutbox(token: string, queryName: RoundQueryName, roundId: string | null): Outbox {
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

/** The link's round and its writes, both of which work with no network. */
export function useOfflineRound<Name extends RoundQueryName>(
  name: Name,
  roundId: string | null,
): OfflineRound<OutputOf<Name>> {
  const outbox = getRoundOutbox(use(LinkTokenContext), name, roundId);
  const query = useOfflineQuery(name, { ...LIVE_QUERY, onSuccess: () => void outbox.flush() });

  useEffect(() => {
    keepPageOffline();
    void deleteOldCopies();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshQueries();
    });
    return () => subscription.remove();
  }, []);

  // The portal's own query then learns it too, and replaces the page.
  const isLinkInvalid = query.error?.code === "link_invalid";
  useEffect(() => {
    if (isLinkInvalid) void refreshQueries();
  }, [isLinkInvalid]);

  return {
    query,
    outbox,
    entries: useObservable(outbox.entries),
    enqueueWrite: (endpointName, input) =>
      outbox.enqueue({ id: randomUUID(), endpointName, input, uploads: [], isAwaited: true }),
  };
}

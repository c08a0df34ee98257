import type { OutputOf } from "@iom/core/contract/api";
import { randomUUID } from "expo-crypto";
import { use, useEffect } from "react";
import type { Outbox } from "../../data/outbox";
import type { OutboxEntry } from "../../data/outbox-entry";
import { LIVE_QUERY, refreshQueries } from "../../data/query-cache";
import { useForegroundRefresh } from "../../data/use-foreground-refresh";
import { useObservable } from "../../data/use-observable";
import type { Query } from "../../data/use-query";
import { keepPageOffline } from "../../platform/offline-page";
import { deleteOldCopies, useOfflineQuery } from "../offline-query";
import { LinkTokenContext } from "../portal-api";
import {
  getRoundOutbox,
  type RoundQueryName,
  type RoundWrite,
  type RoundWriteName,
} from "./round-outbox";

export type RoundPortalProps = Pick<OutputOf<"getPortal">, "roundId">;

export interface OfflineRound<Data> {
  query: Query<Data>;
  outbox: Outbox;
  entries: readonly OutboxEntry[];
  /** Resolves once the write is stored on the device. */
  enqueueWrite: <Name extends RoundWriteName>(name: Name, input: RoundWrite<Name>) => Promise<void>;
}

/** The link's round and its writes, both of which work with no network. */
export function useOfflineRound<Name extends RoundQueryName>(
  name: Name,
  roundId: string | null,
): OfflineRound<OutputOf<Name>> {
  const outbox = getRoundOutbox(use(LinkTokenContext), name, roundId);
  const query = useOfflineQuery(name, { ...LIVE_QUERY, onSuccess: () => void outbox.flush() });

  useForegroundRefresh();
  useEffect(() => {
    keepPageOffline();
    void deleteOldCopies();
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

import type { OutputOf, ReadName, RequestOf } from "@iom/core/contract/api";
import type { AppError } from "@iom/core/errors";
import { api, serverStatus } from "./api";
import { readCachedData } from "./cached-reads";
import { findCachedRecord, getMemberCache } from "./member-cache";
import type { OutboxEntry } from "./outbox-entry";
import { PendingWrites } from "./pending-writes";
import type { ReadRequest } from "./response-cache";
import { outboxEntries } from "./writes";

function getPendingWrites(entries: readonly OutboxEntry[]): PendingWrites | undefined {
  const company = getMemberCache()?.member.company;
  return company && new PendingWrites(entries, { company, findRecord: findCachedRecord });
}

/** `data` as it will be once `entries` are sent. */
export function applyPendingWrites<Data>(
  request: ReadRequest,
  data: Data,
  entries: readonly OutboxEntry[],
): Data {
  return (getPendingWrites(entries)?.applyTo(request, data) ?? data) as Data;
}

async function readCache(request: ReadRequest): Promise<unknown> {
  const cache = getMemberCache()?.cache;
  await cache?.load();
  const pendingWrites = getPendingWrites(outboxEntries.getValue());
  return cache && pendingWrites && readCachedData(cache, request, pendingWrites);
}

/** The server's answer, or the cached one while the server is unreachable. */
export async function fetchQuery<Name extends ReadName>([name, input]: [
  Name,
  RequestOf<Name>,
]): Promise<OutputOf<Name>> {
  const request = { name, input };
  // Taken first, so that a response to the previous session cannot land in the next one's cache.
  const cache = getMemberCache()?.cache;

  // On a dead link, each request would otherwise wait for its timeout.
  if (serverStatus.getValue() === "unreachable") {
    const cached = await readCache(request);
    if (cached !== undefined) return cached as OutputOf<Name>;
  }

  try {
    const data = await api[name](input);
    cache?.setResponse(request, data);
    return data;
  } catch (error) {
    if ((error as AppError).code !== "unreachable") throw error;
    const cached = await readCache(request);
    if (cached === undefined) throw error;
    return cached as OutputOf<Name>;
  }
}

/** Reads once, as `useQuery` would: from the cache when offline, and with the unsent changes. */
export async function readQuery<Name extends ReadName>(
  name: Name,
  input: RequestOf<Name>,
): Promise<OutputOf<Name>> {
  const request = { name, input };
  const newRecord = applyPendingWrites<OutputOf<Name> | undefined>(
    request,
    undefined,
    outboxEntries.getValue(),
  );
  if (newRecord !== undefined) return newRecord;
  const data = await fetchQuery([name, input]);
  return applyPendingWrites(request, data, outboxEntries.getValue());
}

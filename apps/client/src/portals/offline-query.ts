import type { OutputOf } from "@iom/core/contract/api";
import { DAY_MS } from "@iom/core/dates";
import type { AppError } from "@iom/core/errors";
import { use } from "react";
import useSWR, { mutate, type SWRConfiguration } from "swr";
import useSWRImmutable from "swr/immutable";
import { isRetryableError, useRefreshAfterWrites } from "../data/query-cache";
import type { Query } from "../data/use-query";
import { deleteValue, listKeys, readValue, writeValue } from "../platform/device-storage";
import { callPortal, LinkTokenContext } from "./portal-api";

const KEY_PREFIX = "portal-copy/";
const COPY_LIFETIME_MS = 7 * DAY_MS;

export type OfflineQueryName = "getPortal" | "getPickList" | "getDriverRound";

interface Copy<Data> {
  data: Data;
  storedAt: number;
}

export function getCopyKey(token: string, name: string): string {
  return `${KEY_PREFIX}${token}/${name}`;
}

export async function readCopy<Data>(key: string): Promise<Data | undefined> {
  return (await readValue<Copy<Data>>(key))?.data;
}

export function writeCopy(key: string, data: unknown): Promise<void> {
  return writeValue(key, { data, storedAt: Date.now() });
}

/** A driver gets a new link every day, and the stores of past rounds must not stay on the device. */
export async function deleteOldCopies(): Promise<void> {
  for (const key of await listKeys()) {
    const copy = key.startsWith(KEY_PREFIX) && (await readValue<Copy<unknown>>(key));
    if (copy && Date.now() - copy.storedAt > COPY_LIFETIME_MS) await deleteValue(key);
  }
}

async function fetchAndStore<Name extends OfflineQueryName>(
  token: string,
  name: Name,
): Promise<OutputOf<Name>> {
  const data = await callPortal<OfflineQueryName>(token, name, {});
  // A device that cannot store the copy can still show the page.
  await writeCopy(getCopyKey(token, name), data).catch(() => {});
  return data as OutputOf<Name>;
}

/** Unlike `refreshQueries`, rejects when the server does not answer. */
export async function refetchOfflineQuery(token: string, name: OfflineQueryName): Promise<void> {
  await mutate(getCopyKey(token, name), await fetchAndStore(token, name), { revalidate: false });
}

/** The copy kept on this device at once, then the server's answer. */
export function useOfflineQuery<Name extends OfflineQueryName>(
  name: Name,
  options?: Pick<SWRConfiguration, "refreshInterval" | "onSuccess">,
): Query<OutputOf<Name>> {
  const token = use(LinkTokenContext);
  const key = getCopyKey(token, name);
  const stored = useSWRImmutable([key], () => readCopy<OutputOf<Name>>(key));
  const fetched = useSWR<OutputOf<Name>, AppError>(key, () => fetchAndStore(token, name), {
    ...options,
    shouldRetryOnError: isRetryableError,
  });
  useRefreshAfterWrites(fetched.mutate);
  return { data: fetched.data ?? stored.data, error: fetched.error };
}

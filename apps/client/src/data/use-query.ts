import type { OutputOf, ReadName, RequestOf } from "@iom/core/contract/api";
import type { AppError } from "@iom/core/errors";
import { useCallback, useId, useMemo } from "react";
import useSWR, { type SWRConfiguration } from "swr";
import useSWRImmutable from "swr/immutable";
import { api } from "./api";
import { useRefreshAfterWrites } from "./query-cache";
import { applyPendingWrites, fetchQuery, readQuery } from "./reads";
import { useObservable } from "./use-observable";
import { outboxEntries } from "./writes";

export interface Query<Data> {
  data: Data | undefined;
  error: AppError | undefined;
}

/** `data` as it will be once the outbox is sent. */
export function usePendingWrites<Data>(name: ReadName, input: object | null, data: Data): Data {
  const entries = useObservable(outboxEntries);
  // Callers build `input` anew on each render.
  const inputJson = input && JSON.stringify(input);
  return useMemo(() => {
    if (inputJson === null) return data;
    return applyPendingWrites({ name, input: JSON.parse(inputJson) }, data, entries);
  }, [name, inputJson, data, entries]);
}

/** Cached data at once, then fresh data. A null `input` fetches nothing. */
export function useQuery<Name extends ReadName>(
  name: Name,
  input: RequestOf<Name> | null,
  options?: Pick<SWRConfiguration, "keepPreviousData" | "refreshInterval">,
): Query<OutputOf<Name>> {
  const { data, error, mutate } = useSWR<OutputOf<Name>, AppError>(
    input && [name, input],
    fetchQuery<Name>,
    options,
  );
  useRefreshAfterWrites(mutate);
  // Nothing is cached for this input, and the previous input's data must not pass for its answer.
  const isMissing = options?.keepPreviousData && error?.code === "unreachable";
  return { data: usePendingWrites(name, input, isMissing ? undefined : data), error };
}

/** Never shows an earlier visit's data, and refetches like `useQuery`. */
export function useUncachedQuery<Name extends ReadName>(
  name: Name,
  input: RequestOf<Name>,
  options?: Pick<SWRConfiguration, "refreshInterval">,
): Query<OutputOf<Name>> {
  const { data, error, mutate } = useSWR<OutputOf<Name>, AppError>(
    [name, input, useId()],
    () => api[name](input),
    options,
  );
  useRefreshAfterWrites(mutate);
  return { data, error };
}

/** Reads once per mount, and from the cache only when offline, for the initial values of a form. */
export function useSnapshot<Name extends ReadName>(
  name: Name,
  input: RequestOf<Name>,
): Query<OutputOf<Name>> {
  const mountId = useId();
  const { data, error, mutate } = useSWRImmutable<OutputOf<Name>, AppError>(
    [name, input, mountId],
    () => readQuery(name, input),
  );
  useRefreshAfterWrites(useCallback(async () => data ?? mutate(), [data, mutate]));
  return { data, error };
}

import type { OutputOf, ReadName, RequestOf } from "@iom/core/contract/api";
import type { AppError } from "@iom/core/errors";
import { useCallback, useId, useMemo } from "react";
import useSWR, { type SWRConfiguration } from "swr";
import useSWRImmutable from "swr/immutable";
import { api } from "./api";
import { applyPendingEdits } from "./pending-edits";
import { useRefreshAfterWrites } from "./query-cache";
import { useObservable } from "./use-observable";
import { outboxEntries } from "./writes";

export interface Query<Data> {
  data: Data | undefined;
  error: AppError | undefined;
}

export function fetchQuery<Name extends ReadName>([name, input]: [Name, RequestOf<Name>]): Promise<
  OutputOf<Name>
> {
  return api[name](input);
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
  const entries = useObservable(outboxEntries);
  return { data: useMemo(() => applyPendingEdits(data, entries), [data, entries]), error };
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

/** Fetches once per mount and never from the cache, for the initial values of a form. */
export function useSnapshot<Name extends ReadName>(
  name: Name,
  input: RequestOf<Name>,
): Query<OutputOf<Name>> {
  const mountId = useId();
  const { data, error, mutate } = useSWRImmutable<OutputOf<Name>, AppError>(
    [name, input, mountId],
    () => api[name](input),
  );
  useRefreshAfterWrites(useCallback(async () => data ?? mutate(), [data, mutate]));
  return { data, error };
}

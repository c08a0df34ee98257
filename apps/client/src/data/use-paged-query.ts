import type { OutputOf, ReadName, RequestOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import { indexById } from "@iom/core/collections";
import type { AppError } from "@iom/core/errors";
import { useMemo } from "react";
import useSWRInfinite from "swr/infinite";
import { applyPendingEdits } from "./pending-edits";
import { useRefreshAfterWrites } from "./query-cache";
import { useObservable } from "./use-observable";
import { fetchQuery, type Query } from "./use-query";
import { outboxEntries } from "./writes";

export type ListName = {
  [Name in ReadName]: OutputOf<Name> extends Page<{ id: string }> ? Name : never;
}[ReadName];

export type ItemOf<Name extends ListName> = OutputOf<Name>["items"][number];

export interface PagedQuery<Item> extends Query<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

export function usePagedQuery<Name extends ListName>(
  name: Name,
  input: RequestOf<Name>,
): PagedQuery<ItemOf<Name>> {
  type ItemPage = Page<ItemOf<Name>>;

  function getPageKey(_: number, previous: ItemPage | null): [Name, RequestOf<Name>] | null {
    const offset = previous ? previous.nextOffset : 0;
    return offset === null ? null : [name, { ...input, offset }];
  }

  const {
    data: pages,
    error,
    mutate,
    setSize,
  } = useSWRInfinite<ItemPage, AppError>(getPageKey, fetchQuery<Name>, {
    keepPreviousData: true,
    revalidateAll: true,
  });
  useRefreshAfterWrites(mutate);

  const entries = useObservable(outboxEntries);
  const data = useMemo(() => {
    const items = pages?.flatMap((page) => applyPendingEdits(page, entries).items);
    // A record added between two fetches can push a row onto both pages.
    return items && [...indexById(items).values()];
  }, [pages, entries]);

  const hasMore = typeof pages?.at(-1)?.nextOffset === "number";
  function loadMore(): void {
    if (pages && hasMore) void setSize(pages.length + 1);
  }
  return { data, error, hasMore, loadMore };
}

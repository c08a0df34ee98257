import type { OutputOf, ReadName, RequestOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import { indexById } from "@iom/core/collections";
import type { AppError } from "@iom/core/errors";
import { useMemo } from "react";
import useSWRInfinite from "swr/infinite";
import { useRefreshAfterWrites } from "./query-cache";
import { fetchQuery } from "./reads";
import { usePendingWrites, type Query } from "./use-query";

export type ListName = {
  [Name in ReadName]: OutputOf<Name> extends Page<{ id: string }> ? Name : never;
}[ReadName];

export type ItemOf<Name extends ListName> = OutputOf<Name>["items"][number];

export interface PagedQuery<Item> extends Query<Item[]> {
  name: ListName;
  input: object;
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

  // Nothing is cached for this input, and the previous input's rows must not pass for its answer.
  const isMissing = error?.code === "unreachable";
  const list = useMemo(() => {
    if (!pages || isMissing) return undefined;
    // A record added between two fetches can push a row onto both pages.
    return { items: [...indexById(pages.flatMap((page) => page.items)).values()] };
  }, [pages, isMissing]);
  const data = usePendingWrites(name, input, list)?.items;

  const hasMore = typeof pages?.at(-1)?.nextOffset === "number";
  function loadMore(): void {
    if (pages && hasMore) void setSize(pages.length + 1);
  }
  return { name, input, data, error, hasMore, loadMore };
}

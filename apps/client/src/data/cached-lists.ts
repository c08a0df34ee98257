import type { Page } from "@iom/core/contract/paging";
import { LIMITS } from "@iom/core/limits";
import type { Fields } from "./fields";
import type { CachedResponse, ReadRequest, ResponseCache } from "./response-cache";
import { matchesRequest, ROW_FILTERS } from "./row-filters";

/** What the device can apply itself to the rows of a list. */
const LOCAL_PARAMETERS = ["search", "code", "family", "sort", "direction", "offset", "limit"];

const collator = new Intl.Collator(undefined, { sensitivity: "base" });

/** Requests with the same list key select from the same rows. */
function getListKey({ name, input }: ReadRequest): string {
  const filter = ROW_FILTERS[String(input.filter)]?.superset ?? input.filter;
  const parameters = Object.entries({ ...input, filter });
  return JSON.stringify([name, parameters.filter(([key]) => !LOCAL_PARAMETERS.includes(key))]);
}

/** The first page of a whole list: one that was prefetched, or that fits on a page. */
function startsWholeList(response: CachedResponse): boolean {
  const { offset, limit, search, code, family, filter } = response.stored.input;
  const superset = ROW_FILTERS[String(filter)]?.superset ?? filter;
  if (offset !== 0 || search || code || family || filter !== superset) return false;
  return limit === LIMITS.pageSize || getPage(response)?.nextOffset === null;
}

function getPage(response: CachedResponse | undefined): Page<Fields> | undefined {
  return response?.getData() as Page<Fields> | undefined;
}

/** `responses` has the newest first. A row keeps its first position and takes its newest values. */
function mergeRows(responses: readonly CachedResponse[]): Fields[] {
  const rows = [...responses].reverse().flatMap((response) => getPage(response)?.items ?? []);
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** Nulls sort last, as in PostgreSQL. */
function compareValues(a: unknown, b: unknown): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  const difference = Number(a) - Number(b);
  return Number.isNaN(difference) ? collator.compare(a as string, b as string) : difference;
}

function selectPage(rows: readonly Fields[], input: Fields): Page<Fields> {
  const matches = rows.filter((row) => matchesRequest(row, input));
  const sortKey = String(input.sort);
  if (matches.every((row) => sortKey in row)) {
    const sign = input.direction === "desc" ? -1 : 1;
    matches.sort((a, b) => sign * compareValues(a[sortKey], b[sortKey]));
  }
  const end = Number(input.offset) + Number(input.limit);
  const items = matches.slice(Number(input.offset), end);
  return { items, nextOffset: end < matches.length ? end : null };
}

/**
 * Answers a normalized list request from the cached pages of the same list. `updateRow` runs before
 * the filter, so that a row moves between filters with its unsent changes.
 */
export function readCachedPage(
  cache: ResponseCache,
  request: ReadRequest,
  updateRow: (row: Fields) => Fields,
): Page<Fields> | undefined {
  const { name, input } = request;
  const listKey = getListKey(request);
  const responses = cache
    .listResponses()
    .filter(({ stored }) => stored.name === name && getListKey(stored) === listKey)
    .filter(getPage);

  const wholeListIndex = responses.findIndex(startsWholeList);
  if (wholeListIndex >= 0) {
    // Older pages may hold rows that have since left the list.
    return selectPage(mergeRows(responses.slice(0, wholeListIndex + 1)).map(updateRow), input);
  }

  const page = getPage(cache.getResponse(request));
  if (page) return page;
  if (input.offset !== 0) return { items: [], nextOffset: null };

  // Some of the rows can show that a search has matches, but not that it has none.
  if (!input.search && !input.code) return undefined;
  const { items } = selectPage(mergeRows(responses).map(updateRow), input);
  return items.length > 0 ? { items, nextOffset: null } : undefined;
}

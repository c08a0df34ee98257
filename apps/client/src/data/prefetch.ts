import { endpoints, type ReadName } from "@iom/core/contract/api";
import { listRequiredPermissions } from "@iom/core/contract/endpoint";
import type { Page } from "@iom/core/contract/paging";
import { LIMITS } from "@iom/core/limits";
import { hasPermissions } from "@iom/core/permissions";
import { api } from "./api";
import type { Fields } from "./fields";
import { getMemberCache } from "./member-cache";
import type { ReadRequest, ResponseCache } from "./response-cache";

const MAX_ROW_COUNT = 5000;
const MAX_PRICE_LIST_COUNT = 4;

/** Leaves the network and the processor to the screen that has just opened. */
const PREFETCH_DELAY_MS = 3000;

/** Returns the function that cancels it. No screen waits for it, so a failure is ignored. */
export function schedulePrefetch(prefetch: () => Promise<unknown>): () => void {
  const timer = setTimeout(() => void prefetch().catch(() => {}), PREFETCH_DELAY_MS);
  return () => clearTimeout(timer);
}

/** Undefined unless the member may call the endpoint. */
function getCacheFor(name: ReadName): ResponseCache | undefined {
  const current = getMemberCache();
  const required = listRequiredPermissions(endpoints[name].access);
  return current && hasPermissions(current.member.permissions, required)
    ? current.cache
    : undefined;
}

/** Caches a whole list, so that it can be searched and scanned offline. Returns its rows. */
export async function prefetchList(name: ReadName, input: Fields = {}): Promise<Fields[]> {
  const cache = getCacheFor(name);
  if (!cache) return [];

  const responses: { request: ReadRequest; page: Page<Fields> }[] = [];
  let offset: number | null = 0;
  while (offset !== null && offset < MAX_ROW_COUNT) {
    const request: ReadRequest = { name, input: { ...input, offset, limit: LIMITS.pageSize } };
    const page = (await api[name](request.input as never)) as Page<Fields>;
    responses.push({ request, page });
    offset = page.nextOffset;
  }
  // All at once, because the first page supersedes the pages of the previous download.
  for (const { request, page } of responses) cache.setResponse(request, page);
  return responses.flatMap(({ page }) => page.items);
}

async function prefetchResponse(name: ReadName, input: Fields = {}): Promise<void> {
  const cache = getCacheFor(name);
  cache?.setResponse({ name, input }, await api[name](input as never));
}

async function prefetchOpenCount(): Promise<void> {
  const counts = await prefetchList("listStockCounts");
  const id = counts.find((count) => count.postedOn === null)?.id;
  if (!id) return;
  await prefetchResponse("getStockCount", { id });
  await prefetchList("listCountLines", { stockCountId: id });
}

async function prefetchPrices(): Promise<void> {
  const priceLists = await prefetchList("listPriceLists");
  priceLists.sort((a, b) => Number(b.storeCount) - Number(a.storeCount));
  for (const { id } of priceLists.slice(0, MAX_PRICE_LIST_COUNT)) {
    await prefetchList("listPrices", { priceListId: id });
  }
}

/** Caches what a warehouse or a trade fair needs, one request at a time. */
export async function prefetchWorkingSet(): Promise<void> {
  await prefetchOpenCount();
  await prefetchList("listProducts");
  await prefetchList("listFamilies");
  await prefetchList("listSuppliers");
  await prefetchList("listStores");
  await prefetchPrices();
  await prefetchResponse("listImports");
  await prefetchResponse("listContainers");
  await prefetchResponse("listSalesDocs", { kind: "quote" });
  await prefetchResponse("listSalesDocs", { kind: "invoice" });
  await prefetchResponse("getSupplierDirectory");
}

import { endpoints, type InputOf } from "@iom/core/contract/api";
import { readCachedPage } from "./cached-lists";
import { readCachedOffers } from "./cached-offers";
import type { Fields } from "./fields";
import type { PendingWrites } from "./pending-writes";
import { normalizeRequest, type ReadRequest, type ResponseCache } from "./response-cache";

/** What the server would answer, as far as the cache knows. Undefined when it does not. */
export function readCachedData(
  cache: ResponseCache,
  rawRequest: ReadRequest,
  pendingWrites: PendingWrites,
): unknown {
  const request = normalizeRequest(rawRequest);
  const { name, input } = request;
  const { path, output } = endpoints[name];

  if ("offset" in input) {
    return readCachedPage(cache, request, (row) => pendingWrites.updateRecord(request, row));
  }
  if (name === "findOffers") {
    const findUnsentRecord = (id: string): Fields | undefined => pendingWrites.findNewRecord(id);
    const offers = readCachedOffers(cache, input as InputOf<"findOffers">, findUnsentRecord);
    if (offers) return offers;
  }
  if (path.endsWith("/:id")) {
    // A list's row will do, where it holds all that the record's own page needs.
    const found = cache.findRecord(input.id, (record) => output.safeParse(record).success);
    if (found) return found.record;
  }
  return cache.getResponse(request)?.getData();
}

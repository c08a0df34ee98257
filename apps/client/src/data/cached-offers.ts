import type { InputOf } from "@iom/core/contract/api";
import { Offer } from "@iom/core/contract/pricing";
import { readCachedPage } from "./cached-lists";
import type { Fields } from "./fields";
import { normalizeRequest, type ReadRequest, type ResponseCache } from "./response-cache";

function listCachedRows(cache: ResponseCache, request: ReadRequest): Fields[] | undefined {
  const { name, input } = normalizeRequest(request);
  return readCachedPage(cache, { name, input: { ...input, limit: Infinity } }, (row) => row)?.items;
}

/**
 * Joins the cached products with the cached prices of the store's list, so that a quote can be
 * written offline. Undefined if one is missing: an unknown price must not pass for "on request".
 */
export function readCachedOffers(
  cache: ResponseCache,
  { storeId, productIds }: InputOf<"findOffers">,
  findUnsentRecord: (id: string) => Fields | undefined,
): Offer[] | undefined {
  function findRecord(id: string, key: string): Fields | undefined {
    return cache.findRecord(id, (record) => key in record)?.record ?? findUnsentRecord(id);
  }

  const store = storeId ? findRecord(storeId, "priceListId") : {};
  if (!store) return undefined;
  const priceLists = listCachedRows(cache, { name: "listPriceLists", input: {} });
  const priceListId = store.priceListId ?? priceLists?.find((list) => list.isDefault)?.id;
  const listedPrices = listCachedRows(cache, { name: "listPrices", input: { priceListId } });
  const pricesById = new Map(listedPrices?.map(({ id, price }) => [id, price]));

  const offers = productIds.map((id) => {
    const product = findRecord(id, "basePrice");
    // An unsent product has neither a cost nor an override, which leaves its base price.
    return { ...product, price: product?.isUnsent ? product.basePrice : pricesById.get(id) };
  });
  return Offer.array().safeParse(offers).data;
}

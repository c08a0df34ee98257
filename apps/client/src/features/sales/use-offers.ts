import { indexById, listUnique } from "@iom/core/collections";
import type { Offer } from "@iom/core/contract/pricing";
import type { SalesDocFields } from "@iom/core/contract/sales";
import { toDecimal } from "@iom/core/money/decimal";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { readQuery } from "../../data/reads";
import { useQuery } from "../../data/use-query";
import type { DraftOf, Form } from "../../ui/form/use-form";

export type SalesForm = Form<DraftOf<typeof SalesDocFields>>;

export interface Offers {
  byProductId: ReadonlyMap<string | null | undefined, Offer>;
  loadOffer(productId: string): Promise<Offer | undefined>;
  /** Suggested prices follow the store. Typed ones stay. */
  applyStorePrices(storeId: string): Promise<void>;
}

function isTypedPrice(unitPrice: unknown, offer: Offer | undefined): boolean {
  if (typeof unitPrice !== "string") return false;
  return !offer?.price || !toDecimal(unitPrice).eq(offer.price);
}

/** The store's offers for the form's products. Adding a line fetches that product's only. */
export function useOffers(form: SalesForm): Offers {
  const { control } = form;
  const storeId = useWatch({ control, name: "storeId" });
  const productIds = useWatch({
    control,
    name: "lines",
    compute: (lines) => listUnique((lines ?? []).map((line) => line.productId ?? null)),
  });
  const [addedOffers, setAddedOffers] = useState<(Offer & { storeId: typeof storeId })[]>([]);

  const loadedOffers = indexById(addedOffers.filter((offer) => offer.storeId === storeId));
  const request = { storeId, productIds: productIds.filter((id) => !loadedOffers.has(id)) };
  const { data } = useQuery("findOffers", request, { keepPreviousData: true });
  const byProductId: Offers["byProductId"] = useMemo(
    () => indexById([...addedOffers, ...(data ?? [])]),
    [addedOffers, data],
  );

  async function loadOffer(productId: string): Promise<Offer | undefined> {
    const [offer] = await readQuery("findOffers", { storeId, productIds: [productId] });
    const isNewProduct = offer && !productIds.includes(productId);
    if (isNewProduct) setAddedOffers((previous) => [...previous, { ...offer, storeId }]);
    return offer;
  }

  async function applyStorePrices(newStoreId: string): Promise<void> {
    const newOffers = indexById(await readQuery("findOffers", { storeId: newStoreId, productIds }));
    for (const [index, { productId, unitPrice }] of (form.getValues("lines") ?? []).entries()) {
      if (!productId || isTypedPrice(unitPrice, byProductId.get(productId))) continue;
      const price = newOffers.get(productId)?.price ?? null;
      form.setValue(`lines.${index}.unitPrice`, price, { shouldDirty: true });
    }
  }

  return { byProductId, loadOffer, applyStorePrices };
}

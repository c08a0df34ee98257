import type { CatalogueProduct } from "@iom/core/contract/catalogue";
import { toComparisonKey } from "@iom/core/text";
import { useDeferredValue, useMemo } from "react";

/** The products that hold every word of `search`, ignoring case and accents. */
export function useProductSearch<Product extends CatalogueProduct>(
  products: readonly Product[],
  search: string,
): readonly Product[] {
  const deferredSearch = useDeferredValue(search);
  const entries = useMemo(
    () =>
      products.map((product) => ({
        product,
        text: [product.name, product.sku, product.family ?? ""].map(toComparisonKey).join(" "),
      })),
    [products],
  );
  return useMemo(() => {
    const words = deferredSearch.split(/\s+/).map(toComparisonKey);
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ product }) => product);
  }, [entries, deferredSearch]);
}

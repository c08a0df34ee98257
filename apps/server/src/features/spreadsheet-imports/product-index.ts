import { groupBy } from "@iom/core/collections";
import { toComparisonKey } from "@iom/core/text";
import { removeLeadingZeros } from "./leading-zeros";

/** Finds the product that a row means. */
export class ProductIndex<Product extends { sku: string; name: string }> {
  private readonly productsByKey: Map<string, Product[]>;

  constructor(products: readonly Product[]) {
    this.productsByKey = groupBy(products, ({ sku }) => removeLeadingZeros(sku.toUpperCase()));
  }

  /** SKU 123 also finds 00123, unless the row names another product. */
  findProduct({ sku, name }: { sku: string; name?: string }): Product | undefined {
    const upperSku = sku.toUpperCase();
    const candidates = this.productsByKey.get(removeLeadingZeros(upperSku)) ?? [];
    const exactMatch = candidates.find((product) => product.sku.toUpperCase() === upperSku);
    if (exactMatch || !/^\d+$/.test(sku)) return exactMatch;

    const matches = candidates.filter(
      (product) => name === undefined || toComparisonKey(name) === toComparisonKey(product.name),
    );
    return matches.length === 1 ? matches[0] : undefined;
  }
}

import type { StoreProduct } from "../contract/store-portal";
import { isSameDecimal } from "../money/decimal";
import type { PricedQuantity } from "./store-orders";

/** `unitPrice` is the price that the store last saw and accepted. */
export interface CartLine extends PricedQuantity {
  productId: string;
  /** Names the line after its product has left the catalogue. */
  name: string;
}

/** A cart's line as it could be ordered now. */
export interface CheckedCartLine extends CartLine {
  product: StoreProduct | undefined;
  accepted: CartLine;
  isRepriced: boolean;
  isReduced: boolean;
}

type ProductsById = ReadonlyMap<string, StoreProduct>;

export function checkCart(lines: readonly CartLine[], products: ProductsById): CheckedCartLine[] {
  return lines.map((accepted) => {
    const product = products.get(accepted.productId);
    const qty = Math.min(accepted.qty, product?.orderableQty ?? 0);
    const unitPrice = product?.price ?? null;
    const isRepriced = qty > 0 && !isSameDecimal(unitPrice, accepted.unitPrice);
    return {
      ...accepted,
      qty,
      unitPrice,
      product,
      accepted,
      isRepriced,
      isReduced: qty < accepted.qty,
    };
  });
}

export function acceptChanges(lines: readonly CheckedCartLine[]): CartLine[] {
  return lines
    .filter((line) => line.qty > 0)
    .map(({ productId, name, qty, unitPrice }) => ({ productId, name, qty, unitPrice }));
}

/** Caps `requestedQty` at what can be ordered. A line keeps its accepted price and its position. */
export function setCartQty(
  lines: readonly CartLine[],
  { id: productId, name, price, orderableQty }: StoreProduct,
  requestedQty: number,
): CartLine[] {
  const qty = Math.min(requestedQty, orderableQty);
  if (qty <= 0) return lines.filter((line) => line.productId !== productId);
  if (lines.some((line) => line.productId === productId)) {
    return lines.map((line) => (line.productId === productId ? { ...line, qty } : line));
  }
  return [...lines, { productId, name, qty, unitPrice: price }];
}

export function getCartQty(lines: readonly CartLine[], productId: string): number {
  return lines.find((line) => line.productId === productId)?.qty ?? 0;
}

/** Raises the cart to an earlier order's quantities, in today's cartons and at today's prices. */
export function addOrderToCart(
  cartLines: readonly CartLine[],
  orderLines: readonly { productId: string; orderedQty: number }[],
  products: ProductsById,
): { lines: readonly CartLine[]; shortLineCount: number } {
  let lines = cartLines;
  for (const { productId, orderedQty } of orderLines) {
    const product = products.get(productId);
    if (!product) continue;
    const cartonSize = product.unitsPerCarton ?? 1;
    const qty = Math.ceil(orderedQty / cartonSize) * cartonSize;
    if (qty > getCartQty(lines, productId)) lines = setCartQty(lines, product, qty);
  }
  const shortLines = orderLines.filter(
    (line) => getCartQty(lines, line.productId) < line.orderedQty,
  );
  return { lines, shortLineCount: shortLines.length };
}

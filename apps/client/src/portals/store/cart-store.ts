import type { CartLine } from "@iom/core/rules/cart";
import { useEffect, useState } from "react";
import { Observable } from "../../data/observable";
import { readValue, writeValue } from "../../platform/device-storage";

export interface Cart {
  lines: readonly CartLine[];
  notes: string;
  /** Chosen at the first attempt to send. It is also the idempotency key of every retry. */
  orderId: string | null;
}

export const EMPTY_CART: Cart = { lines: [], notes: "", orderId: null };

/** A cart that is kept on the device. */
export class CartStore extends Observable<Cart> {
  constructor(
    private readonly storageKey: string,
    cart: Cart,
  ) {
    super(cart);
  }

  saveChanges(changes: Partial<Cart>): Promise<void> {
    this.setValue({ ...this.getValue(), ...changes });
    return writeValue(this.storageKey, this.getValue());
  }
}

/** Undefined while it loads. Keyed by store, so that it outlives a replaced link. */
export function useCartStore(storeId: string | undefined): CartStore | undefined {
  const [store, setStore] = useState<CartStore>();
  useEffect(() => {
    if (storeId === undefined) return;
    const key = `cart/${storeId}`;
    void readValue<Cart>(key).then((cart) => setStore(new CartStore(key, cart ?? EMPTY_CART)));
  }, [storeId]);
  return store;
}

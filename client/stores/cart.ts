import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Schema } from "@/api/types";
import type { CartLine } from "@/utils/cartLines";

import { buildPersistOptions } from "./deviceStorage";

export type Cart = {
  lines: CartLine[];
  /** Undefined means the default address. */
  addressId?: string;
  /** The request whose outcome is not known yet. It is replayed, also after a restart. */
  pendingCheckout?: Schema<"CheckoutRequest">;
};

type CartState = { cartsByAccountId: Record<string, Cart> };

export const EMPTY_CART: Cart = { lines: [] };

export const useCartStore = create(
  persist<CartState>(() => ({ cartsByAccountId: {} }), buildPersistOptions("cart", 1)),
);

export function updateCart(accountId: string, buildChanges: (cart: Cart) => Partial<Cart>) {
  useCartStore.setState(({ cartsByAccountId }) => {
    const cart = cartsByAccountId[accountId] ?? EMPTY_CART;
    return {
      cartsByAccountId: { ...cartsByAccountId, [accountId]: { ...cart, ...buildChanges(cart) } },
    };
  });
}

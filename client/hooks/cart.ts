import { t } from "i18next";
import { useMemo } from "react";

import { EMPTY_CART, updateCart, useCartStore, type Cart } from "@/stores/cart";
import { requestConfirmation } from "@/stores/confirmation";
import { addLine, findLine, removeLine, updateLine, type CartLine } from "@/utils/cartLines";
import { playTapHaptic } from "@/utils/feedback";

import { useAccount } from "./account";

/** Reads part of the signed-in account's cart; the component re-renders only when that part changes. */
export function useCart<Value>(select: (cart: Cart) => Value) {
  const accountId = useAccount().id;
  return useCartStore((state) => select(state.cartsByAccountId[accountId] ?? EMPTY_CART));
}

export function confirmDuplicateBook(bookName: string) {
  return requestConfirmation({
    title: t("cart.duplicate.title"),
    message: t("cart.duplicate.message", { name: bookName }),
    confirmLabel: t("cart.duplicate.confirm"),
  });
}

export function useCartActions() {
  const accountId = useAccount().id;
  return useMemo(() => {
    const getLines = () => useCartStore.getState().cartsByAccountId[accountId]?.lines ?? [];
    const changeLines = (change: (lines: CartLine[]) => CartLine[]) =>
      updateCart(accountId, ({ lines }) => ({ lines: change(lines) }));

    return {
      changeLines,

      /** Asks first if a book would be a second copy. Resolves to whether the line was added. */
      async addToCart(line: CartLine, { isAlreadyHeld = false } = {}) {
        const existing = findLine(getLines(), line);
        const isDuplicate =
          line.product.area === "book" && (isAlreadyHeld || line.qty > 1 || !!existing);
        if (isDuplicate && !(await confirmDuplicateBook(line.product.name))) return false;
        changeLines((lines) => addLine(lines, { ...line, confirmDuplicate: isDuplicate }));
        playTapHaptic();
        return true;
      },

      async setQty(line: CartLine, qty: number) {
        if (qty === 0) return changeLines((lines) => removeLine(lines, line));
        const needsConfirmation = line.product.area === "book" && qty > 1 && !line.confirmDuplicate;
        if (needsConfirmation && !(await confirmDuplicateBook(line.product.name))) return;
        changeLines((lines) =>
          updateLine(lines, line, {
            qty,
            confirmDuplicate: line.confirmDuplicate || needsConfirmation,
          }),
        );
      },

      selectAddress(addressId: string) {
        updateCart(accountId, () => ({ addressId }));
      },
    };
  }, [accountId]);
}

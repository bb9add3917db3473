import { t } from "i18next";
import { useMemo } from "react";

import { EMPTY_CART, updateCart, useCartStore, type Cart } from "@/stores/cart";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import {
  addLine,
  findLine,
  MAX_LINE_COUNT,
  removeLine,
  restoreLine,
  updateLine,
  type CartLine,
} from "@/utils/cartLines";
import { playTapHaptic } from "@/utils/feedback";

import { useAccount } from "./account";

/** Reads part of the signed-in account's cart; the component re-renders only when that part changes. */
export function useCart<Value>(select: (cart: Cart) => Value) {
  const accountId = useAccount().id;
  return useCartStore((state) => select(state.cartsByAccountId[accountId] ?? EMPTY_CART));
}

function confirmDuplicateBook(bookName: string) {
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

    function removeWithUndo(line: CartLine) {
      const index = getLines().indexOf(line);
      changeLines((lines) => removeLine(lines, line));
      showSnackbar({
        message: t("cart.removed", { name: line.product.name }),
        action: {
          label: t("common.undo"),
          onPress: () => changeLines((lines) => restoreLine(lines, line, index)),
        },
      });
    }

    return {
      changeLines,
      removeWithUndo,

      /** Asks first if a book would be a second copy. Resolves to whether the line was added. */
      async addToCart(line: CartLine, { isAlreadyHeld = false } = {}) {
        const existing = findLine(getLines(), line);
        if (!existing && getLines().length >= MAX_LINE_COUNT) {
          showSnackbar({ message: t("cart.full", { count: MAX_LINE_COUNT }) });
          return false;
        }
        const isDuplicate =
          line.product.area === "book" && (isAlreadyHeld || line.qty > 1 || !!existing);
        if (isDuplicate && !(await confirmDuplicateBook(line.product.name))) return false;
        changeLines((lines) => addLine(lines, { ...line, confirmDuplicate: isDuplicate }));
        playTapHaptic();
        return true;
      },

      async setQty(line: CartLine, qty: number) {
        if (qty === 0) return removeWithUndo(line);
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

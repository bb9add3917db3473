import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { useCartActions } from "@/hooks/cart";
import type { Pupil } from "@/hooks/pupils";
import { showSnackbar } from "@/stores/snackbar";
import { toCartProduct } from "@/utils/cartLines";

type Selection = { pupil: Pupil; variant?: string; qty: number; isAlreadyHeld?: boolean };

/** Returns a function that adds the product to the cart, says so, and resolves to whether it did. */
export function useAddProduct(product: Schema<"ShopProductSummary">) {
  const { t } = useTranslation();
  const { addToCart } = useCartActions();
  return async ({ pupil, variant, qty, isAlreadyHeld }: Selection) => {
    const line = {
      pupilId: pupil.id,
      pupilName: pupil.firstName,
      productId: product.id,
      variant,
      qty,
      product: toCartProduct(product),
    };
    const isAdded = await addToCart(line, { isAlreadyHeld });
    if (isAdded) {
      showSnackbar({
        message: t("shop.added", { name: pupil.firstName }),
        action: { label: t("shop.viewCart"), onPress: () => router.navigate("/cart") },
      });
    }
    return isAdded;
  };
}

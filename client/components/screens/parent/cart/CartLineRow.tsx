import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ProductImage } from "@/components/ui/ProductImage";
import { QuantityStepper } from "@/components/ui/QuantityStepper";
import { useCartActions } from "@/hooks/cart";
import { MAX_QTY, type CartLine } from "@/utils/cartLines";
import type { LineProblem } from "@/utils/cartProblems";
import { formatPrice, joinDetails } from "@/utils/format";

import { LineProblemBanner } from "./LineProblemBanner";

type CartLineRowProps = {
  line: CartLine;
  problem: LineProblem | undefined;
  currentProduct: Schema<"ShopProduct"> | null | undefined;
};

export const CartLineRow = memo(function CartLineRow({
  line,
  problem,
  currentProduct,
}: CartLineRowProps) {
  const { t } = useTranslation();
  const { setQty, removeWithUndo } = useCartActions();
  const { product, variant, qty } = line;
  const isPurchasable = problem !== "unavailable" && problem !== "pupilUnlinked";
  const details = joinDetails(
    product.hasLicence && t("cart.withLicence"),
    variant && t("common.size", { variant }),
    qty > 1 && t("cart.unitPrice", { price: formatPrice(product.priceCents) }),
  );
  const productLinkProps = {
    disabled: !isPurchasable,
    className: "active:opacity-60",
    onPress: () => router.push(`/products/${line.productId}?pupilId=${line.pupilId}`),
  };

  return (
    <View className="gap-2.5 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <Pressable {...productLinkProps} aria-hidden tabIndex={-1}>
          <View className="w-16 items-center">
            <ProductImage product={product} />
          </View>
        </Pressable>
        <View className="flex-1 gap-0.5">
          <Pressable {...productLinkProps} role="link" hitSlop={{ top: 12, bottom: 10 }}>
            <AppText variant="strong">{product.name}</AppText>
            {!!details && <AppText variant="secondary">{details}</AppText>}
          </Pressable>
          <View className="flex-row flex-wrap items-center justify-between">
            <AppText variant="price">{formatPrice(qty * product.priceCents)}</AppText>
            {isPurchasable && (
              <View className="flex-row items-center">
                {qty > 1 && (
                  <IconButton
                    isPlain
                    icon="trash-outline"
                    accessibilityLabel={t("common.removeItem", { name: product.name })}
                    onPress={() => removeWithUndo(line)}
                  />
                )}
                <QuantityStepper
                  itemName={product.name}
                  value={qty}
                  min={0}
                  max={MAX_QTY}
                  onChange={(nextQty) => setQty(line, nextQty)}
                />
              </View>
            )}
          </View>
        </View>
      </View>
      {problem && (
        <LineProblemBanner line={line} problem={problem} currentProduct={currentProduct} />
      )}
    </View>
  );
});

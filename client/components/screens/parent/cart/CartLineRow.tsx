import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ProductImage } from "@/components/ui/ProductImage";
import { QuantityStepper } from "@/components/ui/QuantityStepper";
import { useCartActions } from "@/hooks/cart";
import { MAX_QTY, type CartLine } from "@/utils/cartLines";
import { formatPrice, joinDetails } from "@/utils/format";

export const CartLineRow = memo(function CartLineRow({ line }: { line: CartLine }) {
  const { t } = useTranslation();
  const { setQty } = useCartActions();
  const { product, variant, qty } = line;
  const details = joinDetails(
    product.hasLicence && t("cart.withLicence"),
    variant && t("common.size", { variant }),
  );
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <ProductImage product={product} />
      <View className="flex-1">
        <AppText variant="strong">{product.name}</AppText>
        {!!details && <AppText variant="secondary">{details}</AppText>}
        <AppText variant="price">{formatPrice(qty * product.priceCents)}</AppText>
      </View>
      <QuantityStepper
        itemName={product.name}
        value={qty}
        min={0}
        max={MAX_QTY}
        onChange={(nextQty) => setQty(line, nextQty)}
      />
    </View>
  );
});

import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { BookStatusBadge } from "@/components/badges/BookStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProductPicture } from "@/components/ui/ProductImage";
import { useCart } from "@/hooks/cart";
import type { Pupil } from "@/hooks/pupils";
import { sumProductQty } from "@/utils/cartLines";
import { formatPrice } from "@/utils/format";

import { useAddProduct } from "./useAddProduct";

type ProductCardProps = {
  product: Schema<"ShopProductSummary">;
  pupil: Pupil;
  bookStatus: Schema<"BookStatus">;
  /** Lays the card out as a row, with the picture beside the text. */
  isWide: boolean;
  onChooseVariant(product: Schema<"ShopProductSummary">): void;
};

export const ProductCard = memo(function ProductCard({
  product,
  pupil,
  bookStatus,
  isWide,
  onChooseVariant,
}: ProductCardProps) {
  const { t } = useTranslation();
  const addProduct = useAddProduct(product);
  const cartQty = useCart((cart) =>
    sumProductQty(cart.lines, { pupilId: pupil.id, productId: product.id }),
  );
  const { name, minQty = 1 } = product;
  const hasVariants = product.variants.length > 0;
  const isAlreadyHeld = bookStatus !== "pending";

  function handleAdd() {
    if (hasVariants) return onChooseVariant(product);
    // The first tap on a pack adds its whole minimum.
    void addProduct({ pupil, qty: Math.max(minQty - cartQty, 1), isAlreadyHeld });
  }

  return (
    <Card
      className={`grow justify-between gap-1.5 p-1.5 ${isWide ? "flex-row items-center pr-3" : "pb-2.5"}`}
    >
      <Pressable
        role="link"
        onPress={() => router.push(`/products/${product.id}?pupilId=${pupil.id}`)}
        className={`gap-2 active:opacity-70 ${isWide ? "flex-1 flex-row items-center" : ""}`}
      >
        <View className={isWide ? "w-28" : ""}>
          <ProductPicture product={product} size="small" />
          <View className="absolute bottom-1.5 left-1.5 items-start gap-1">
            {isAlreadyHeld && <BookStatusBadge status={bookStatus} />}
            {cartQty > 0 && <Badge tone="info" label={t("shop.inCart", { qty: cartQty })} />}
          </View>
        </View>
        <View className="shrink px-1.5">
          <AppText variant={isWide ? "strong" : "label"} numberOfLines={3}>
            {name}
          </AppText>
          {minQty > 1 && (
            <AppText variant="caption">{t("shop.minimum", { count: minQty })}</AppText>
          )}
          {product.hasLicence && <AppText variant="caption">{t("cart.withLicence")}</AppText>}
        </View>
      </Pressable>
      <View
        className={`items-center justify-between gap-1 ${isWide ? "" : "flex-row flex-wrap pl-1.5 pr-0.5"}`}
      >
        <AppText variant="price">{formatPrice(product.priceCents)}</AppText>
        <Button
          isSmall
          variant="tonal"
          icon={hasVariants ? "add" : undefined}
          label={t(hasVariants ? "shop.size" : "common.add")}
          accessibilityLabel={t(hasVariants ? "shop.chooseSizeOf" : "common.addItem", { name })}
          className={hasVariants ? "gap-0.5 pl-1.5 pr-2" : "min-w-16 px-2.5"}
          onPress={handleAdd}
        />
      </View>
    </Card>
  );
});
